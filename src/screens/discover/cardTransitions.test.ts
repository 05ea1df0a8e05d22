import { expect, test } from 'vitest';
import { createCards } from '../../../test/support/createDeckStore';
import { updateTransitions } from './cardTransitions';

const INITIAL_DECK = { cards: createCards('a', 'b'), latestSwipe: undefined, exitingCards: [] };
const DECK_AFTER_LIKE = { cards: createCards('b'), latestSwipe: { userId: 'a', kind: 'like' } };

test('a swiped top card exits in the direction of its swipe', () => {
  const { exitingCards } = updateTransitions(INITIAL_DECK, DECK_AFTER_LIKE);
  expect(exitingCards).toMatchObject([{ card: { id: 'a' }, exitKind: 'like' }]);
});

test('a card that is removed without a swipe has no exit animation', () => {
  const deck = { cards: createCards('b'), latestSwipe: undefined };
  expect(updateTransitions(INITIAL_DECK, deck).exitingCards).toEqual([]);
});

test('a rewound card stops exiting and enters from the direction of its swipe', () => {
  const transitions = updateTransitions(INITIAL_DECK, DECK_AFTER_LIKE);
  expect(updateTransitions(transitions, INITIAL_DECK)).toMatchObject({
    exitingCards: [],
    entryKind: 'like',
  });
});
