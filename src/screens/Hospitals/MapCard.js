import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { listCareTypes } from '../../../domain/sharedFields';
import { SecondaryText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { OpeningBadge } from '../../components/hospitals/OpeningBadge';
import { colors, MAX_BAR_FONT_SCALE, sizes, spacing } from '../../styles/theme';
import { HospitalTitle } from './HospitalTitle';

/** A hospital in three lines, to sit beneath the map. */
export function MapCard({ hospital, isSelected, onPress }) {
  const { t } = useTranslation();
  const careTypeNames = listCareTypes(hospital).map((type) => t(`requests.careTypes.${type}`));
  const hasRoomForCareTypes = useWindowDimensions().fontScale <= MAX_BAR_FONT_SCALE;
  return (
    <Card
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <View style={styles.row}>
        <HospitalTitle hospital={hospital} numberOfLines={1} />
      </View>
      <View style={styles.row}>
        <OpeningBadge weeklyHours={hospital.weeklyHours} />
        <SecondaryText variant="captionStrong" numberOfLines={1} style={styles.careTypes}>
          {hasRoomForCareTypes && careTypeNames.join(' · ')}
        </SecondaryText>
        <ChevronRight size={sizes.icon} color={colors.textSecondary} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    overflow: 'hidden',
    borderWidth: sizes.borderStrong,
  },
  selectedCard: { borderColor: colors.accent },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  careTypes: { flex: 1 },
});
