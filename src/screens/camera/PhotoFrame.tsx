import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../config/theme';

const SENSOR_ASPECT_RATIO = 3 / 4;

type PhotoFrameProps = { children: ReactNode };

/** The largest frame of the sensor's shape that fits, so it shows all that a photo will contain. */
export function PhotoFrame({ children }: PhotoFrameProps) {
  const [width, setWidth] = useState(0);
  return (
    <View
      style={styles.bounds}
      onLayout={({ nativeEvent: { layout } }) =>
        setWidth(Math.min(layout.width, layout.height * SENSOR_ASPECT_RATIO))
      }
    >
      <View style={[styles.frame, { width }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bounds: { flex: 1, minHeight: 160, alignItems: 'center', justifyContent: 'center' },
  frame: {
    position: 'absolute',
    aspectRatio: SENSOR_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.deckCard,
    backgroundColor: colors.imagePlaceholder,
  },
});
