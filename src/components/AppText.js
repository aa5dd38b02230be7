import { StyleSheet, Text } from 'react-native';
import { colors, typography } from '../styles/theme';

/** @param {{ variant?: keyof typeof typography, color?: string }} props */
export function AppText({
  variant = 'body',
  color = colors.text,
  isCentered,
  isNumeric,
  style,
  ...props
}) {
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      style={[
        typography[variant],
        { color },
        isCentered && styles.centered,
        isNumeric && styles.numeric,
        style,
      ]}
      {...props}
    />
  );
}

/** Supporting text, in the secondary size and colour. */
export function SecondaryText(props) {
  return <AppText variant="secondary" color={colors.textSecondary} {...props} />;
}

export function Heading(props) {
  return <AppText variant="heading" role="heading" {...props} />;
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  numeric: { fontVariant: ['tabular-nums'] },
});
