import { useEffect, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { colors, motion } from '../config/theme';
import { useIsHostFocused } from '../hooks/useIsHostFocused';
import { useOverlayStack } from '../hooks/useOverlayStack';
import { OverlayWindow } from './OverlayWindow';

type OverlayProps = {
  visible: boolean;
  /** Requests closing, on a backdrop press, Android's back button or VoiceOver's escape gesture. */
  onClose: () => void;
  /** Accessible name of the dialog. */
  label: string;
  transition?: 'zoom' | 'slide';
  backdropColor?: string;
  /** Laid out in a container that fills the window and centres them vertically. */
  children: ReactNode;
};

/**
 * The base of every sheet and dialog. Overlays stack in the order in which they open, and each is
 * hidden while the screen that renders it is unfocused. On iOS it also covers system pickers and
 * share sheets, so close it when opening one.
 */
export function Overlay({ visible, children, ...layerProps }: OverlayProps) {
  const isOpen = useIsHostFocused() && visible;

  // The exit transition shows the last open content, so callers may clear their data on close.
  const [retained, setRetained] = useState<{ children: ReactNode } | null>(null);
  if (isOpen && (!retained || retained.children !== children)) setRetained({ children });

  useEffect(() => {
    if (isOpen || !retained) return;
    const timer = setTimeout(() => setRetained(null), motion.fadeMs);
    return () => clearTimeout(timer);
  }, [isOpen, retained]);

  if (!retained) return null;
  return (
    <OverlayLayer visible={isOpen} {...layerProps}>
      {retained.children}
    </OverlayLayer>
  );
}

function OverlayLayer({
  visible,
  onClose,
  label,
  transition = 'zoom',
  backdropColor = colors.scrim,
  children,
}: OverlayProps) {
  const { height } = useWindowDimensions();
  const { isCovered, toast } = useOverlayStack(visible);
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(
      visible
        ? withSpring(1, { ...motion.spring, overshootClamping: true })
        : withTiming(0, { duration: motion.fadeMs }),
    );
  }, [visible, progress]);

  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const contentStyle = useAnimatedStyle(() =>
    transition === 'slide'
      ? { transform: [{ translateY: (1 - progress.get()) * height }] }
      : {
          opacity: progress.get(),
          transform: [{ scale: interpolate(progress.get(), [0, 1], [0.9, 1]) }],
        },
  );

  function requestClose() {
    if (visible) onClose();
  }

  return (
    <OverlayWindow isCovered={isCovered} label={label} onClose={requestClose}>
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: backdropColor }, backdropStyle]}
      />
      <Animated.View aria-hidden={!visible} style={[styles.content, contentStyle]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={requestClose}
          style={styles.dismissTarget}
        />
        {children}
      </Animated.View>
      {/* While closing, an empty layer absorbs repeated presses on the content. */}
      {visible ? toast : <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </OverlayWindow>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'center', pointerEvents: 'box-none' },
  dismissTarget: { position: 'absolute', inset: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
