import { expect, test } from 'vitest';
import { buildCandidate, NOW, TOKYO } from '../../../test/fixtures/candidates';
import { IDENTITY_BADGES } from '../catalog/identityBadges';
import { decodeIndexEntry, encodeIndexEntry } from './indexEntry';

test('an entry decodes to the candidate that it encodes', () => {
  const candidate = buildCandidate({
    seeking: ['woman', 'nonBinary'],
    badgeIds: IDENTITY_BADGES.map((badge) => badge.id),
    earnedLevelSum: 9,
    incognito: true,
    travelGeohash: TOKYO.geohash,
    travelEndsAt: NOW + 1,
    boostEndsAt: NOW + 2,
  });
  expect(decodeIndexEntry(encodeIndexEntry(candidate), 'woman')).toEqual(candidate);
});

test('the stored format is stable', () => {
  expect(encodeIndexEntry(buildCandidate({ badgeIds: ['outdoorsy'] }))).toBe(
    'candidate,2,1996-06-01,0,0,0,eycs20,,0,0,1799496000000,1799409600000',
  );
});
