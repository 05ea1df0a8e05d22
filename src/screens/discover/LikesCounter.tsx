import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { colors, motion, radii, sizes, spacing } from '../../config/theme';
import { useRemainingSwipeCount } from '../../hooks/discover/useRemainingSwipeCount';
import { useRootNavigation } from '../../hooks/useRootNavigation';

const PULSE_SCALE = 1.45;

export function LikesCounter() {
  const navigation = useRootNavigation();
  const likeCount = useRemainingSwipeCount('like');
  const heartScale = useSharedValue(1);
  const heartStyle = useAnimatedStyle(() => ({ transform: [{ scale: heartScale.get() }] }));

  useEffect(() => {
    heartScale.set(
      withSequence(
        withTiming(PULSE_SCALE, { duration: motion.fadeMs / 2 }),
        withTiming(1, { duration: motion.fadeMs }),
      ),
    );
  }, [likeCount, heartScale]);

  if (likeCount === null) return null;
  const isUnlimited = likeCount === Infinity;
  return (
    <Touchable
      label={isUnlimited ? 'Unlimited likes' : `${likeCount} left of today’s likes`}
      onPress={() => navigation.navigate('Paywall', { perk: 'unlimitedLikes' })}
      style={styles.target}
    >
      <View style={styles.pill}>
        <Animated.View style={heartStyle}>
          <Icon name="heart" size={14} tone={likeCount === 0 ? 'muted' : 'accent'} />
        </Animated.View>
        {isUnlimited ? (
          <Icon name="infinity" size={14} tone="gold" />
        ) : (
          <AppText variant="label" maxFontSizeMultiplier={1.3} style={styles.count}>
            {likeCount} left
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center', borderRadius: radii.pill },
  pill: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  count: { fontVariant: ['tabular-nums'] },
});
