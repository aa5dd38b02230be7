import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { colors, radii, sizes } from '../../styles/theme';

/** One row of the adjuster radio group. Other props go to ListRow. */
export function AdjusterOption({ isSelected, ...props }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={<View style={[styles.radio, isSelected && styles.selectedRadio]} />}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  radio: {
    width: sizes.checkbox,
    height: sizes.checkbox,
    borderRadius: radii.pill,
    borderWidth: sizes.borderStrong,
    borderColor: colors.inputBorder,
  },
  selectedRadio: { borderWidth: sizes.checkbox / 3, borderColor: colors.primary },
});
