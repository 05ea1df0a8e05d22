import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../time';
import {
  findExtensionRefusal,
  findRecoveryRefusal,
  getCaptureFields,
  getExtensionFields,
  getRecoveryFields,
  getRemainingFraction,
  isExpiringSoon,
  isPhotoLive,
} from './photoLife';

const EXPIRY = 90 * DAY_MS;
const photo = getCaptureFields(0);
const extendedPhoto = { ...photo, ...getExtensionFields(photo) };
const recoveredPhoto = { ...photo, ...getRecoveryFields(100 * DAY_MS) };

describe('isPhotoLive', () => {
  test.each([
    ['a new photo', photo, EXPIRY],
    ['an extended photo', extendedPhoto, 180 * DAY_MS],
    ['a recovered photo', recoveredPhoto, 130 * DAY_MS],
    ['a photo whose expiresAt is too late', { ...photo, expiresAt: 2 * EXPIRY }, EXPIRY],
  ])('ends the life of %s at the exact millisecond', (_, subject, expectedExpiry) => {
    expect(isPhotoLive(subject, expectedExpiry - 1)).toBe(true);
    expect(isPhotoLive(subject, expectedExpiry)).toBe(false);
  });

  test('is false for a removed photo', () => {
    expect(isPhotoLive({ ...photo, state: 'removed' }, 0)).toBe(false);
  });
});

describe('findExtensionRefusal', () => {
  test.each([
    ['in its last millisecond', photo, EXPIRY - 1, null],
    ['at its expiry', photo, EXPIRY, 'photoNotLive'],
    ['that was extended', extendedPhoto, 0, 'photoAlreadyExtended'],
    ['that was recovered', recoveredPhoto, 101 * DAY_MS, null],
    ['that was removed', { ...photo, state: 'removed' as const }, 0, 'photoNotFound'],
  ])('judges a photo %s', (_, subject, now, expectedCode) => {
    expect(findExtensionRefusal(subject, now)).toBe(expectedCode);
  });
});

describe('findRecoveryRefusal', () => {
  test.each([
    ['in its last millisecond', photo, EXPIRY - 1, 'photoNotExpired'],
    ['at its expiry', photo, EXPIRY, null],
    ['14 days after its expiry', photo, EXPIRY + 14 * DAY_MS, null],
    ['14 days and 1 ms after its expiry', photo, EXPIRY + 14 * DAY_MS + 1, 'recoveryWindowClosed'],
    ['whose extension has ended', extendedPhoto, 181 * DAY_MS, null],
    ['whose recovery has ended', recoveredPhoto, 131 * DAY_MS, 'photoAlreadyRecovered'],
    ['that was removed', { ...photo, state: 'removed' as const }, EXPIRY, 'photoNotFound'],
  ])('judges a photo %s', (_, subject, now, expectedCode) => {
    expect(findRecoveryRefusal(subject, now)).toBe(expectedCode);
  });
});

test('counts a photo as expiring soon from 7 days before its expiry', () => {
  expect(isExpiringSoon(photo, EXPIRY - 7 * DAY_MS - 1)).toBe(false);
  expect(isExpiringSoon(photo, EXPIRY - 7 * DAY_MS)).toBe(true);
});

test.each([
  [-DAY_MS, 1],
  [45 * DAY_MS, 0.5],
  [91 * DAY_MS, 0],
])('gives a photo of age %i ms the remaining fraction %d', (now, expectedFraction) => {
  expect(getRemainingFraction(photo, now)).toBe(expectedFraction);
});
