import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { chartColors, colors, radii, sizes, spacing } from '../../../styles/theme';

export const MAX_BAR_HEIGHT = sizes.touchTarget * 2;
const MARKER_LANE_HEIGHT = spacing.xxxl;
export const PLOT_HEIGHT = MAX_BAR_HEIGHT + MARKER_LANE_HEIGHT;

export const BAR_COLORS = {
  middleHalf: chartColors.navy,
  others: chartColors.muted,
  user: chartColors.gold,
};

/** A label above all bars, with a line down to the user's bar. */
function UserMarker() {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.markerLabel}>
        <AppText variant="captionStrong" color={colors.primaryDark} maxFontSizeMultiplier={1}>
          {t('cases.you')}
        </AppText>
      </View>
      <View style={styles.markerLine} />
    </>
  );
}

function getBarColor({ count, hasUserTotal, isInMiddleHalf }) {
  if (hasUserTotal) return BAR_COLORS.user;
  if (count === 0) return colors.border;
  return isInMiddleHalf ? BAR_COLORS.middleHalf : BAR_COLORS.others;
}

/** `fraction` is the bar's share of the full height. A bin with any case is always visible. */
export function HistogramBar({ bin, fraction, isCountShown }) {
  const backgroundColor = getBarColor(bin);
  const minHeight = isCountShown ? sizes.step : spacing.sm;
  const height = bin.count === 0 ? spacing.xs : Math.max(fraction * MAX_BAR_HEIGHT, minHeight);
  return (
    <View style={styles.column}>
      {bin.hasUserTotal && <UserMarker />}
      <View style={[styles.bar, { height, backgroundColor }]}>
        {isCountShown && bin.count > 0 && (
          <AppText
            variant="captionStrong"
            color={backgroundColor === BAR_COLORS.middleHalf ? colors.textOnDark : colors.text}
            maxFontSizeMultiplier={1}
          >
            {bin.count}
          </AppText>
        )}
      </View>
    </View>
  );
}

/** Marks a total that is lower or higher than every case, beside the plot. */
export function OutOfRangeMarker() {
  return (
    <View style={styles.outOfRangeColumn}>
      <UserMarker />
      <View style={styles.markerDot} />
    </View>
  );
}

/** Two slashes, which show that the axis is not to scale at this point. */
export function AxisBreak() {
  return (
    <View style={styles.axisBreak}>
      <View style={styles.slash} />
      <View style={styles.slash} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  bar: {
    width: '100%',
    maxWidth: sizes.illustration,
    alignItems: 'center',
    paddingTop: spacing.xxs,
    borderRadius: radii.small,
  },
  markerLabel: {
    width: sizes.touchTarget,
    alignItems: 'center',
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: BAR_COLORS.user,
  },
  markerLine: { flex: 1, width: sizes.borderStrong, backgroundColor: BAR_COLORS.user },
  markerDot: {
    width: sizes.bar,
    height: sizes.bar,
    borderRadius: radii.pill,
    backgroundColor: BAR_COLORS.user,
  },
  outOfRangeColumn: { width: sizes.touchTarget, height: PLOT_HEIGHT, alignItems: 'center' },
  axisBreak: {
    height: PLOT_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  slash: {
    width: sizes.borderStrong,
    height: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
    transform: [{ rotate: '20deg' }],
  },
});
