import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { FreshnessRing } from '../../components/FreshnessRing';
import { PhotoPill } from '../../components/PhotoPill';
import { WELCOME_PORTRAITS } from '../../assets/images';
import { colors, motion, radii, shadows, spacing } from '../../config/theme';

const CARD_ASPECT_RATIO = 0.7;
const FAN_ASPECT_RATIO = 1.42;
const MAX_CARD_HEIGHT = 300;
/** Below this height the pill would cover the face. */
const MIN_PILL_CARD_HEIGHT = 190;
const SIDE_CARDS = [
  { source: WELCOME_PORTRAITS.left, direction: -1 },
  { source: WELCOME_PORTRAITS.right, direction: 1 },
];

/** Decorative. It scales to the height that the rest of the screen leaves. */
export function PortraitFan() {
  const [height, setHeight] = useState(0);
  const cardSize = { height, width: height * CARD_ASPECT_RATIO };

  function fitCards({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setHeight(Math.min(layout.height, layout.width / FAN_ASPECT_RATIO, MAX_CARD_HEIGHT));
  }

  return (
    <View aria-hidden onLayout={fitCards} style={styles.fan}>
      {SIDE_CARDS.map(({ source, direction }) => {
        const transform = [
          { translateX: direction * height * 0.37 },
          { translateY: height * 0.05 },
          { rotate: `${direction * 11}deg` },
          { scale: 0.84 },
        ];
        return (
          <View key={direction} style={[styles.card, cardSize, { transform }]}>
            <Image
              source={source}
              accessibilityLabel=""
              transition={motion.imageMs}
              style={styles.portrait}
            />
          </View>
        );
      })}
      <View style={[styles.card, cardSize]}>
        <Image
          source={WELCOME_PORTRAITS.center}
          accessibilityLabel=""
          transition={motion.imageMs}
          style={styles.portrait}
        />
        {height >= MIN_PILL_CARD_HEIGHT && (
          <View style={styles.pill}>
            <PhotoPill
              size="small"
              label="Taken today"
              left={<FreshnessRing size={14} fraction={1} />}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { flexGrow: 1, minHeight: 80, alignItems: 'center', justifyContent: 'center' },
  card: {
    position: 'absolute',
    borderRadius: radii.card,
    backgroundColor: colors.imagePlaceholder,
    boxShadow: shadows.floating,
  },
  portrait: { flex: 1, borderRadius: radii.card },
  pill: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    right: spacing.sm,
    alignItems: 'flex-start',
  },
});
