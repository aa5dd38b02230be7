/** @import { Partner } from '../../api/schema' */
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Hospital from 'lucide-react-native/icons/hospital';
import { StyleSheet, View } from 'react-native';
import { formatDistance } from '../../../domain/coordinates';
import { formatDepartments } from '../../../domain/departments';
import { findRegion, formatRegion, getRegionName } from '../../../domain/regionLookup';
import { AppText, SecondaryText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { HospitalBadges } from '../../components/hospitals/HospitalBadges';
import { IconTile } from '../../components/IconTile';
import { useFormat } from '../../hooks/useFormat';
import { colors, sizes, spacing } from '../../styles/theme';

/**
 * `isCompact` limits each text to one line. `isDistrictShown` suits a province's list, where the
 * header does not name the district.
 * @param {{ hospital: Partner }} props
 */
export function HospitalCard({ hospital, isCompact, isDistrictShown, style, ...props }) {
  const { language } = useFormat();
  const { name, departments, distanceMeters, region, address } = hospital;
  const { district } = findRegion(region);
  const numberOfLines = isCompact ? 1 : 2;
  const description = [
    isDistrictShown && district && getRegionName(district, language),
    formatDepartments(departments, language),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Card style={[styles.card, isCompact && styles.compactCard, style]} {...props}>
      {!isCompact && <IconTile icon={Hospital} tone="success" />}
      <View style={styles.content}>
        <View style={styles.titleRow}>
          <AppText variant="bodyStrong" numberOfLines={numberOfLines} style={styles.name}>
            {name}
          </AppText>
          {distanceMeters !== undefined && (
            <AppText variant="secondaryStrong" color={colors.primary}>
              {formatDistance(distanceMeters)}
            </AppText>
          )}
        </View>
        <SecondaryText numberOfLines={numberOfLines}>
          {description || address || formatRegion(region, language)}
        </SecondaryText>
        <HospitalBadges hospital={hospital} style={styles.badges} />
      </View>
      {isCompact && <ChevronRight size={sizes.icon} color={colors.textSecondary} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  compactCard: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingRight: spacing.sm,
  },
  content: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  name: { flex: 1 },
  badges: { marginTop: spacing.sm },
});
