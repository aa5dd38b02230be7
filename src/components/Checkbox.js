import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing, tones } from '../styles/theme';
import { AppText, SecondaryText } from './AppText';
import { Touchable } from './Touchable';

/** The box alone, for a row that is itself the checkbox. */
export function CheckboxMark({ isChecked }) {
  return (
    <View style={[styles.box, isChecked && styles.checkedBox]}>
      {isChecked && <Check size={sizes.iconSmall} color={colors.textOnDark} />}
    </View>
  );
}

/** A consent tick in a tinted panel. */
export function Checkbox({ label, description, isChecked, onChange }) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.panel}
    >
      <CheckboxMark isChecked={isChecked} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{label}</AppText>
        {description && <SecondaryText variant="caption">{description}</SecondaryText>}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: tones.info.fill,
  },
  texts: { flex: 1, gap: spacing.xxs },
  box: {
    width: sizes.checkbox,
    height: sizes.checkbox,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.checkbox,
    borderWidth: sizes.borderStrong,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  checkedBox: { backgroundColor: colors.primary },
});
