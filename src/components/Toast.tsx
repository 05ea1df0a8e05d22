import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, motion, radii, shadows, spacing } from '../config/theme';
import type { ToastTone } from '../hooks/useToast';
import { AppText } from './AppText';
import { Icon } from './Icon';

const SLIDE_DISTANCE = 16;

const ICONS = {
  info: { name: 'circle-info', tone: 'accent' },
  success: { name: 'circle-check', tone: 'success' },
  error: { name: 'circle-exclamation', tone: 'danger' },
} as const;

export type ToastProps = { text: string; tone: ToastTone; visible: boolean };

export function Toast({ text, tone, visible }: ToastProps) {
  const { top } = useSafeAreaInsets();
  const progress = useSharedValue(0);
  const transitionStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (progress.get() - 1) * SLIDE_DISTANCE }],
  }));

  useEffect(() => {
    progress.set(withTiming(visible ? 1 : 0, { duration: motion.fadeMs }));
  }, [progress, visible]);

  return (
    <View style={[styles.container, { top: top + spacing.sm }]}>
      <Animated.View style={[styles.toast, transitionStyle]}>
        <Icon {...ICONS[tone]} />
        <AppText role="alert" variant="label" style={styles.text}>
          {text}
        </AppText>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.sheet,
    backgroundColor: colors.elevated,
    boxShadow: shadows.floating,
  },
  text: { flexShrink: 1 },
});
