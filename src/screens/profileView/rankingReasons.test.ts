import { expect, test } from 'vitest';
import { createCard, VIEWER } from '../../../test/support/createDeckStore';
import { listRankingReasons } from './rankingReasons';

function listTitles(cardOverrides, preferredBadgeIds = []) {
  const viewer = { ...VIEWER, prefs: { ...VIEWER.prefs, badgeIds: preferredBadgeIds } };
  return listRankingReasons(viewer, createCard('a', cardOverrides)).map(({ title }) => title);
}

test('names only the badges that both members hold', () => {
  const card = createCard('a', { badgeIds: ['homeCook', 'bookworm', 'outdoorsy'] });
  expect(listRankingReasons(VIEWER, card)[0]).toMatchObject({
    title: '2 badges in common',
    detail: 'Bookworm, Outdoorsy',
  });
});

test('treats the bounds of the preferences as met', () => {
  expect(listTitles({ badgeIds: [], age: 35, distanceKm: 50 })).toEqual([
    'Within your distance',
    'In your age range',
  ]);
});

test('lists every unmet preference', () => {
  expect(listTitles({ badgeIds: [], age: 36, distanceKm: 51 }, ['homeCook'])).toEqual([
    'Outside your distance',
    'Outside your age range',
    'Outside your preferred badges',
  ]);
});

test('lists a super like first', () => {
  expect(listTitles({ superLikedYou: true })[0]).toBe('Sent you a super like');
});
