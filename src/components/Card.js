import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '../styles/theme';
import { Touchable } from './Touchable';

/** With `onPress` the whole card is one button. `isList` suits rows that bring their own padding. */
export function Card({ isList, style, ...props }) {
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, isList && styles.list, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  list: { gap: 0, paddingVertical: spacing.xs },
});
