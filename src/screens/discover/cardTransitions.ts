import type { MemberCard } from '@daylit/domain/contract/cards';
import type { SwipeKind } from '@daylit/domain/model/matching';
import type { LatestSwipe } from '../../hooks/discover/useLatestSwipe';

interface DeckSnapshot {
  cards: readonly MemberCard[];
  latestSwipe: LatestSwipe | undefined;
}

export interface CardTransitions extends DeckSnapshot {
  /** Swiped cards that are still flying out, newest first. */
  exitingCards: { card: MemberCard; exitKind: SwipeKind }[];
  /** Set when the top card was put on top of the deck, and so flies in. */
  entryKind?: SwipeKind;
}

/** Derives the animations from a change of the deck, whichever screen or event caused it. */
export function updateTransitions(previous: CardTransitions, deck: DeckSnapshot): CardTransitions {
  const [previousTop] = previous.cards;
  const { cards, latestSwipe } = deck;
  const swipedCards =
    previousTop && previousTop.id === latestSwipe?.userId
      ? [{ card: previousTop, exitKind: latestSwipe.kind }]
      : [];
  const exitingCards = [...swipedCards, ...previous.exitingCards].filter(
    ({ card }) => !cards.some(({ id }) => id === card.id),
  );
  return { ...deck, exitingCards, entryKind: getEntryKind(previous, cards) };
}

function getEntryKind(previous: DeckSnapshot, [top, second]: readonly MemberCard[]) {
  if (top && top.id === previous.latestSwipe?.userId) return previous.latestSwipe.kind;
  if (top && second && second.id === previous.cards[0]?.id) {
    return top.superLikedYou ? 'super' : 'pass';
  }
  return undefined;
}
