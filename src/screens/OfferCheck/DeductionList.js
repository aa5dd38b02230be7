import FileCheck from 'lucide-react-native/icons/file-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DEDUCTION_TYPES, isMinorInjury } from '../../../domain/accident';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Footnote } from '../../components/Footnote';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { useAccidentActions } from '../../hooks/useAccidents';
import { useFormat } from '../../hooks/useFormat';
import { colors, spacing } from '../../styles/theme';

/** Two grounds work differently by employment or by grade, and have a wording for each case. */
function getWordingKey(type, injury) {
  if (type === 'minMonthlyIncome' && injury.employment === 'none') return 'noIncome';
  if (type === 'futureTreatment' && isMinorInjury(injury.grade)) return 'minorFutureTreatment';
  return type;
}

function DeductionCard({ wordingKey, amount, isExcluded, onExcludedChange }) {
  const { t } = useTranslation();
  const { formatWon } = useFormat();
  const { title, reason, evidence } = t(`offerCheck.grounds.${wordingKey}`, {
    returnObjects: true,
  });
  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
        {isExcluded ? (
          <Badge tone="neutral" label={t('offerCheck.notCounted')} />
        ) : (
          <AppText
            variant="bodyStrong"
            isNumeric
            color={colors.danger}
          >{`−${formatWon(amount)}`}</AppText>
        )}
      </View>
      <AppText variant="secondary">{reason}</AppText>
      <Footnote icon={FileCheck}>{evidence}</Footnote>
      <View style={styles.switch}>
        <Divider />
        <SwitchRow
          title={t('offerCheck.doesNotApply')}
          aria-label={`${t('offerCheck.doesNotApply')}: ${title}`}
          titleVariant="secondaryStrong"
          isOn={isExcluded}
          onChange={onExcludedChange}
        />
      </View>
    </Card>
  );
}

export function DeductionList({ accident, deductions }) {
  const { t } = useTranslation();
  const { saveFields } = useAccidentActions();
  const { excludedDeductions, injury } = accident;
  const amountsByType = Object.fromEntries(deductions.map(({ type, amount }) => [type, amount]));
  const listedTypes = DEDUCTION_TYPES.filter(
    (type) => type in amountsByType || excludedDeductions.includes(type),
  );

  function setExcluded(type, isExcluded) {
    const otherTypes = excludedDeductions.filter((excludedType) => excludedType !== type);
    saveFields(accident.id, {
      excludedDeductions: isExcluded ? [...otherTypes, type] : otherTypes,
    });
  }

  return (
    <Section title={t('offerCheck.groundsTitle')}>
      {listedTypes.length === 0 && <Notice tone="success" text={t('offerCheck.noGrounds')} />}
      {listedTypes.map((type) => (
        <DeductionCard
          key={type}
          wordingKey={getWordingKey(type, injury)}
          amount={amountsByType[type]}
          isExcluded={excludedDeductions.includes(type)}
          onExcludedChange={(isExcluded) => setExcluded(type, isExcluded)}
        />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: 0 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
  switch: { marginTop: spacing.xs },
});
