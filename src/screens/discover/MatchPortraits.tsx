import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';
import { Glow } from '../../components/Glow';
import { Icon } from '../../components/Icon';
import { IconDisc } from '../../components/IconDisc';
import { Photo } from '../../components/Photo';
import { colors, radii, spacing } from '../../config/theme';
import { useMainPhoto } from '../../hooks/useMainPhoto';
import type { DisplayedImage } from '../../services/imageSources';

const ENTRY_SPRING = { damping: 13, stiffness: 110, mass: 1 };
const GLOW_SPREAD = 110;
const TILT_DEGREES = 8;
const ASPECT_RATIO = 0.69;

type PortraitImage = DisplayedImage | null | undefined;

type MatchPortraitsProps = { peerPhoto: PortraitImage; isCompact: boolean };

/** The two members' photos, which slide together under a heart. */
export function MatchPortraits({ peerPhoto, isCompact }: MatchPortraitsProps) {
  const ownPhoto = useMainPhoto();
  const progress = useSharedValue(0);
  const heartStyle = useAnimatedStyle(() => ({ transform: [{ scale: progress.get() }] }));
  useEffect(() => progress.set(withSpring(1, ENTRY_SPRING)), [progress]);

  return (
    <View aria-hidden style={styles.pair}>
      <Glow color={colors.accent} intensity={0.45} spread={isCompact ? spacing.xxl : GLOW_SPREAD} />
      <Portrait image={ownPhoto} side={-1} progress={progress} />
      <Portrait image={peerPhoto} side={1} progress={progress} />
      <Animated.View style={[styles.heart, heartStyle]}>
        <IconDisc icon="heart" variant="primary" size={58} />
      </Animated.View>
    </View>
  );
}

type PortraitProps = {
  image: PortraitImage;
  /** -1 for the left portrait, 1 for the right one. */
  side: -1 | 1;
  progress: SharedValue<number>;
};

function Portrait({ image, side, progress }: PortraitProps) {
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();
  const width = Math.min(windowWidth * 0.42, windowHeight * 0.2);
  const entryStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: side * (1 - progress.get()) * width },
      { rotate: `${side * progress.get() * TILT_DEGREES}deg` },
    ],
  }));
  return (
    <Animated.View style={[styles.portrait, { width, height: width / ASPECT_RATIO }, entryStyle]}>
      {image ? (
        <Photo image={image} style={styles.photo} />
      ) : (
        <Icon name="user" size={width / 3} tone="muted" />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pair: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingTop: spacing.lg,
    paddingBottom: spacing.xxxl,
  },
  portrait: {
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: -spacing.md,
    borderWidth: 3,
    borderColor: colors.page,
    borderRadius: radii.dialog,
    backgroundColor: colors.imagePlaceholder,
    overflow: 'hidden',
  },
  photo: { position: 'absolute', inset: 0 },
  heart: {
    position: 'absolute',
    bottom: spacing.sm,
    borderWidth: 3,
    borderColor: colors.page,
    borderRadius: radii.pill,
  },
});
