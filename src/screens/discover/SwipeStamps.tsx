import { SWIPE_KINDS, type SwipeKind } from '@daylit/domain/model/matching';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { AppText, getToneColor } from '../../components/AppText';
import { colors, radii, spacing } from '../../config/theme';
import { getSwipeProgress } from './swipeGeometry';

const STAMPS = {
  like: { text: 'LIKE', tone: 'success' },
  pass: { text: 'PASS', tone: 'primary' },
  super: { text: 'SUPER', tone: 'superLike' },
} as const;

type SwipeStampsProps = { offset: SharedValue<{ x: number; y: number }> };

export const SwipeStamps = memo(function SwipeStamps({ offset }: SwipeStampsProps) {
  return SWIPE_KINDS.map((kind) => <SwipeStamp key={kind} kind={kind} offset={offset} />);
});

function SwipeStamp({ kind, offset }: SwipeStampsProps & { kind: SwipeKind }) {
  const { text, tone } = STAMPS[kind];
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: getSwipeProgress(kind, offset.get().x, offset.get().y),
  }));
  return (
    <Animated.View
      aria-hidden
      style={[styles.stamp, styles[kind], { borderColor: getToneColor(tone) }, opacityStyle]}
    >
      <AppText variant="hero" tone={tone} allowFontScaling={false} style={styles.text}>
        {text}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  stamp: {
    position: 'absolute',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderWidth: 4,
    borderRadius: radii.card,
    backgroundColor: colors.photoPill,
    pointerEvents: 'none',
  },
  like: { top: 88, left: spacing.xxl, transform: [{ rotate: '-14deg' }] },
  pass: { top: 88, right: spacing.xxl, transform: [{ rotate: '14deg' }] },
  super: { top: '50%', alignSelf: 'center', transform: [{ rotate: '-6deg' }] },
  text: { letterSpacing: 3 },
});
