import { View, type ViewStyle } from 'react-native';
import type { BlurViewProps, GradientViewProps } from '../../../src/services/ports';

// react-native-web passes CSS properties through, but React Native's ViewStyle does not list them.

export function GradientView({ colors, locations, direction, style, children }: GradientViewProps) {
  const stops = colors.map((color, index) => {
    const location = locations?.[index];
    return location === undefined ? color : `${color} ${location * 100}%`;
  });
  const side = direction === 'horizontal' ? 'right' : 'bottom';
  const gradient = { backgroundImage: `linear-gradient(to ${side}, ${stops.join(', ')})` };
  return <View style={[style, gradient as ViewStyle]}>{children}</View>;
}

export function BlurView({ radius, style }: BlurViewProps) {
  return <View style={[style, { backdropFilter: `blur(${radius}px)` } as ViewStyle]} />;
}
