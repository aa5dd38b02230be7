import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { useDeviceActions } from '../../hooks/useDeviceActions';
import { radii, sizes, spacing, tones } from '../../styles/theme';

const EMERGENCY_PHONE = '119';

export function EmergencyRow() {
  const { t } = useTranslation();
  const { dialPhone } = useDeviceActions();
  return (
    <Touchable onPress={() => dialPhone(EMERGENCY_PHONE)} style={styles.row}>
      <Siren size={sizes.icon} color={tones.danger.color} />
      <AppText variant="secondaryStrong" color={tones.danger.color} style={styles.label}>
        {t('hospitals.emergency')}
      </AppText>
      <ChevronRight size={sizes.icon} color={tones.danger.color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    backgroundColor: tones.danger.fill,
  },
  label: { flex: 1 },
});
