import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { chartColors, colors, radii, tones } from '../../styles/theme';

const WIDTH = 320;
const HEIGHT = 132;
const PIN_PATH = 'M0 0C-8-7-13-13-13-20a13 13 0 0 1 26 0c0 7-5 13-13 20z';

function Pin({ x, y, scale = 1, isNearest }) {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Path
        d={PIN_PATH}
        fill={isNearest ? colors.accent : colors.primary}
        stroke={colors.surface}
        strokeWidth={2}
      />
      <Circle cy={-20} r={4.5} fill={isNearest ? colors.primaryDark : colors.surface} />
    </G>
  );
}

/** A decorative street map with the user's position and the partners around it. */
export function NearbyIllustration() {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Rect x={12} y={6} width={52} height={34} rx={8} fill={tones.success.fill} />
        <Rect x={236} y={96} width={66} height={40} rx={8} fill={tones.success.fill} />
        <Path
          d="M-10 104C30 96 60 120 96 146"
          stroke={tones.info.fill}
          strokeWidth={22}
          fill="none"
        />
        <G stroke={colors.surface} strokeLinecap="round" fill="none">
          <Path d="M-10 52H330M78-10V142M222-10V142" strokeWidth={9} />
          <Path d="M78 86H330M150-10V142M286-10V86M78 18H222" strokeWidth={5} />
        </G>
        <Circle cx={150} cy={86} r={62} fill={chartColors.blue} opacity={0.14} />
        <Circle cx={150} cy={86} r={32} fill={chartColors.blue} opacity={0.22} />
        <Path
          d="M150 86V52H192"
          stroke={colors.primary}
          strokeWidth={3}
          strokeDasharray="0.1 7"
          strokeLinecap="round"
          fill="none"
        />
        <Circle
          cx={150}
          cy={86}
          r={9}
          fill={colors.primary}
          stroke={colors.surface}
          strokeWidth={4}
        />
        <Pin x={52} y={92} scale={0.85} />
        <Pin x={104} y={44} scale={0.85} />
        <Pin x={262} y={80} scale={0.85} />
        <Pin x={196} y={54} scale={1.25} isNearest />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: WIDTH / HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.divider,
  },
});
