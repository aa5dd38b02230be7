import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { chartColors, colors, radii, sizes, spacing } from '../../styles/theme';

export const MARKER_COLORS = {
  lowFigure: chartColors.blue,
  estimate: chartColors.navy,
  offer: chartColors.gold,
};

// The share of the track beyond the smallest and the largest amount. It holds half the offer's label.
const MARGIN_PCT = 14;

function createPositionScale(amounts) {
  const min = Math.min(...amounts);
  const range = Math.max(...amounts) - min;
  return (amount) =>
    range === 0 ? 50 : MARGIN_PCT + ((amount - min) / range) * (100 - 2 * MARGIN_PCT);
}

/** The band from the low figure to the estimate, with the offer pinned above it. */
export function RangeTrack({ lowerBoundTotal, estimateTotal, offerAmount }) {
  const { t } = useTranslation();
  const getPositionPct = createPositionScale([
    lowerBoundTotal,
    estimateTotal,
    offerAmount ?? estimateTotal,
  ]);
  const getLeftStyle = (amount) => ({ left: `${getPositionPct(amount)}%` });

  return (
    <View aria-hidden style={styles.chart}>
      {offerAmount !== null && (
        <View style={[styles.pin, getLeftStyle(offerAmount)]}>
          <View style={styles.pinLabel}>
            <AppText variant="captionStrong" color={colors.primaryDark} maxFontSizeMultiplier={1}>
              {t('offerCheck.offerPin')}
            </AppText>
          </View>
          <View style={styles.pinStem} />
        </View>
      )}
      <View style={styles.track}>
        <LinearGradient
          colors={[MARKER_COLORS.lowFigure, MARKER_COLORS.estimate]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={[
            styles.band,
            getLeftStyle(lowerBoundTotal),
            { right: `${100 - getPositionPct(estimateTotal)}%` },
          ]}
        />
        <View
          style={[
            styles.tick,
            getLeftStyle(lowerBoundTotal),
            { backgroundColor: MARKER_COLORS.lowFigure },
          ]}
        />
        <View
          style={[
            styles.tick,
            getLeftStyle(estimateTotal),
            { backgroundColor: MARKER_COLORS.estimate },
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { paddingVertical: spacing.sm },
  track: {
    height: sizes.bar,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
  },
  band: { position: 'absolute', height: '100%' },
  tick: {
    position: 'absolute',
    width: spacing.xs,
    height: sizes.iconLarge,
    marginLeft: -spacing.xxs,
    borderRadius: radii.pill,
  },
  pin: {
    zIndex: 1,
    width: sizes.illustration,
    alignItems: 'center',
    marginLeft: -sizes.illustration / 2,
    marginBottom: -sizes.bar,
  },
  pinLabel: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: MARKER_COLORS.offer,
  },
  pinStem: {
    width: spacing.xs,
    height: sizes.bar + spacing.md,
    backgroundColor: MARKER_COLORS.offer,
  },
});
