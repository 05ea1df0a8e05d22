import { useDerivedValue, withTiming, type DerivedValue } from 'react-native-reanimated';
import { motion } from '../config/theme';

/** Follows `target` on the UI thread. Reanimated skips the easing under reduced motion. */
export function useEasedValue(target: number): DerivedValue<number> {
  const duration = motion.fadeMs;
  return useDerivedValue(() => withTiming(target, { duration }));
}
