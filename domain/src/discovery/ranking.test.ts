import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { buildCandidate, buildViewer, LISBON, NOW, TOKYO } from '../../../test/fixtures/candidates';
import { snapPosition } from '../geo/position';
import { selectDeck } from './ranking';

const PORTO = snapPosition(41.15, -8.61);

function rankIds(overridesById, { prefs = {}, swipedIds = [], blockedIds = [], likes = {} } = {}) {
  const history = {
    swipedIds: new Set(swipedIds),
    blockedIds: new Set(blockedIds),
    receivedLikes: new Map(
      Object.entries(likes).map(([id, kind]) => [id, { isSuper: kind === 'super', likedAt: NOW }]),
    ),
  };
  const candidates = Object.entries(overridesById).map(([id, overrides]) =>
    buildCandidate({ id, ...overrides }),
  );
  return selectDeck(buildViewer(prefs), history, candidates, NOW).map(({ id }) => id);
}

test('a higher score comes first', () => {
  expect(rankIds({ a: {}, b: { earnedLevelSum: 1 } })).toEqual(['b', 'a']);
});

test('a deck holds the best 20, wherever they stand in the input', () => {
  const ids = range(100, 200).map(String);
  const candidates = ids.map((id, index) => [
    id,
    { homeGeohash: snapPosition(LISBON.lat + (100 - index) / 100, LISBON.lng).geohash },
  ]);
  expect(rankIds(Object.fromEntries(candidates))).toEqual(ids.slice(-20).reverse());
});

test('equal scores are ordered by id', () => {
  expect(rankIds({ b: {}, a: {} })).toEqual(['a', 'b']);
});

test('a super liker comes first from any distance', () => {
  const candidates = { a: { boostEndsAt: NOW + 1 }, b: { homeGeohash: TOKYO.geohash } };
  expect(rankIds(candidates, { likes: { b: 'super' } })).toEqual(['b', 'a']);
});

test('an ordinary like does not change the order', () => {
  expect(rankIds({ a: {}, b: {} }, { likes: { b: 'like' } })).toEqual(['a', 'b']);
});

test.each([
  ['of a gender that the viewer does not seek', { gender: 'man' }, {}],
  ["who does not seek the viewer's gender", { seeking: ['woman'] }, {}],
  ['whose last photo has expired', { lastPhotoExpiresAt: NOW }, {}],
  ['who is incognito', { incognito: true }, {}],
  ['who was swiped', {}, { swipedIds: ['a'] }],
  ['who is blocked', {}, { blockedIds: ['a'] }],
  ['beyond 160 km', { homeGeohash: PORTO.geohash }, {}],
  ['who is traveling elsewhere', { travelGeohash: TOKYO.geohash, travelEndsAt: NOW + 1 }, {}],
])('excludes a member %s', (_case, overrides, options) => {
  expect(rankIds({ a: overrides }, options)).toEqual([]);
});

test.each([
  ['who is incognito and likes the viewer', { incognito: true }, { likes: { a: 'like' } }],
  [
    'within a distance above 160 km',
    { homeGeohash: PORTO.geohash },
    { prefs: { distanceKm: 300 } },
  ],
  [
    'outside every soft preference',
    { birthDate: '1950-01-01' },
    { prefs: { badgeIds: ['homeCook'] } },
  ],
  [
    'who is visiting',
    { homeGeohash: TOKYO.geohash, travelGeohash: LISBON.geohash, travelEndsAt: NOW + 1 },
    {},
  ],
  ['whose travel has lapsed', { travelGeohash: TOKYO.geohash, travelEndsAt: NOW }, {}],
])('includes a member %s', (_case, overrides, options) => {
  expect(rankIds({ a: overrides }, options)).toEqual(['a']);
});

test('hard filters use inclusive age bounds', () => {
  const candidates = {
    aged24: { birthDate: '2002-01-09' },
    aged25: { birthDate: '2002-01-08' },
    aged35: { birthDate: '1991-01-09' },
    aged36: { birthDate: '1991-01-08' },
  };
  expect(rankIds(candidates, { prefs: { hard: true } })).toEqual(['aged25', 'aged35']);
});

test('hard filters need one of the chosen badges', () => {
  const prefs = { hard: true, badgeIds: ['homeCook', 'bookworm'] };
  expect(rankIds({ a: {}, b: { badgeIds: ['homeCook'] } }, { prefs })).toEqual(['b']);
});

test('hard filters also exclude a super liker', () => {
  const options = { prefs: { hard: true }, likes: { a: 'super' } };
  expect(rankIds({ a: { birthDate: '1950-01-01' } }, options)).toEqual([]);
});
