import { expect, test } from 'vitest';
import { buildCandidate, buildViewer, NOW } from '../../../test/fixtures/candidates';
import { DAY_MS } from '../time';
import { calculateScore } from './score';

test.each([
  ['no factor', {}, 1],
  ['the preferred distance', { distanceKm: 50 }, 0.5],
  ['three times the preferred distance', { distanceKm: 150 }, 0.25],
  ['one shared badge', { candidate: { badgeIds: ['bookworm', 'playful'] } }, 1.15],
  ['two shared badges', { candidate: { badgeIds: ['bookworm', 'outdoorsy'] } }, 1.3],
  ['one earned level', { candidate: { earnedLevelSum: 1 } }, 1.1],
  ['nine earned levels', { candidate: { earnedLevelSum: 9 } }, 1.9],
  ['a running boost', { candidate: { boostEndsAt: NOW + 1 } }, 3],
  ['an ended boost', { candidate: { boostEndsAt: NOW } }, 1],
  ['activity a day ago', { candidate: { lastActiveAt: NOW - DAY_MS } }, 1],
  ['activity over a day ago', { candidate: { lastActiveAt: NOW - DAY_MS - 1 } }, 0.7],
  ['activity a week ago', { candidate: { lastActiveAt: NOW - 7 * DAY_MS } }, 0.7],
  ['activity over a week ago', { candidate: { lastActiveAt: NOW - 7 * DAY_MS - 1 } }, 0.3],
  ['the upper age bound', { age: 35 }, 1],
  ['one year above the age range', { age: 36 }, 0.5],
  ['three years below the age range', { age: 22 }, 0.25],
  ['one of the preferred badges', { prefs: { badgeIds: ['playful', 'homeCook'] } }, 1],
  ['none of the preferred badges', { prefs: { badgeIds: ['homeCook'] } }, 0.5],
])(
  'the weight of %s',
  (_factor, { prefs, candidate, age = 30, distanceKm = 0 }, expectedWeight) => {
    const score = calculateScore(buildViewer(prefs), {
      candidate: buildCandidate(candidate),
      age,
      distanceKm,
      now: NOW,
    });
    expect(score).toBeCloseTo(expectedWeight, 12);
  },
);
