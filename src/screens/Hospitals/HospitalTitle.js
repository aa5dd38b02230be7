import { StyleSheet, View } from 'react-native';
import { formatDistance } from '../../../domain/coordinates';
import { formatDepartments } from '../../../domain/departments';
import { findRegion, formatRegion, getRegionName } from '../../../domain/regionLookup';
import { AppText, SecondaryText } from '../../components/AppText';
import { useFormat } from '../../hooks/useFormat';
import { colors, spacing } from '../../styles/theme';

/** The name, distance and departments. `isDistrictShown` suits the list of a whole province. */
export function HospitalTitle({ hospital, isDistrictShown, numberOfLines }) {
  const { language } = useFormat();
  const { name, departments, distanceMeters, region, address } = hospital;
  const { district } = findRegion(region);
  const districtName = isDistrictShown && district && getRegionName(district, language);
  const description = [districtName, formatDepartments(departments, language)]
    .filter(Boolean)
    .join(' · ');

  return (
    <View style={styles.fill}>
      <View style={styles.nameRow}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  nameRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
});
