import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../styles/theme';
import { AppText, SecondaryText } from './AppText';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

/** The whole row is the switch, so that the touch target is larger than the track. */
export function SwitchRow({
  label,
  description,
  icon,
  isOn,
  onChange,
  labelVariant = 'bodyStrong',
  ...props
}) {
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
      {...props}
    >
      {icon && <IconTile icon={icon} />}
      <View style={styles.texts}>
        <AppText variant={labelVariant}>{label}</AppText>
        {description && <SecondaryText>{description}</SecondaryText>}
      </View>
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  track: {
    width: sizes.checkbox * 2,
    padding: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
  },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: sizes.checkbox,
    height: sizes.checkbox,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
