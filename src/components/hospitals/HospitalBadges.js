import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { listCareTypes } from '../../../domain/sharedFields';
import { spacing } from '../../styles/theme';
import { Badge } from '../Badge';
import { ChipRow } from '../Chip';
import { OpeningBadge } from './OpeningBadge';

/** The opening status and the care types on offer. */
export function HospitalBadges({ hospital }) {
  const { t } = useTranslation();
  const careTypes = listCareTypes(hospital);
  if (!hospital.weeklyHours && careTypes.length === 0) return null;
  return (
    <ChipRow style={styles.row}>
      <OpeningBadge weeklyHours={hospital.weeklyHours} />
      {careTypes.map((careType) => (
        <Badge key={careType} tone="neutral" label={t(`requests.careTypes.${careType}`)} />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs },
});
