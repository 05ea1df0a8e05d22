import { range } from 'es-toolkit';
import { IDENTITY_BADGES } from '../catalog/identityBadges';
import { GENDERS, type Gender } from '../model/user';
import type { Candidate } from './candidate';

// An entry is the user id, a comma, fixed-width fields, and one digit per badge (its catalog index).
// Numbers are in base 64. A deck decodes thousands of entries, and fixed widths spare it a string
// for every field. Gender is stored on the page.

const ID_SEPARATOR = ',';
const RADIX = 64;
const ZERO_CHAR_CODE = '0'.charCodeAt(0);
const DATE_WIDTH = 10;
const GEOHASH_WIDTH = 6;
const TIME_WIDTH = 8;
const NO_GEOHASH = '-'.repeat(GEOHASH_WIDTH);
const BADGE_IDS: readonly string[] = IDENTITY_BADGES.map((badge) => badge.id);
const SEEKING_BY_MASK = range(1 << GENDERS.length).map((mask) =>
  GENDERS.filter((_, index) => mask & (1 << index)),
);

export function encodeIndexEntry(candidate: Candidate): string {
  const seekingMask = candidate.seeking.reduce(
    (mask, gender) => mask | (1 << GENDERS.indexOf(gender)),
    0,
  );
  return [
    candidate.id + ID_SEPARATOR,
    encodeDigit(seekingMask),
    candidate.birthDate,
    encodeDigit(candidate.earnedLevelSum),
    encodeDigit(Number(candidate.incognito)),
    candidate.homeGeohash,
    candidate.travelGeohash || NO_GEOHASH,
    encodeTime(candidate.travelEndsAt),
    encodeTime(candidate.boostEndsAt),
    encodeTime(candidate.lastPhotoExpiresAt),
    encodeTime(candidate.lastActiveAt),
    ...candidate.badgeIds.map((badgeId) => encodeDigit(BADGE_IDS.indexOf(badgeId))),
  ].join('');
}

export function decodeIndexEntry(entry: string, gender: Gender): Candidate {
  const id = getEntryUserId(entry);
  const reader = new FieldReader(entry, id.length + ID_SEPARATOR.length);
  return {
    id,
    gender,
    seeking: SEEKING_BY_MASK[reader.readDigit()] ?? [],
    birthDate: reader.readText(DATE_WIDTH),
    earnedLevelSum: reader.readDigit(),
    incognito: reader.readDigit() === 1,
    homeGeohash: reader.readGeohash(),
    travelGeohash: reader.readGeohash(),
    travelEndsAt: reader.readTime(),
    boostEndsAt: reader.readTime(),
    lastPhotoExpiresAt: reader.readTime(),
    lastActiveAt: reader.readTime(),
    badgeIds: reader.readBadgeIds(),
  };
}

export function getEntryUserId(entry: string): string {
  return entry.slice(0, entry.indexOf(ID_SEPARATOR));
}

function encodeDigit(value: number): string {
  return String.fromCharCode(ZERO_CHAR_CODE + value);
}

function encodeTime(time: number): string {
  return range(TIME_WIDTH - 1, -1, -1)
    .map((exponent) => encodeDigit(Math.floor(time / RADIX ** exponent) % RADIX))
    .join('');
}

class FieldReader {
  constructor(
    private readonly entry: string,
    private offset: number,
  ) {}

  readDigit(): number {
    return this.entry.charCodeAt(this.offset++) - ZERO_CHAR_CODE;
  }

  readTime(): number {
    let time = 0;
    for (let count = 0; count < TIME_WIDTH; count++) time = time * RADIX + this.readDigit();
    return time;
  }

  readText(width: number): string {
    this.offset += width;
    return this.entry.slice(this.offset - width, this.offset);
  }

  readGeohash(): string {
    const geohash = this.readText(GEOHASH_WIDTH);
    return geohash === NO_GEOHASH ? '' : geohash;
  }

  readBadgeIds(): string[] {
    const badgeIds: string[] = [];
    while (this.offset < this.entry.length) {
      const badgeId = BADGE_IDS[this.readDigit()];
      if (badgeId) badgeIds.push(badgeId);
    }
    return badgeIds;
  }
}
