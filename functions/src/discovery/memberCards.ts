import type { CardPhoto, MemberCard } from '@daylit/domain/contract/cards';
import { getCurrentGeohash, isTraveling } from '@daylit/domain/discovery/candidate';
import type { StoredCard, StoredCardPhoto, CardContent } from '@daylit/domain/discovery/storedCard';
import type { Viewer } from '@daylit/domain/discovery/viewer';
import { decodePosition, getDistanceKm, roundDistanceKm } from '@daylit/domain/geo/position';
import { getMemberAge } from '@daylit/domain/profile/age';
import { getUtcDate } from '@daylit/domain/time';
import { pick } from 'es-toolkit';
import type { RequestContext, ServerContext } from '../core/context';
import { readExistingDocuments } from '../core/documents';
import { createRemoteImage } from '../photos/imageLinks';

/** The cards that exist, by user id, in the order of `userIds`. */
export async function readStoredCards(
  context: ServerContext,
  userIds: readonly string[],
): Promise<Map<string, StoredCard>> {
  const refs = userIds.map((userId) => context.collections.cards.doc(userId));
  const cards = await readExistingDocuments(context, refs);
  return new Map(cards.map((card) => [card.candidate.id, card]));
}

export function listLiveCardPhotos(card: CardContent, now: number): StoredCardPhoto[] {
  return card.photos.filter((photo) => now < photo.expiresAt);
}

/** The caller must already have checked that `viewer` may see the member. */
export async function createMemberCard(
  context: RequestContext,
  viewer: Viewer,
  card: CardContent,
  superLikedYou: boolean,
): Promise<MemberCard> {
  const { now } = context;
  const { candidate } = card;
  const position = decodePosition(getCurrentGeohash(candidate, now));
  const photos = listLiveCardPhotos(card, now).map((photo) => createCardPhoto(context, photo));
  return {
    id: candidate.id,
    name: card.name,
    age: getMemberAge(candidate.birthDate, getUtcDate(now)),
    gender: candidate.gender,
    bio: card.bio,
    badgeIds: [...candidate.badgeIds],
    earnedLevels: card.earnedLevels,
    photos: await Promise.all(photos),
    distanceKm: roundDistanceKm(getDistanceKm(viewer.position, position)),
    isVisiting: isTraveling(candidate, now),
    superLikedYou,
  };
}

async function createCardPhoto(
  context: RequestContext,
  photo: StoredCardPhoto,
): Promise<CardPhoto> {
  return {
    ...(await createRemoteImage(context, 'freshPhoto', photo)),
    ...pick(photo, ['capturedAt', 'expiresAt', 'extended', 'recovered']),
  };
}
