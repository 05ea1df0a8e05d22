import { expect, test } from 'vitest';
import { createCard, VIEWER } from '../../../test/support/createDeckStore';
import { getDeckSettings } from './deckSettings';
import { listVisibleCards } from './visibleCards';

const NOW = 1000;
const EXPIRED_PHOTO = { id: 'expired', expiresAt: NOW };
const LIVE_PHOTO = { id: 'live', expiresAt: NOW + 1 };
const HARD_FILTERS = { prefs: { ...VIEWER.prefs, hard: true } };

function filterCachedCard(cardOverrides, userChanges = {}, isSubscriber = true) {
  const deck = { cards: [createCard('a', cardOverrides)], settings: getDeckSettings(VIEWER, true) };
  const { choices } = getDeckSettings({ ...VIEWER, ...userChanges }, isSubscriber);
  return listVisibleCards(deck, choices, NOW);
}

test('removes an expired photo from a cached card', () => {
  expect(filterCachedCard({ photos: [EXPIRED_PHOTO, LIVE_PHOTO] })[0].photos).toEqual([LIVE_PHOTO]);
});

test('hides a card whose photos have all expired', () => {
  expect(filterCachedCard({ photos: [EXPIRED_PHOTO] })).toEqual([]);
});

test('hides a gender that the member no longer seeks', () => {
  expect(filterCachedCard({}, { seeking: ['man'] })).toEqual([]);
});

test('hides a card outside the hard filters', () => {
  expect(filterCachedCard({ age: 36 }, HARD_FILTERS)).toEqual([]);
});

test('ignores hard filters without a subscription', () => {
  expect(filterCachedCard({ age: 36 }, HARD_FILTERS, false)).toHaveLength(1);
});

test('hides the home deck once the member travels', () => {
  expect(filterCachedCard({}, { travelLocation: { geohash: 'xn76ur' } })).toEqual([]);
});
