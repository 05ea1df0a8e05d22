import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { Photo } from '../../components/Photo';
import { motion } from '../../config/theme';
import type { DisplayedImage } from '../../services/imageSources';

const MAX_SCALE = 4;

type ZoomablePhotoProps = { image: DisplayedImage; label: string };

/** Zooms around the pinch's focal point, and springs back on release. */
export function ZoomablePhoto({ image, label }: ZoomablePhotoProps) {
  const scale = useSharedValue(1);
  const focalPoint = useSharedValue({ x: 0, y: 0 });
  const pinch = Gesture.Pinch()
    .onStart(({ focalX, focalY }) => focalPoint.set({ x: focalX, y: focalY }))
    .onUpdate((event) => scale.set(clamp(event.scale, 1, MAX_SCALE)))
    .onEnd(() => scale.set(withSpring(1, motion.spring)));
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: focalPoint.get().x * (1 - scale.get()) },
      { translateY: focalPoint.get().y * (1 - scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={pinch} touchAction="pan-x">
      <View collapsable={false} style={styles.page}>
        <Animated.View style={[styles.zoomed, zoomStyle]}>
          <Photo image={image} fit="contain" label={label} style={StyleSheet.absoluteFill} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden' },
  zoomed: { flex: 1, transformOrigin: 'top left' },
});
