import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getOfferPosition } from '../../../domain/offerCheck';
import { AppText, Heading, SecondaryText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DividedList } from '../../components/Divider';
import { useFormat } from '../../hooks/useFormat';
import { chartColors, colors, radii, sizes, spacing } from '../../styles/theme';

const MARKER_COLORS = {
  lowFigure: chartColors.blue,
  estimate: chartColors.navy,
  offer: chartColors.gold,
};

// The share of the track that stays empty beyond the smallest and the largest amount.
const MARGIN_PCT = 8;

function createPositionScale(amounts) {
  const min = Math.min(...amounts);
  const range = Math.max(...amounts) - min;
  return (amount) =>
    range === 0 ? 50 : MARGIN_PCT + ((amount - min) / range) * (100 - 2 * MARGIN_PCT);
}

/** The rows below it are its text equivalent. */
function Track({ points, lowerBoundTotal, estimateTotal }) {
  const getPositionPct = createPositionScale(points.map(({ amount }) => amount));
  const rangeStyle = {
    left: `${getPositionPct(lowerBoundTotal)}%`,
    right: `${100 - getPositionPct(estimateTotal)}%`,
  };
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.range, rangeStyle]} />
      {points.map(({ name, amount }) => (
        <View
          key={name}
          style={[
            styles.trackMarker,
            { left: `${getPositionPct(amount)}%`, backgroundColor: MARKER_COLORS[name] },
          ]}
        />
      ))}
    </View>
  );
}

function useComparisonText({ lowerBoundTotal, estimateTotal, offerAmount }) {
  const { t } = useTranslation();
  const { formatWon } = useFormat();
  if (offerAmount === null) {
    const gap = estimateTotal - lowerBoundTotal;
    const title = gap > 0 ? t('offerCheck.gap', { amount: formatWon(gap) }) : t('offerCheck.noGap');
    return { title, text: t('offerCheck.noOffer') };
  }

  const position = getOfferPosition({ offerAmount, lowerBoundTotal, estimateTotal });
  const differences = {
    fromLowFigure: formatWon(Math.abs(offerAmount - lowerBoundTotal)),
    fromEstimate: formatWon(Math.abs(offerAmount - estimateTotal)),
  };
  const key = `offerCheck.positions.${offerAmount === estimateTotal ? 'equal' : position}`;
  return { title: t(`${key}.title`, differences), text: t(`${key}.text`, differences) };
}

export function OfferScale(props) {
  const { lowerBoundTotal, estimateTotal, offerAmount } = props;
  const { t } = useTranslation();
  const { formatWon } = useFormat();
  const { title, text } = useComparisonText(props);
  const points = [
    { name: 'lowFigure', amount: lowerBoundTotal },
    { name: 'estimate', amount: estimateTotal },
    { name: 'offer', amount: offerAmount },
  ].filter(({ amount }) => amount !== null);

  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <Heading>{title}</Heading>
        <SecondaryText>{text}</SecondaryText>
      </View>
      <Track points={points} lowerBoundTotal={lowerBoundTotal} estimateTotal={estimateTotal} />
      <DividedList>
        {[...points]
          .sort((first, second) => first.amount - second.amount)
          .map(({ name, amount }) => (
            <View key={name} accessible style={styles.row}>
              <View style={[styles.legendMarker, { backgroundColor: MARKER_COLORS[name] }]} />
              <SecondaryText style={styles.label}>{t(`offerCheck.${name}`)}</SecondaryText>
              <AppText variant="heading" isNumeric>
                {formatWon(amount)}
              </AppText>
            </View>
          ))}
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  texts: { gap: spacing.xs },
  track: {
    height: sizes.bar,
    justifyContent: 'center',
    marginTop: spacing.md,
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
  },
  range: { position: 'absolute', height: '100%', backgroundColor: chartColors.muted },
  trackMarker: {
    position: 'absolute',
    width: sizes.iconLarge + spacing.xs,
    height: sizes.iconLarge + spacing.xs,
    marginLeft: -(sizes.iconLarge + spacing.xs) / 2,
    borderRadius: radii.pill,
    borderWidth: sizes.borderStrong * 2,
    borderColor: colors.surface,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingVertical: spacing.md,
  },
  legendMarker: { width: sizes.bar, height: sizes.bar, borderRadius: radii.pill },
  label: { flexGrow: 1 },
});
