import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, typography } from '../../styles/theme';

// Both pins fill a square touch target of this size.
export const PIN_SIZE = 44;
const CLUSTER_BORDER_WIDTH = 3;

/** A drop whose tip is at the bottom centre of its square. */
export function PartnerPin({ isSelected }) {
  return (
    <Svg width={PIN_SIZE} height={PIN_SIZE} viewBox={isSelected ? '0 0 44 44' : '-5 -10 54 54'}>
      <Path
        d="M22 42.5C12 33 6 26 6 18a16 16 0 0 1 32 0c0 8-6 15-16 24.5z"
        fill={isSelected ? colors.accent : colors.primary}
        stroke={isSelected ? colors.primaryDark : colors.surface}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      <Path
        d="M22 12v12M16 18h12"
        stroke={isSelected ? colors.primaryDark : colors.surface}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </Svg>
  );
}

export function ClusterPin({ count }) {
  return (
    <View style={styles.cluster}>
      <Text allowFontScaling={false} style={styles.count}>
        {count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  cluster: {
    width: PIN_SIZE,
    height: PIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PIN_SIZE / 2,
    borderWidth: CLUSTER_BORDER_WIDTH,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
  count: { ...typography.heading, color: colors.surface },
});
