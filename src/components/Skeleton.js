import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { colors, durations, opacities, radii, sizes, spacing } from '../styles/theme';
import { Card } from './Card';

/** Wraps SkeletonBlocks that are laid out in the shape of the content being loaded. */
export function Skeleton({ children }) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const fades = [opacities.disabled, 1].map((toValue) =>
      Animated.timing(opacity, { toValue, duration: durations.pulse, useNativeDriver: true }),
    );
    const pulse = Animated.loop(Animated.sequence(fades));
    pulse.start();
    return () => pulse.stop();
  }, [opacity, isMotionReduced]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.group, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ width = '100%', height = sizes.iconSmall }) {
  return <View style={[styles.block, { width, height }]} />;
}

/** The shape of a card that starts with an icon, a title and a subtitle. */
export function SkeletonCard({ children }) {
  return (
    <Card>
      <View style={styles.row}>
        <SkeletonBlock width={sizes.touchTarget} height={sizes.touchTarget} />
        <View style={styles.lines}>
          <SkeletonBlock width="70%" />
          <SkeletonBlock width="45%" />
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
  block: { borderRadius: radii.checkbox, backgroundColor: colors.divider },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
