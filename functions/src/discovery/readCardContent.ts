import { deriveCardContent, type CardContent } from '@daylit/domain/discovery/storedCard';
import { readEarnedBadges } from '../badges/readEarnedBadges';
import { readLatestBoost } from '../billing/readLatestBoost';
import type { ServerContext } from '../core/context';
import { readDocuments, readQuery } from '../core/documents';

/** Derives a card from the source collections. A deleted member has none. */
export async function readCardContent(
  context: ServerContext,
  userId: string,
): Promise<CardContent | undefined> {
  const { users, entitlements, freshPhotos } = context.collections;
  const [[userSnapshot, entitlement], earnedBadges, photos, latestBoost] = await Promise.all([
    readDocuments(context, [users.doc(userId), entitlements.doc(userId)]),
    readEarnedBadges(context, userId),
    readQuery(freshPhotos.where('userId', '==', userId).where('state', '==', 'live')),
    readLatestBoost(context, userId),
  ]);
  const user = userSnapshot.data();
  if (!user || user.status === 'deleted') return undefined;
  return deriveCardContent({
    user,
    photos,
    earnedBadges,
    entitlement: entitlement.data(),
    latestBoost,
  });
}
