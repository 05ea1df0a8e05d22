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
    'candidate,21996-06-0100eycs20------00000000000000000J;jDN800J;e:hH00',
  );
});
