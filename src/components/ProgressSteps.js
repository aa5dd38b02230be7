import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../styles/theme';
import { AppText } from './AppText';

// Four labels share one row; the whole control has a spoken label instead.
const MAX_FONT_SCALE = 1;

function Step({ label, index, currentIndex, isLast }) {
  const isDone = index < currentIndex;
  const isCurrent = index === currentIndex;
  return (
    <View style={styles.step}>
      <View style={styles.markerRow}>
        <View
          style={[
            styles.line,
            index <= currentIndex && styles.doneLine,
            index === 0 && styles.hiddenLine,
          ]}
        />
        <View
          style={[styles.marker, isDone && styles.doneMarker, isCurrent && styles.currentMarker]}
        >
          {isDone && <Check size={sizes.bar} strokeWidth={3} color={colors.textOnDark} />}
        </View>
        <View style={[styles.line, isDone && styles.doneLine, isLast && styles.hiddenLine]} />
      </View>
      <AppText
        variant={isCurrent ? 'captionStrong' : 'caption'}
        color={isCurrent ? colors.text : colors.textSecondary}
        isCentered
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

/** Steps before `currentIndex` are done; `labels.length` marks them all done. */
export function ProgressSteps({ labels, currentIndex }) {
  const { t } = useTranslation();
  const summary =
    currentIndex < labels.length
      ? t('common.stepProgress', {
          current: currentIndex + 1,
          total: labels.length,
          label: labels[currentIndex],
        })
      : t('common.allStepsDone');
  return (
    <View accessible role="img" aria-label={summary} style={styles.steps}>
      {labels.map((label, index) => (
        <Step
          key={label}
          label={label}
          index={index}
          currentIndex={currentIndex}
          isLast={index === labels.length - 1}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', marginHorizontal: -spacing.sm },
  step: { flex: 1, gap: spacing.xs },
  markerRow: { flexDirection: 'row', alignItems: 'center' },
  line: { flex: 1, height: sizes.borderStrong, backgroundColor: colors.track },
  doneLine: { backgroundColor: colors.primary },
  hiddenLine: { backgroundColor: colors.transparent },
  marker: {
    width: sizes.step,
    height: sizes.step,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: sizes.borderStrong,
    borderColor: colors.track,
  },
  doneMarker: { borderColor: colors.primary, backgroundColor: colors.primary },
  currentMarker: { borderWidth: sizes.borderStrong * 3, borderColor: colors.accent },
  label: { marginHorizontal: -spacing.xs },
});
