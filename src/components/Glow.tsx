import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '../config/theme';

/** Approximates a Gaussian falloff, so the glow has no visible edge. */
const STOPS = [
  { offset: 0, opacity: 1 },
  { offset: 0.3, opacity: 0.78 },
  { offset: 0.6, opacity: 0.32 },
  { offset: 0.82, opacity: 0.08 },
  { offset: 1, opacity: 0 },
];

type GlowProps = {
  /** An opaque colour. */
  color?: string;
  /** Opacity at the centre, from 0 to 1. */
  intensity?: number;
  /** Points by which the glow extends past each edge of its parent. */
  spread?: number;
};

/** An elliptical glow that fills its parent. Render it before the content that it sits behind. */
export function Glow({ color = colors.accent, intensity = 0.35, spread = 0 }: GlowProps) {
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.glow, { inset: -spread }]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={gradientId}>
            {STOPS.map(({ offset, opacity }) => (
              <Stop
                key={offset}
                offset={offset}
                stopColor={color}
                stopOpacity={opacity * intensity}
              />
            ))}
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', pointerEvents: 'none' },
});
