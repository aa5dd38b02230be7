import { useNavigation } from '@react-navigation/native';
import Armchair from 'lucide-react-native/icons/armchair';
import CarFront from 'lucide-react-native/icons/car-front';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Footprints from 'lucide-react-native/icons/footprints';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CLAIM_STEPS } from '../../../domain/claimProgress';
import { Amount } from '../../components/Amount';
import { AppText, SecondaryText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ChipRow } from '../../components/Chip';
import { IconTile } from '../../components/IconTile';
import { ProgressSteps } from '../../components/ProgressSteps';
import { useAccidentStatus } from '../../hooks/useAccidents';
import { useAccidentText } from '../../hooks/useAccidentText';
import { useEstimate } from '../../hooks/useEstimate';
import { useFormat } from '../../hooks/useFormat';
import { colors, sizes, spacing } from '../../styles/theme';

const ROLE_ICONS = { driver: CarFront, passenger: Armchair, pedestrian: Footprints };

export function AccidentCard({ accident }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const { formatSummary } = useAccidentText();
  const { isDraft, refusal, nextStep } = useAccidentStatus(accident);
  const estimate = useEstimate(accident);
  const grade = accident.injury?.grade;
  const tab = nextStep === 'treatment' ? 'injury' : 'estimate';

  return (
    <Card onPress={() => navigation.navigate('AccidentDetail', { accidentId: accident.id, tab })}>
      <View style={styles.row}>
        <IconTile icon={ROLE_ICONS[accident.role]} />
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <AppText variant="bodyStrong">{formatDate(accident.date)}</AppText>
            {Boolean(grade) && <Badge label={t('common.grade', { grade })} />}
          </View>
          <SecondaryText>{formatSummary(accident)}</SecondaryText>
        </View>
      </View>
      <View style={styles.row}>
        <View style={styles.texts}>
          <SecondaryText>{t('estimate.total')}</SecondaryText>
          {estimate ? (
            <Amount amount={estimate.total} />
          ) : (
            <AppText variant="heading">{t(grade ? 'estimate.noRates' : 'home.addInjury')}</AppText>
          )}
        </View>
        <ChevronRight size={sizes.iconLarge} color={colors.textSecondary} />
      </View>
      <ProgressSteps
        labels={CLAIM_STEPS.map((step) => t(`claim.steps.${step}`))}
        currentIndex={nextStep ? CLAIM_STEPS.indexOf(nextStep) : CLAIM_STEPS.length}
      />
      {isDraft && (
        <ChipRow>
          {refusal ? (
            <Badge tone="danger" icon={CircleAlert} label={t('home.draftRefused')} />
          ) : (
            <Badge tone="warning" icon={CloudUpload} label={t('home.draft')} />
          )}
        </ChipRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
