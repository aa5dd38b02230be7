import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../styles/theme';
import { ListRow } from './ListRow';

/** A ListRow that is a switch as a whole, so that the touch target is larger than the track. */
export function SwitchRow({ isOn, onChange, ...props }) {
  const track = (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      trailing={track}
      onPress={() => onChange(!isOn)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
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
