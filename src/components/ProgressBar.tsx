import { clamp } from 'es-toolkit';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { colors, radii } from '../config/theme';
import { useEasedValue } from '../hooks/useEasedValue';
import { AccentFill } from './AccentFill';

type ProgressBarProps = {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  style?: StyleProp<ViewStyle>;
};

export function ProgressBar({ fraction, label, style }: ProgressBarProps) {
  const percent = Math.round(clamp(fraction, 0, 1) * 100);
  const widthPercent = useEasedValue(percent);
  const fillStyle = useAnimatedStyle(() => ({ width: `${widthPercent.get()}%` }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <Animated.View style={[styles.fill, fillStyle]}>
        <AccentFill />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, borderRadius: radii.pill, backgroundColor: colors.track },
  fill: { height: '100%', borderRadius: radii.pill, overflow: 'hidden' },
});
