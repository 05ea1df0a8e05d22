import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_FULL_LAYOUT_HEIGHT = 740;

/** True when the safe area, divided by the text scale, is lower than `minHeight` points. */
export function useIsCompactHeight(minHeight = MIN_FULL_LAYOUT_HEIGHT): boolean {
  const { height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return (height - top - bottom) / fontScale < minHeight;
}
