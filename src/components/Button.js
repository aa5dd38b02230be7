import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../styles/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { color: colors.textOnDark, fill: colors.primary },
  secondary: { color: colors.primary, fill: colors.surface, borderColor: colors.primary },
  accent: { color: colors.primaryDark, fill: colors.accent },
  danger: { color: colors.textOnDark, fill: colors.danger },
  text: { color: colors.primary, fill: colors.transparent },
  dangerText: { color: colors.danger, fill: colors.transparent },
  textOnDark: { color: colors.accentOnDark, fill: colors.transparent },
};

/** @param {{ variant?: keyof typeof VARIANTS }} props A busy button ignores presses. */
export function Button({
  label,
  icon: Icon,
  variant = 'primary',
  isCompact,
  isBusy = false,
  onPress,
  maxFontSizeMultiplier,
  style,
  ...props
}) {
  const { color, fill, borderColor = colors.transparent } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : () => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: fill, borderColor },
        style,
      ]}
      {...props}
    >
      {isBusy && <ActivityIndicator color={color} />}
      {Icon && !isBusy && <Icon size={sizes.icon} color={color} />}
      <AppText
        variant={isCompact ? 'secondaryStrong' : 'bodyStrong'}
        color={color}
        isCentered
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: sizes.border,
  },
  compact: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1 },
});
