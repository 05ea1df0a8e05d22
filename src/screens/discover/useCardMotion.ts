import type { SwipeKind } from '@daylit/domain/model/matching';
import { useEffect, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motion } from '../../config/theme';
import { getExitOffset, getReleasedSwipeKind } from './swipeGeometry';

export const EXIT_DURATION_MS = 320;
const EXIT_TIMING = { duration: EXIT_DURATION_MS, easing: Easing.linear };
const RETURN_SPRING = { damping: 22, stiffness: 220, mass: 1 };
const DRAG_THRESHOLD = 8;
const TILT_DEGREES_PER_WIDTH = 16;
const BENEATH_SCALE = 0.95;

interface CardMotionOptions {
  isTop: boolean;
  /** The card mounts outside the window, where a swipe of this kind ends, and flies in. */
  entryKind: SwipeKind | undefined;
  exitKind: SwipeKind | undefined;
  /** Returns false when the swipe was not made, so that the card returns. */
  onSwipe: (kind: SwipeKind) => boolean;
}

/** Drag, fling and spring-back of one card, all on the UI thread. */
export function useCardMotion({ isTop, entryKind, exitKind, onSwipe }: CardMotionOptions) {
  const { width, height } = useWindowDimensions();
  const entryOffset = entryKind ? getExitOffset(entryKind, width, height) : { x: 0, y: 0 };
  const offset = useSharedValue(entryOffset);
  const scale = useSharedValue(entryKind ? 1 : BENEATH_SCALE);
  const isBeneath = !isTop && !exitKind;

  useEffect(() => {
    offset.set(
      exitKind
        ? withTiming(getExitOffset(exitKind, width, height), EXIT_TIMING)
        : withSpring({ x: 0, y: 0 }, RETURN_SPRING),
    );
  }, [exitKind, width, height, offset]);

  useEffect(() => {
    scale.set(withTiming(isBeneath ? BENEATH_SCALE : 1, { duration: motion.fadeMs }));
  }, [isBeneath, scale]);

  const gesture = useMemo(() => {
    function springBack() {
      'worklet';
      offset.set(withSpring({ x: 0, y: 0 }, RETURN_SPRING));
    }
    function commitSwipe(kind: SwipeKind) {
      if (!onSwipe(kind)) springBack();
    }
    return Gesture.Pan()
      .enabled(isTop)
      .minDistance(DRAG_THRESHOLD)
      .onUpdate(({ translationX, translationY }) => {
        offset.set({ x: translationX, y: translationY });
      })
      .onEnd((release, wasReleased) => {
        const kind = wasReleased ? getReleasedSwipeKind(release) : null;
        if (kind === null) {
          springBack();
          return;
        }
        offset.set(withTiming(getExitOffset(kind, width, height), EXIT_TIMING));
        scheduleOnRN(commitSwipe, kind);
      });
  }, [isTop, onSwipe, offset, width, height]);

  const cardStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get().x },
      { translateY: offset.get().y },
      { rotate: `${(offset.get().x / width) * TILT_DEGREES_PER_WIDTH}deg` },
      { scale: scale.get() },
    ],
  }));

  return { gesture, cardStyle, offset };
}
