import { useEffect, useRef, type RefObject } from 'react';
import {
  Keyboard,
  ScrollView,
  TextInput,
  type HostInstance,
  type ScrollViewProps,
} from 'react-native';
import { spacing } from '../config/theme';

/** Leaves room for the hint or error below a field. */
const FIELD_MARGIN = spacing.xxxl;

export type FormScrollViewProps = ScrollViewProps & { ref?: RefObject<ScrollView | null> };

/** Keeps the focused field visible when the keyboard shrinks the view, which iOS does not do. */
export function FormScrollView({ ref, ...scrollProps }: FormScrollViewProps) {
  const fallbackRef = useRef<ScrollView>(null);
  const scrollRef = ref ?? fallbackRef;
  const offsetRef = useRef(0);
  const heightRef = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const container = scrollRef.current?.getNativeScrollRef();
      // The declared return type omits null.
      const input = TextInput.State.currentlyFocusedInput() as HostInstance | null;
      if (!container || !input) return;
      // The callback runs only for a descendant of `container`, and `top` ignores the scroll offset.
      input.measureLayout(container, (_left, top, _width, height) => {
        const minOffset = Math.min(top, top + height + FIELD_MARGIN - heightRef.current);
        if (offsetRef.current < minOffset) scrollRef.current?.scrollTo({ y: minOffset });
      });
    });
    return () => subscription.remove();
  }, [scrollRef]);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (offsetRef.current = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => (heightRef.current = nativeEvent.layout.height)}
      {...scrollProps}
    />
  );
}
