import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_FULL_LAYOUT_HEIGHT = 740;

/** True when a purchase screen's full layout would push the choice of product out of view. */
export function useIsCompactHeight(): boolean {
  const { height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return (height - top - bottom) / fontScale < MIN_FULL_LAYOUT_HEIGHT;
}
