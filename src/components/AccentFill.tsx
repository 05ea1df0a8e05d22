import { StyleSheet } from 'react-native';
import { gradients } from '../config/theme';
import { usePorts } from '../hooks/usePorts';

/** Fills its parent with the accent gradient. A rounded parent needs `overflow: 'hidden'`. */
export function AccentFill() {
  const { GradientView } = usePorts();
  return (
    <GradientView
      colors={gradients.accent}
      direction="horizontal"
      style={StyleSheet.absoluteFill}
    />
  );
}
