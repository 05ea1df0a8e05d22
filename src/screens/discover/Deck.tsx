import type { MemberCard } from '@daylit/domain/contract/cards';
import type { SwipeKind } from '@daylit/domain/model/matching';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useDeck } from '../../hooks/discover/useDeck';
import { useSwipe } from '../../hooks/discover/useSwipe';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsHostFocused } from '../../hooks/useIsHostFocused';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { SafetyMenu } from '../safety/SafetyMenu';
import { CardStack } from './CardStack';
import { DeckActions } from './DeckActions';
import { DeckPlaceholder } from './DeckPlaceholder';

export function Deck() {
  const navigation = useRootNavigation();
  const isFocused = useIsHostFocused();
  const { cards, status, retryLoading } = useDeck();
  const swipeCard = useSwipe();
  // The card outlives `isVisible`, because the report sheet opens after the menu closes.
  const [safetyMenu, setSafetyMenu] = useState<{ card: MemberCard; isVisible: boolean }>();
  const [topCard] = cards;
  useAnnouncement(isFocused && topCard ? `${topCard.name}, ${topCard.age}` : null);

  // Reading the top card through a ref keeps the buttons from rendering on every swipe.
  const topCardRef = useRef(topCard);
  useLayoutEffect(() => {
    topCardRef.current = topCard;
  });
  const swipeTopCard = useCallback(
    (kind: SwipeKind) => {
      if (topCardRef.current) swipeCard(topCardRef.current, kind);
    },
    [swipeCard],
  );
  const openProfile = useCallback(
    (card: MemberCard) => navigation.navigate('ProfileView', { userId: card.id, card }),
    [navigation],
  );
  const openSafetyMenu = useCallback(
    (card: MemberCard) => setSafetyMenu({ card, isVisible: true }),
    [],
  );

  return (
    <>
      <View style={styles.deck}>
        {!topCard && <DeckPlaceholder status={status} onRetry={retryLoading} />}
        <CardStack
          cards={cards}
          onSwipe={swipeCard}
          onOpenProfile={openProfile}
          onOpenSafetyMenu={openSafetyMenu}
        />
      </View>
      {status.type !== 'noLivePhoto' && (
        <DeckActions hasCard={topCard !== undefined} onSwipe={swipeTopCard} />
      )}
      {safetyMenu && (
        <SafetyMenu
          key={safetyMenu.card.id}
          visible={safetyMenu.isVisible}
          userId={safetyMenu.card.id}
          name={safetyMenu.card.name}
          onClose={() => setSafetyMenu({ ...safetyMenu, isVisible: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  deck: { flex: 1, zIndex: 1, marginHorizontal: spacing.md },
});
