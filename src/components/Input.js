import { useState } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { colors, radii, sizes, spacing, typography } from '../styles/theme';

/** The outline that every field shares. */
export function getInputBoxStyle({ isFocused, hasError }) {
  return [styles.box, isFocused && styles.focusedBox, hasError && styles.invalidBox];
}

/** A bordered TextInput with optional `leading` and `trailing` elements inside the border. */
export function Input({ leading, trailing, hasError, onFocus, onBlur, style, ...props }) {
  const [isFocused, setIsFocused] = useState(false);
  const { fontScale } = useWindowDimensions();
  return (
    <View style={getInputBoxStyle({ isFocused, hasError })}>
      {leading}
      <TextInput
        aria-invalid={hasError}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        onFocus={() => {
          setIsFocused(true);
          onFocus?.();
        }}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[
          styles.input,
          props.multiline && [styles.multiline, { minHeight: sizes.textArea * fontScale }],
          style,
        ]}
        {...props}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    borderWidth: sizes.border,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focusedBox: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 ${sizes.border}px ${colors.primary}`,
  },
  invalidBox: { borderColor: colors.danger, boxShadow: `0 0 0 ${sizes.border}px ${colors.danger}` },
  // No lineHeight: on iOS it pushes a single-line input's text off centre.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  multiline: {
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
});
