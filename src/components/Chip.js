import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../styles/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/**
 * A selectable pill. `role` is 'radio' for one of several, or 'checkbox' for a filter. Only a filter
 * gains a tick, so that a wrapping row of choices keeps its layout when one is chosen.
 */
export function Chip({ label, isSelected, role = 'radio', style, ...props }) {
  const color = isSelected ? colors.textOnDark : colors.text;
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...props}
    >
      {isSelected && role === 'checkbox' && <Check size={sizes.iconSmall} color={color} />}
      <AppText variant="secondaryStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** A wrapping row of chips or badges. */
export function ChipRow({ style, ...props }) {
  return <View style={[styles.row, style]} {...props} />;
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
