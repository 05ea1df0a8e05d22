import { range } from 'es-toolkit';
import { IDENTITY_BADGES } from '../catalog/identityBadges';
import { GENDERS, type Gender } from '../model/user';
import type { Candidate } from './candidate';

/**
 * An index entry is one line of comma-separated fields. Gender is stored on the page, `seeking` is
 * a bit mask over `GENDERS`, and each badge is one character that encodes its catalog index.
 */
const FIELD_SEPARATOR = ',';
const FIRST_BADGE_CHAR_CODE = '0'.charCodeAt(0);
const BADGE_IDS: readonly string[] = IDENTITY_BADGES.map((badge) => badge.id);
const SEEKING_BY_MASK = range(1 << GENDERS.length).map((mask) =>
  GENDERS.filter((_, index) => mask & (1 << index)),
);

export function encodeIndexEntry(candidate: Candidate): string {
  return [
    candidate.id,
    candidate.seeking.reduce((mask, gender) => mask | (1 << GENDERS.indexOf(gender)), 0),
    candidate.birthDate,
    encodeBadgeIds(candidate.badgeIds),
    candidate.earnedLevelSum,
    candidate.incognito ? 1 : 0,
    candidate.homeGeohash,
    candidate.travelGeohash,
    candidate.travelEndsAt,
    candidate.boostEndsAt,
    candidate.lastPhotoExpiresAt,
    candidate.lastActiveAt,
  ].join(FIELD_SEPARATOR);
}

export function decodeIndexEntry(entry: string, gender: Gender): Candidate {
  const fields = entry.split(FIELD_SEPARATOR);
  return {
    id: fields[0] ?? '',
    gender,
    seeking: SEEKING_BY_MASK[Number(fields[1])] ?? [],
    birthDate: fields[2] ?? '',
    badgeIds: decodeBadgeIds(fields[3] ?? ''),
    earnedLevelSum: Number(fields[4]),
    incognito: fields[5] === '1',
    homeGeohash: fields[6] ?? '',
    travelGeohash: fields[7] ?? '',
    travelEndsAt: Number(fields[8]),
    boostEndsAt: Number(fields[9]),
    lastPhotoExpiresAt: Number(fields[10]),
    lastActiveAt: Number(fields[11]),
  };
}

export function getEntryUserId(entry: string): string {
  return entry.slice(0, entry.indexOf(FIELD_SEPARATOR));
}

function encodeBadgeIds(badgeIds: readonly string[]): string {
  return String.fromCharCode(
    ...badgeIds.map((id) => FIRST_BADGE_CHAR_CODE + BADGE_IDS.indexOf(id)),
  );
}

function decodeBadgeIds(encoded: string): string[] {
  const badgeIds: string[] = [];
  for (let index = 0; index < encoded.length; index++) {
    const badgeId = BADGE_IDS[encoded.charCodeAt(index) - FIRST_BADGE_CHAR_CODE];
    if (badgeId) badgeIds.push(badgeId);
  }
  return badgeIds;
}
