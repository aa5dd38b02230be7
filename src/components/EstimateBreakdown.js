import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeEstimateLines } from '../../domain/estimateText';
import { formatNumber } from '../../domain/money';
import { useFormat } from '../hooks/useFormat';
import { chartColors, colors, radii, sizes, spacing } from '../styles/theme';
import { Amount } from './Amount';
import { AppText, SecondaryText } from './AppText';
import { DividedList } from './Divider';

const LINE_COLORS = {
  consolation: chartColors.gold,
  lostIncome: chartColors.navy,
  otherDamages: chartColors.blue,
  futureTreatment: chartColors.teal,
};

/** The lines below it are its text equivalent. */
function PartsBar({ lines }) {
  const parts = lines.filter(({ amount, isDeduction }) => amount > 0 && !isDeduction);
  return (
    <View aria-hidden style={styles.bar}>
      {parts.map(({ type, amount }) => (
        <View
          key={type}
          style={[styles.part, { flexGrow: amount, backgroundColor: LINE_COLORS[type] }]}
        />
      ))}
    </View>
  );
}

function EstimateLine({ line }) {
  const { type, label, basis, note, amount, isDeduction } = line;
  return (
    <View accessible style={styles.line}>
      <View style={[styles.marker, { backgroundColor: LINE_COLORS[type] }]} />
      <View style={styles.texts}>
        <View style={styles.labelRow}>
          <AppText variant="bodyStrong" style={styles.label}>
            {label}
          </AppText>
          <AppText variant="bodyStrong" isNumeric color={isDeduction ? colors.danger : colors.text}>
            {`${isDeduction ? '−' : ''}${formatNumber(amount)}`}
          </AppText>
        </View>
        <SecondaryText variant="caption">{basis}</SecondaryText>
        {note && (
          <AppText variant="caption" color={colors.warning}>
            {note}
          </AppText>
        )}
      </View>
    </View>
  );
}

/**
 * The total, a bar of its parts, `children`, then each line with its arithmetic. `estimate` has its
 * `inputs`.
 */
export function EstimateBreakdown({ estimate, rateTable, children }) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const lines = describeEstimateLines({ estimate, rateTable, language });
  return (
    <View style={styles.breakdown}>
      <DividedList>
        <View style={styles.summary}>
          <SecondaryText>{t('estimate.total')}</SecondaryText>
          <Amount amount={estimate.total} />
          <PartsBar lines={lines} />
          {children}
        </View>
        {lines.map((line) => (
          <EstimateLine key={line.type} line={line} />
        ))}
      </DividedList>
    </View>
  );
}

const styles = StyleSheet.create({
  breakdown: { marginBottom: -spacing.md },
  summary: { paddingBottom: spacing.md },
  bar: {
    height: sizes.bar,
    flexDirection: 'row',
    gap: spacing.xxs,
    marginTop: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
  part: { flexBasis: spacing.xs },
  line: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.md },
  marker: {
    width: sizes.marker,
    height: sizes.marker,
    marginTop: spacing.sm - sizes.border,
    borderRadius: radii.small,
  },
  texts: { flex: 1, gap: spacing.xxs },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  label: { flexShrink: 1 },
});
