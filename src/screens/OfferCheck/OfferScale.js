import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getOfferPosition } from '../../../domain/offerCheck';
import { AppText, Heading, SecondaryText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DividedList } from '../../components/Divider';
import { useFormat } from '../../hooks/useFormat';
import { radii, sizes, spacing } from '../../styles/theme';
import { MARKER_COLORS, RangeTrack } from './RangeTrack';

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
      <RangeTrack {...props} />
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
