import { pick, sortBy, uniq } from 'es-toolkit';
import { getSubscriptionEnd } from '../billing/entitlement';
import { isIdentityBadgeId } from '../catalog/identityBadges';
import { getEarnedLevels, sumEarnedLevels } from '../earnedBadges/levels';
import type { Boost, Entitlement } from '../model/billing';
import type { EarnedBadge, EarnedLevels } from '../model/earnedBadges';
import type { FreshPhoto } from '../model/photos';
import { GENDERS, type MemberStatus, type User } from '../model/user';
import { getPhotoExpiry } from '../photos/photoLife';
import { bioSchema, nameSchema } from '../profile/profileSchemas';
import type { Candidate } from './candidate';

const CARD_PHOTO_FIELDS = [
  'id',
  'storagePath',
  'thumbhash',
  'width',
  'height',
  'capturedAt',
  'expiresAt',
  'extended',
  'recovered',
] as const;
const INVALID_NAME_REPLACEMENT = 'Member';

export type StoredCardPhoto = Pick<FreshPhoto, (typeof CARD_PHOTO_FIELDS)[number]>;

export interface CardContent {
  name: string;
  bio: string;
  status: MemberStatus;
  earnedLevels: EarnedLevels;
  /** Photos in the state `live`, in display order. Readers still check `expiresAt`. */
  photos: StoredCardPhoto[];
  candidate: Candidate;
}

/** `cards/{userId}`; server only. */
export interface StoredCard extends CardContent {
  /** The index pages that list this member. */
  pageIds: string[];
  /** Incremented by every synchronization, so that a concurrent one fails its precondition. */
  revision: number;
  hasEvictedLikes?: boolean;
}

export interface CardSources {
  user: User;
  photos: readonly FreshPhoto[];
  earnedBadges: readonly EarnedBadge[];
  entitlement: Entitlement | undefined;
  latestBoost: Boost | undefined;
}

/** Derives a member's card and index entry. It also checks what the security rules cannot. */
export function deriveCardContent(sources: CardSources): CardContent {
  const { user } = sources;
  const earnedLevels = getEarnedLevels(sources.earnedBadges);
  const livePhotos = sources.photos.filter((photo) => photo.state === 'live');
  const photos = sortBy(livePhotos, ['order', 'id']).map((photo) => ({
    ...pick(photo, CARD_PHOTO_FIELDS),
    expiresAt: getPhotoExpiry(photo),
  }));

  return {
    name: nameSchema.safeParse(user.name).data ?? INVALID_NAME_REPLACEMENT,
    bio: bioSchema.safeParse(user.bio).data ?? '',
    status: user.status,
    earnedLevels,
    photos,
    candidate: {
      id: user.id,
      gender: user.gender,
      seeking: GENDERS.filter((gender) => user.seeking.includes(gender)),
      birthDate: user.birthDate,
      badgeIds: uniq(user.identityBadgeIds).filter(isIdentityBadgeId),
      earnedLevelSum: sumEarnedLevels(earnedLevels),
      incognito: user.incognito,
      homeGeohash: user.location.geohash,
      travelGeohash: user.travelLocation?.geohash ?? '',
      travelEndsAt: user.travelLocation ? getSubscriptionEnd(sources.entitlement) : 0,
      boostEndsAt: sources.latestBoost?.endsAt ?? 0,
      lastPhotoExpiresAt: Math.max(0, ...photos.map((photo) => photo.expiresAt)),
      lastActiveAt: user.lastActiveAt,
    },
  };
}

export function applyEarnedLevels(card: CardContent, earnedLevels: EarnedLevels): CardContent {
  const candidate = { ...card.candidate, earnedLevelSum: sumEarnedLevels(earnedLevels) };
  return { ...card, earnedLevels, candidate };
}
