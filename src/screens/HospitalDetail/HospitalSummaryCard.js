import Hospital from 'lucide-react-native/icons/hospital';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatPhone } from '../../../domain/contact';
import { formatDistance } from '../../../domain/coordinates';
import { formatDepartments } from '../../../domain/departments';
import { formatRegion } from '../../../domain/regionLookup';
import { AppText, SecondaryText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { HospitalBadges } from '../../components/hospitals/HospitalBadges';
import { IconTile } from '../../components/IconTile';
import { useFormat } from '../../hooks/useFormat';
import { colors, sizes, spacing } from '../../styles/theme';

function Fact({ icon: Icon, text }) {
  return (
    <View style={styles.row}>
      <Icon size={sizes.icon} color={colors.textSecondary} />
      <AppText variant="secondary" style={styles.fill}>
        {text}
      </AppText>
    </View>
  );
}

/** `distanceMeters` is undefined when the hospital was found by region. */
export function HospitalSummaryCard({ hospital, distanceMeters }) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { name, departments, region, phone } = hospital;
  const regionName = formatRegion(region, language);
  const locationText =
    distanceMeters === undefined
      ? regionName
      : t('hospitals.distance', { distance: formatDistance(distanceMeters), region: regionName });

  return (
    <Card>
      <View style={styles.row}>
        <IconTile icon={Hospital} tone="success" />
        <View style={styles.fill}>
          <AppText role="heading" variant="subtitle">
            {name}
          </AppText>
          {departments.length > 0 && (
            <SecondaryText>{formatDepartments(departments, language)}</SecondaryText>
          )}
        </View>
      </View>
      <HospitalBadges hospital={hospital} />
      <Divider />
      <View style={styles.facts}>
        <Fact icon={ShieldCheck} text={t('hospitals.acceptsInsurance')} />
        <Fact icon={MapPin} text={locationText} />
        {phone && <Fact icon={Phone} text={formatPhone(phone)} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  facts: { gap: spacing.sm },
});
