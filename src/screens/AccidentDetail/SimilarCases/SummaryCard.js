import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../../../../domain/money';
import { Amount } from '../../../components/Amount';
import { AppText, SecondaryText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { useFormat } from '../../../hooks/useFormat';
import { radii, sizes, spacing } from '../../../styles/theme';
import { BinTable } from './BinTable';
import { classifyBins, classifyRank } from './caseSummary';
import { Histogram } from './Histogram';
import { BAR_COLORS } from './HistogramBar';
import { useCaseText } from './useCaseText';

/** A figure that is also the legend of its colour in the histogram. */
function LegendRow({ color, label, value, children }) {
  return (
    <>
      <Divider />
      <View accessible style={styles.row}>
        <View style={styles.label}>
          <View style={[styles.swatch, { backgroundColor: color }]} />
          <SecondaryText>{label}</SecondaryText>
        </View>
        <AppText variant="bodyStrong" style={styles.value}>
          {value}
        </AppText>
        {children}
      </View>
    </>
  );
}

function UserRow({ comparison: { summary, sampleCount, criteria }, userTotal }) {
  const { t } = useTranslation();
  const { formatWon } = useFormat();
  // A stored comparison may have ranked an earlier total.
  const rank = criteria.total === userTotal && classifyRank(summary.rank, sampleCount);
  const difference = userTotal - summary.median;
  const differenceKey = difference > 0 ? 'cases.aboveMedian' : 'cases.belowMedian';
  return (
    <LegendRow color={BAR_COLORS.user} label={t('cases.yourEstimate')} value={formatWon(userTotal)}>
      <View style={styles.rankSummary}>
        {rank && <AppText variant="heading">{t(`cases.rank.${rank.type}`, rank)}</AppText>}
        <SecondaryText>
          {difference === 0
            ? t('cases.equalToMedian')
            : t(differenceKey, { amount: formatWon(Math.abs(difference)) })}
        </SecondaryText>
      </View>
    </LegendRow>
  );
}

/** `userTotal` is undefined while no rate table is cached. */
export function SummaryCard({ comparison, userTotal }) {
  const { t } = useTranslation();
  const { formatRange } = useCaseText();
  const { summary, sampleCount } = comparison;
  const bins = classifyBins(summary, userTotal);
  const hasSpread = summary.min < summary.max;

  return (
    <Card>
      <View accessible>
        <SecondaryText>{t('cases.median', { countText: formatNumber(sampleCount) })}</SecondaryText>
        <Amount amount={summary.median} />
      </View>
      <Histogram summary={summary} bins={bins} userTotal={userTotal} />
      {bins.some(({ isOutlier }) => isOutlier) && (
        <SecondaryText variant="caption">{t('cases.outlierNote')}</SecondaryText>
      )}
      {hasSpread && (
        <LegendRow
          color={BAR_COLORS.middleHalf}
          label={t('cases.middleHalf')}
          value={formatRange(summary.lowerQuartile, summary.upperQuartile)}
        />
      )}
      {userTotal !== undefined && <UserRow comparison={comparison} userTotal={userTotal} />}
      {hasSpread && (
        <>
          <Divider />
          <BinTable bins={bins} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  swatch: { width: sizes.marker, height: sizes.marker, borderRadius: radii.small },
  value: { flexShrink: 1 },
  rankSummary: { width: '100%', marginTop: spacing.xs },
});
