import type { MemberCard } from '@daylit/domain/contract/cards';
import { partition, uniqBy } from 'es-toolkit';

/**
 * - `rerank` replaces the deck.
 * - `refresh` replaces the deck, but keeps the top card's position if the server still offers it.
 * - `refill` adds to the deck.
 */
export type DeckLoadMode = 'rerank' | 'refresh' | 'refill';

export interface DeckReply {
  mode: DeckLoadMode;
  cards: MemberCard[];
  /** Members with a local change that the reply may predate. The held deck is right about them. */
  unsettledIds: string[];
}

export function mergeCards(
  heldCards: readonly MemberCard[],
  { mode, cards, unsettledIds }: DeckReply,
): MemberCard[] {
  const receivedCards = cards.filter((card) => !unsettledIds.includes(card.id));
  if (mode === 'refill') {
    const allCards = uniqBy([...heldCards, ...receivedCards], (card) => card.id);
    return [...allCards.slice(0, 1), ...moveToFront(allCards.slice(1), isSuperLiker)];
  }

  const keptCards = heldCards.filter((card) => unsettledIds.includes(card.id));
  if (mode === 'rerank') return [...keptCards, ...receivedCards];

  const topCardFirst = moveToFront(receivedCards, (card) => card.id === heldCards[0]?.id);
  return [...keptCards, ...moveToFront(topCardFirst, isSuperLiker)];
}

function isSuperLiker(card: MemberCard): boolean {
  return card.superLikedYou;
}

function moveToFront(cards: MemberCard[], predicate: (card: MemberCard) => boolean): MemberCard[] {
  return partition(cards, predicate).flat();
}
