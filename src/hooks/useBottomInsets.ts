import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../config/theme';

interface BottomInsets {
  /** Distance from the window's bottom edge to a pinned footer or the tab capsule. */
  edgeInset: number;
  /** Bottom padding that keeps content clear of the tab capsule. */
  tabBarInset: number;
}

export function useBottomInsets(): BottomInsets {
  const edgeInset = Math.max(useSafeAreaInsets().bottom + spacing.xs, spacing.lg);
  return { edgeInset, tabBarInset: edgeInset + sizes.tabBarHeight + spacing.md };
}
