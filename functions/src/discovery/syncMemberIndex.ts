import { encodeIndexEntry } from '@daylit/domain/discovery/indexEntry';
import {
  getPartitionId,
  getPartitionIdOfPage,
  listMemberPartitions,
} from '@daylit/domain/discovery/indexPage';
import {
  deriveCardContent,
  type CardContent,
  type StoredCard,
} from '@daylit/domain/discovery/storedCard';
import { difference, isEqual, union } from 'es-toolkit';
import type { WriteBatch } from 'firebase-admin/firestore';
import { readEarnedBadges } from '../badges/readEarnedBadges';
import type { ServerContext } from '../core/context';
import { readDocuments, readQuery } from '../core/documents';
import { commitOptimistically, writeIfUnchanged } from '../core/optimisticCommit';
import {
  allocatePageSlot,
  purgePageEntry,
  releasePageSlot,
  removePageEntry,
  writePageEntry,
} from './indexPages';

/**
 * Derives a member's card and index entries from the source collections. Call it after every
 * change to their user document, fresh photos, earned badges, entitlement or boosts.
 */
export function syncMemberIndex(context: ServerContext, userId: string): Promise<void> {
  return writeMemberIndex(context, userId, { rewritesEntries: false, suspectPageIds: [] });
}

/** Also rewrites unchanged entries, and removes the member from `suspectPageIds` if misplaced. */
export function repairMemberIndex(
  context: ServerContext,
  userId: string,
  suspectPageIds: string[] = [],
): Promise<void> {
  return writeMemberIndex(context, userId, { rewritesEntries: true, suspectPageIds });
}

function writeMemberIndex(
  context: ServerContext,
  userId: string,
  { rewritesEntries, suspectPageIds }: { rewritesEntries: boolean; suspectPageIds: string[] },
): Promise<void> {
  return commitOptimistically(context, async (batch) => {
    // Read before the sources, so that a call that saw older sources fails its precondition.
    const snapshot = await context.collections.cards.doc(userId).get();
    const content = await readCardContent(context, userId);
    const previous = snapshot.data();

    const pageIds = content
      ? await writeEntries(context, batch, { content, previous, rewritesEntries })
      : [];
    const vacatedPageIds = difference(previous?.pageIds ?? [], pageIds);
    for (const pageId of vacatedPageIds) releasePageSlot(context, batch, pageId);
    for (const pageId of union(vacatedPageIds, difference(suspectPageIds, pageIds))) {
      if (content) removePageEntry(context, batch, pageId, userId);
      else await purgePageEntry(context, batch, pageId, userId);
    }

    if (content) {
      const revision = (previous?.revision ?? 0) + 1;
      writeIfUnchanged(batch, snapshot, { ...content, pageIds, revision });
    } else if (previous) {
      batch.delete(snapshot.ref, { lastUpdateTime: snapshot.updateTime });
    }
  });
}

/** Returns the ids of the pages that list the member once `batch` commits. */
async function writeEntries(
  context: ServerContext,
  batch: WriteBatch,
  options: { content: CardContent; previous: StoredCard | undefined; rewritesEntries: boolean },
): Promise<string[]> {
  const { content, previous, rewritesEntries } = options;
  const { candidate } = content;
  const isEntryOutdated = rewritesEntries || !isEqual(previous?.candidate, candidate);

  const pageIds: string[] = [];
  for (const partition of listMemberPartitions(content)) {
    const currentPageId = previous?.pageIds.find(
      (pageId) => getPartitionIdOfPage(pageId) === getPartitionId(partition),
    );
    const pageId = currentPageId ?? (await allocatePageSlot(context, batch, partition));
    if (isEntryOutdated || currentPageId === undefined) {
      writePageEntry(
        context,
        batch,
        { pageId, partition },
        candidate.id,
        encodeIndexEntry(candidate),
      );
    }
    pageIds.push(pageId);
  }
  return pageIds;
}

async function readCardContent(
  context: ServerContext,
  userId: string,
): Promise<CardContent | undefined> {
  const { collections } = context;
  const [[userSnapshot, entitlement], earnedBadges, photos, [latestBoost]] = await Promise.all([
    readDocuments(context, [collections.users.doc(userId), collections.entitlements.doc(userId)]),
    readEarnedBadges(context, userId),
    readQuery(collections.freshPhotos.where('userId', '==', userId).where('state', '==', 'live')),
    readQuery(collections.boosts.where('userId', '==', userId).orderBy('endsAt', 'desc').limit(1)),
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
