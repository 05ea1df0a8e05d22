import { clamp } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { colors, radii, sizes } from '../config/theme';
import { AccentFill } from './AccentFill';
import { findNearestThumbIndex, getValueAtFraction, type SliderScale } from './sliderMath';

const THUMB_SIZE = 28;
const DRAG_THRESHOLD = 6;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export interface SliderThumb {
  label: string;
  value: number;
  valueText: string;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function moveThumb(thumb: SliderThumb | undefined, target: number): void {
  if (!thumb) return;
  const value = clamp(target, thumb.min, thumb.max);
  if (value !== thumb.value) thumb.onChange(value);
}

type SliderTrackProps = {
  scale: SliderScale;
  thumbs: readonly [SliderThumb] | readonly [SliderThumb, SliderThumb];
};

/** Responds to taps and horizontal drags only, so scrolling across it changes no value. */
export function SliderTrack({ scale, thumbs }: SliderTrackProps) {
  const [width, setWidth] = useState(0);
  const [draggedIndex, setDraggedIndex] = useState<number | null>(null);
  const values = thumbs.map((thumb) => thumb.value);
  const getValueAt = (x: number) =>
    getValueAtFraction((x - THUMB_SIZE / 2) / (width - THUMB_SIZE), scale);
  const getPercent = (value: number) => ((value - scale.min) / (scale.max - scale.min)) * 100;

  function moveNearestThumb(x: number): number {
    const index = findNearestThumbIndex(values, getValueAt(x));
    moveThumb(thumbs[index], getValueAt(x));
    return index;
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-2 * DRAG_THRESHOLD, 2 * DRAG_THRESHOLD])
    .onStart(({ x }) => setDraggedIndex(moveNearestThumb(x)))
    .onUpdate(({ x }) => {
      if (draggedIndex === null) moveNearestThumb(x);
      else moveThumb(thumbs[draggedIndex], getValueAt(x));
    })
    .onFinalize(() => setDraggedIndex(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(({ x }) => moveNearestThumb(x));

  const fillStart = thumbs.length === 1 ? 0 : getPercent(thumbs[0].value);
  const fillEnd = getPercent(Math.max(...values));
  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.target}
      >
        <View style={styles.range}>
          <View style={styles.track} />
          <View style={[styles.fill, { left: `${fillStart}%`, width: `${fillEnd - fillStart}%` }]}>
            <AccentFill />
          </View>
          {thumbs.map((thumb) => (
            <View
              key={thumb.label}
              accessible
              // iOS derives the adjustable trait from this prop only, not from `role="slider"`.
              accessibilityRole="adjustable"
              aria-label={thumb.label}
              aria-valuemin={thumb.min}
              aria-valuemax={thumb.max}
              aria-valuenow={thumb.value}
              aria-valuetext={thumb.valueText}
              accessibilityActions={ADJUST_ACTIONS}
              onAccessibilityAction={({ nativeEvent }) =>
                moveThumb(thumb, thumb.value + (nativeEvent.actionName === 'increment' ? 1 : -1))
              }
              style={[styles.thumb, { left: `${getPercent(thumb.value)}%` }]}
            />
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { paddingHorizontal: THUMB_SIZE / 2 },
  range: { height: sizes.touchTarget, justifyContent: 'center' },
  track: { height: 4, borderRadius: radii.pill, backgroundColor: colors.track },
  fill: { position: 'absolute', height: 4, borderRadius: radii.pill, overflow: 'hidden' },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.page,
    borderRadius: radii.pill,
    backgroundColor: colors.selected,
  },
});
