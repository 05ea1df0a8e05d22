import type { MemberCard } from '@daylit/domain/contract/cards';
import type { SwipeKind } from '@daylit/domain/model/matching';
import { memo, useCallback, useDeferredValue, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { DeckCardFace, type CardHandlers } from './DeckCardFace';
import { SwipeStamps } from './SwipeStamps';
import { EXIT_DURATION_MS, useCardMotion } from './useCardMotion';

type SwipeCardProps = CardHandlers & {
  card: MemberCard;
  isTop: boolean;
  entryKind?: SwipeKind;
  exitKind?: SwipeKind;
  onExited: (userId: string) => void;
};

export const SwipeCard = memo(function SwipeCard({
  card,
  isTop,
  entryKind,
  exitKind,
  onExited,
  ...handlers
}: SwipeCardProps) {
  const { onSwipe } = handlers;
  // A card can be swiped as soon as it is on top. Its controls and stamps follow a frame later.
  const hasControls = useDeferredValue(isTop, false);
  const { gesture, cardStyle, offset } = useCardMotion({
    isTop,
    entryKind,
    exitKind,
    onSwipe: useCallback((kind) => onSwipe(card, kind), [onSwipe, card]),
  });

  useEffect(() => {
    if (!exitKind) return;
    const timer = setTimeout(() => onExited(card.id), EXIT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [exitKind, onExited, card.id]);

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        testID={isTop ? 'top-card' : undefined}
        aria-hidden={!isTop}
        style={[styles.card, exitKind && styles.exiting, cardStyle]}
      >
        <DeckCardFace card={card} hasControls={hasControls} {...handlers} />
        {(hasControls || exitKind) && <SwipeStamps offset={offset} />}
      </Animated.View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  card: { position: 'absolute', inset: 0 },
  exiting: { pointerEvents: 'none' },
});
