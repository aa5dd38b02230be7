/** @import { Partner } from '../../api/schema' */
import Hospital from 'lucide-react-native/icons/hospital';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { HospitalBadges } from '../../components/hospitals/HospitalBadges';
import { IconTile } from '../../components/IconTile';
import { spacing } from '../../styles/theme';
import { HospitalTitle } from './HospitalTitle';

/** @param {{ hospital: Partner }} props */
export function HospitalCard({ hospital, isDistrictShown, onPress }) {
  return (
    <Card onPress={onPress}>
      <View style={styles.row}>
        <IconTile icon={Hospital} tone="success" />
        <HospitalTitle hospital={hospital} isDistrictShown={isDistrictShown} numberOfLines={3} />
      </View>
      <HospitalBadges hospital={hospital} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
});
