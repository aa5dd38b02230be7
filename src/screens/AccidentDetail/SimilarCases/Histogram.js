import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, SecondaryText } from '../../../components/AppText';
import { useFormat } from '../../../hooks/useFormat';
import { MAX_BAR_FONT_SCALE, spacing } from '../../../styles/theme';
import { AxisBreak, HistogramBar, OutOfRangeMarker, PLOT_HEIGHT } from './HistogramBar';

// With more bins, a bar is too narrow for its count.
const MAX_LABELLED_BIN_COUNT = 7;
// Keeps a bar of one case low, even when no bin has more.
const MIN_SCALE_COUNT = 2;

function AxisLabel({ label, amount, alignItems }) {
  const { formatWon } = useFormat();
  return (
    <View style={[styles.axisLabel, { alignItems }]}>
      <SecondaryText variant="caption" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </SecondaryText>
      <AppText variant="secondaryStrong" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {formatWon(amount)}
      </AppText>
    </View>
  );
}

function Axis({ min, max }) {
  const { t } = useTranslation();
  if (min === max) {
    return <AxisLabel label={t('cases.allEqual')} amount={min} alignItems="center" />;
  }
  return (
    <View style={styles.axis}>
      <AxisLabel label={t('cases.lowest')} amount={min} alignItems="flex-start" />
      <AxisLabel label={t('cases.highest')} amount={max} alignItems="flex-end" />
    </View>
  );
}

function Bars({ bins }) {
  const scaleCount = Math.max(MIN_SCALE_COUNT, ...bins.map(({ count }) => count));
  return (
    <View style={styles.bars}>
      {bins.map((bin, index) => (
        <Fragment key={bin.from}>
          {index > 0 && (bin.isOutlier || bins[index - 1].isOutlier) && <AxisBreak />}
          <HistogramBar
            bin={bin}
            fraction={bin.count / scaleCount}
            isCountShown={bins.length <= MAX_LABELLED_BIN_COUNT}
          />
        </Fragment>
      ))}
    </View>
  );
}

/** `bins` come from classifyBins. BinTable lists the same data as text. */
export function Histogram({ summary: { min, max }, bins, userTotal }) {
  const { t } = useTranslation();
  const { formatWon } = useFormat();
  const label = t('cases.chartLabel', { min: formatWon(min), max: formatWon(max) });
  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      {userTotal < min && (
        <>
          <OutOfRangeMarker />
          <AxisBreak />
        </>
      )}
      <View style={styles.plot}>
        <Bars bins={bins} />
        <Axis min={min} max={max} />
      </View>
      {userTotal > max && (
        <>
          <AxisBreak />
          <OutOfRangeMarker />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.xs },
  plot: { flex: 1, gap: spacing.sm },
  bars: { height: PLOT_HEIGHT, flexDirection: 'row', gap: spacing.xs },
  axis: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  axisLabel: { flexGrow: 1 },
});
