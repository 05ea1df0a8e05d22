import { deriveCardContent, type CardContent } from '@daylit/domain/discovery/storedCard';
import { listEarnedBadgeRefs } from '../badges/readEarnedBadges';
import { readLatestBoost } from '../billing/readLatestBoost';
import type { ServerContext } from '../core/context';
import { readExistingDocuments, readQuery } from '../core/documents';

/** Derives cards from the source collections, by user id. A deleted member has none. */
export async function readCardContents(
  context: ServerContext,
  userIds: readonly string[],
): Promise<Map<string, CardContent>> {
  const { collections } = context;
  const [users, entitlements, earnedBadges, photos, latestBoosts] = await Promise.all([
    readExistingDocuments(
      context,
      userIds.map((userId) => collections.users.doc(userId)),
    ),
    readExistingDocuments(
      context,
      userIds.map((userId) => collections.entitlements.doc(userId)),
    ),
    readExistingDocuments(context, listEarnedBadgeRefs(context, userIds)),
    readQuery(collections.freshPhotos.where('userId', 'in', userIds).where('state', '==', 'live')),
    Promise.all(userIds.map((userId) => readLatestBoost(context, userId))),
  ]);

  const contents = new Map<string, CardContent>();
  for (const user of users.filter(({ status }) => status !== 'deleted')) {
    const isOwn = (document?: { userId: string }) => document?.userId === user.id;
    const content = deriveCardContent({
      user,
      photos: photos.filter(isOwn),
      earnedBadges: earnedBadges.filter(isOwn),
      entitlement: entitlements.find(isOwn),
      latestBoost: latestBoosts.find(isOwn),
    });
    contents.set(user.id, content);
  }
  return contents;
}
