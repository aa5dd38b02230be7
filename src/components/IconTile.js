import { StyleSheet, View } from 'react-native';
import { radii, sizes, tones } from '../styles/theme';

/** @param {{ tone?: keyof typeof tones }} props */
export function IconTile({ icon: Icon, tone = 'info', isLarge }) {
  const { color, fill } = tones[tone];
  return (
    <View style={[styles.tile, isLarge && styles.large, { backgroundColor: fill }]}>
      <Icon size={isLarge ? sizes.iconHero : sizes.icon} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
  large: { width: sizes.illustration, height: sizes.illustration, borderRadius: radii.sheet },
});
