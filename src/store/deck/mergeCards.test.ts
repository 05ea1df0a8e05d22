import { expect, test } from 'vitest';
import { createCard, createCards } from '../../../test/support/createDeckStore';
import { mergeCards } from './mergeCards';

const SUPER_LIKER = createCard('super', { superLikedYou: true });

/** Merges a reply into the held deck `a`, `b`. */
function getMergedIds(mode, cards, unsettledIds = []) {
  return mergeCards(createCards('a', 'b'), { mode, cards, unsettledIds }).map((card) => card.id);
}

test('a rerank takes the order of the reply', () => {
  expect(getMergedIds('rerank', createCards('c', 'a'))).toEqual(['c', 'a']);
});

test('a refresh keeps the top card first', () => {
  expect(getMergedIds('refresh', createCards('c', 'a'))).toEqual(['a', 'c']);
});

test('a refresh drops a top card that the server no longer offers', () => {
  expect(getMergedIds('refresh', createCards('c', 'b'))).toEqual(['c', 'b']);
});

test('a refresh puts a new super liker before the top card', () => {
  expect(getMergedIds('refresh', [SUPER_LIKER, createCard('a')])).toEqual(['super', 'a']);
});

test('a refresh keeps a card whose rewind is still queued', () => {
  expect(getMergedIds('refresh', createCards('b'), ['a'])).toEqual(['a', 'b']);
});

test('a refill appends cards without duplicates', () => {
  expect(getMergedIds('refill', createCards('b', 'c'))).toEqual(['a', 'b', 'c']);
});

test('a refill puts a new super liker directly beneath the top card', () => {
  expect(getMergedIds('refill', [SUPER_LIKER])).toEqual(['a', 'super', 'b']);
});
