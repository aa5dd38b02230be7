import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, tones } from '../styles/theme';
import { AppText } from './AppText';

/** A read-only pill. @param {{ tone?: keyof typeof tones }} props */
export function Badge({ label, icon: Icon, tone = 'info' }) {
  const { color, fill } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      {Icon && <Icon size={sizes.iconSmall} color={color} />}
      <AppText variant="captionStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
