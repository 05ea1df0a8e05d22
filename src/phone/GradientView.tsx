import { StyleSheet, View } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import type { GradientViewProps } from '../services/ports';

const START_POINT = { x: 0, y: 0 };
const END_POINTS = { horizontal: { x: 1, y: 0 }, vertical: { x: 0, y: 1 } };

/** On iOS the interop layer insets a legacy view by its padding, so a plain view holds the layout. */
export function GradientView({ colors, locations, direction, style, children }: GradientViewProps) {
  return (
    <View style={style}>
      <LinearGradient
        colors={[...colors]}
        locations={locations && [...locations]}
        start={START_POINT}
        end={END_POINTS[direction]}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
