import { clamp } from 'es-toolkit';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors } from '../config/theme';

const RING = { cx: 12, cy: 12, r: 10, strokeWidth: 3, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

type FreshnessRingProps = {
  /** Remaining share of a photo's lifetime, from 0 to 1. The default draws the brand mark. */
  fraction?: number;
  size?: number;
  color?: string;
};

export function FreshnessRing({
  fraction = 0.8,
  size = 16,
  color = colors.sun,
}: FreshnessRingProps) {
  const arcLength = clamp(fraction, 0, 1) * CIRCUMFERENCE;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Circle {...RING} stroke={colors.inputBorder} />
        {arcLength > 0 && (
          <Circle
            {...RING}
            stroke={color}
            strokeLinecap="round"
            strokeDasharray={[arcLength, CIRCUMFERENCE]}
            transform="rotate(-90 12 12)"
          />
        )}
        <Circle cx={RING.cx} cy={RING.cy} r={4} fill={color} />
      </Svg>
    </View>
  );
}
