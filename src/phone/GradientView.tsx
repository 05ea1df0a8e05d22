import LinearGradient from 'react-native-linear-gradient';
import type { GradientViewProps } from '../services/ports';

const START_POINT = { x: 0, y: 0 };
const END_POINTS = { horizontal: { x: 1, y: 0 }, vertical: { x: 0, y: 1 } };

export function GradientView({ colors, locations, direction, style, children }: GradientViewProps) {
  return (
    <LinearGradient
      colors={[...colors]}
      locations={locations && [...locations]}
      start={START_POINT}
      end={END_POINTS[direction]}
      style={style}
    >
      {children}
    </LinearGradient>
  );
}
