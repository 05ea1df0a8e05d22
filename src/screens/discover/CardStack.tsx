import type { MemberCard } from '@daylit/domain/contract/cards';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useLatestSwipe } from '../../hooks/discover/useLatestSwipe';
import { usePrefetchPhotos } from '../../hooks/photos/usePrefetchPhotos';
import { updateTransitions, type CardTransitions } from './cardTransitions';
import type { CardHandlers } from './DeckCardFace';
import { SwipeCard } from './SwipeCard';

const PREFETCHED_CARD_COUNT = 20;
const NO_CARDS: readonly MemberCard[] = [];

type CardStackProps = CardHandlers & { cards: readonly MemberCard[] };

/** Fills its parent with the top card, the card beneath it and the cards that are flying out. */
export function CardStack({ cards, ...handlers }: CardStackProps) {
  const latestSwipe = useLatestSwipe();
  const [transitions, setTransitions] = useState<CardTransitions>({
    cards,
    latestSwipe,
    exitingCards: [],
  });
  if (transitions.cards !== cards || transitions.latestSwipe !== latestSwipe) {
    setTransitions(updateTransitions(transitions, { cards, latestSwipe }));
  }

  const removeExitedCard = useCallback((userId: string) => {
    setTransitions((current) => ({
      ...current,
      exitingCards: current.exitingCards.filter(({ card }) => card.id !== userId),
    }));
  }, []);

  // A card that was not yet rendered mounts after the frame that shows the new top card.
  const deferredCards = useDeferredValue(cards, NO_CARDS);
  const [topCard, nextCard] = cards;
  const isNextCardDue = deferredCards.slice(0, 2).some(({ id }) => id === nextCard?.id);
  usePrefetchPhotos(useMemo(() => listUpcomingPhotos(deferredCards), [deferredCards]));

  // One keyed list, bottom first, so that a card keeps its state as it moves between the layers.
  const layers = [
    ...(nextCard && isNextCardDue ? [{ card: nextCard }] : []),
    ...(topCard ? [{ card: topCard, entryKind: transitions.entryKind }] : []),
    ...transitions.exitingCards,
  ];
  return layers.map((layer) => (
    <SwipeCard
      key={layer.card.id}
      isTop={layer.card === topCard}
      onExited={removeExitedCard}
      {...layer}
      {...handlers}
    />
  ));
}

/** Most urgent first. Whole decks of first photos are cached so that swiping works offline. */
function listUpcomingPhotos(cards: readonly MemberCard[]) {
  return cards
    .slice(0, PREFETCHED_CARD_COUNT)
    .flatMap((card, index) => (index === 0 ? card.photos : card.photos.slice(0, 1)));
}
