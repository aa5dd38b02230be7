import { StyleSheet, View } from 'react-native';
import { ListRow } from './ListRow';
import { colors, radii, sizes } from '../styles/theme';

/** One option of a radio group. Other props go to ListRow. */
export function RadioRow({ isSelected, ...props }) {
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
