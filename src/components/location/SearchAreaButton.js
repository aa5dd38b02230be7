import ChevronDown from 'lucide-react-native/icons/chevron-down';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatRegion } from '../../../domain/regionLookup';
import { useFormat } from '../../hooks/useFormat';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { colors, MAX_BAR_FONT_SCALE, radii, sizes, spacing } from '../../styles/theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { RegionPickerSheet } from './RegionPickerSheet';

/** Names the search area and opens the region picker: in a navy header, or `isChip` among chips. */
export function SearchAreaButton({ searchArea, isChip }) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isNarrow = useIsNarrowScreen();
  const { status, area } = searchArea;

  const Icon = area?.region ? MapPin : LocateFixed;
  const areaName = area?.region
    ? formatRegion(area.region, language)
    : t(area ? 'location.nearMe' : 'location.locating');

  return (
    <>
      {['locating', 'ready'].includes(status) && (
        <Touchable
          aria-label={`${t('location.searchArea')}, ${areaName}`}
          onPress={() => setIsPickerOpen(true)}
          style={[styles.button, isChip && styles.chip]}
        >
          <Icon size={sizes.icon} color={colors.accentOnDark} />
          <AppText
            variant={isChip ? 'secondaryStrong' : 'bodyStrong'}
            color={colors.textOnDark}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={!isChip && styles.areaName}
          >
            {areaName}
          </AppText>
          {!isChip && !isNarrow && (
            <AppText
              variant="secondary"
              color={colors.textSecondaryOnDark}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {t('common.change')}
            </AppText>
          )}
          <ChevronDown size={sizes.icon} color={colors.textOnDark} />
        </Touchable>
      )}
      {isPickerOpen && (
        <RegionPickerSheet searchArea={searchArea} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceOnDark,
  },
  chip: {
    minHeight: sizes.touchTarget,
    gap: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  areaName: { flex: 1 },
});
