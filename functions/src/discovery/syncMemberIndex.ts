import { encodeIndexEntry } from '@daylit/domain/discovery/indexEntry';
import {
  getPartitionId,
  getPartitionIdOfPage,
  listMemberPartitions,
} from '@daylit/domain/discovery/indexPage';
import type { CardContent, StoredCard } from '@daylit/domain/discovery/storedCard';
import { isDiscoverable } from '@daylit/domain/discovery/visibility';
import { difference, isEqual, union } from 'es-toolkit';
import type { DocumentSnapshot, WriteBatch } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { commitOptimistically, writeIfUnchanged } from '../core/optimisticCommit';
import {
  allocatePageSlot,
  purgePageEntry,
  releasePageSlot,
  removePageEntry,
  writePageEntry,
} from './indexPages';
import { restoreEvictedLikes } from './likeEviction';
import { readCardContent } from './readCardContent';

interface CardUpdate {
  snapshot: DocumentSnapshot<StoredCard>;
  /** Undefined for a deleted member. */
  content: CardContent | undefined;
  repair?: { suspectPageIds: string[] };
}

/**
 * Derives a member's card and index entries from the source collections. Call it after every
 * change to their user document, fresh photos, earned badges, entitlement or boosts.
 */
export async function syncMemberIndex(
  context: ServerContext,
  userId: string,
  repair?: CardUpdate['repair'],
): Promise<void> {
  const { snapshot, content } = await commitOptimistically(context, async (batch) => {
    const update = {
      // Read before the sources, so that a call that saw older sources fails its precondition.
      snapshot: await context.collections.cards.doc(userId).get(),
      content: await readCardContent(context, userId),
      repair,
    };
    await writeCard(context, batch, update);
    return update;
  });
  const hasReturned = content && isDiscoverable(content, context.ports.clock.getTime());
  if (snapshot.data()?.hasEvictedLikes && hasReturned) await restoreEvictedLikes(context, userId);
}

/** Also rewrites unchanged entries, and removes the member from `suspectPageIds` if misplaced. */
export function repairMemberIndex(
  context: ServerContext,
  userId: string,
  suspectPageIds: string[] = [],
): Promise<void> {
  return syncMemberIndex(context, userId, { suspectPageIds });
}

export async function writeCard(context: ServerContext, batch: WriteBatch, update: CardUpdate) {
  const { snapshot, content, repair } = update;
  const previous = snapshot.data();

  const pageIds = await writeEntries(context, batch, update);
  const vacatedPageIds = difference(previous?.pageIds ?? [], pageIds);
  for (const pageId of vacatedPageIds) releasePageSlot(context, batch, pageId);
  for (const pageId of union(vacatedPageIds, difference(repair?.suspectPageIds ?? [], pageIds))) {
    if (content) removePageEntry(context, batch, pageId, snapshot.id);
    else await purgePageEntry(context, batch, pageId, snapshot.id);
  }

  if (content) {
    const revision = (previous?.revision ?? 0) + 1;
    writeIfUnchanged(batch, snapshot, { ...content, pageIds, revision });
  } else if (previous) {
    batch.delete(snapshot.ref, { lastUpdateTime: snapshot.updateTime });
  }
}

/** Returns the ids of the pages that list the member once `batch` commits. */
async function writeEntries(
  context: ServerContext,
  batch: WriteBatch,
  { snapshot, content, repair }: CardUpdate,
): Promise<string[]> {
  if (!content) return [];
  const previous = snapshot.data();
  const isEntryOutdated = repair !== undefined || !isEqual(previous?.candidate, content.candidate);
  const entry = encodeIndexEntry(content.candidate);

  const pageIds: string[] = [];
  for (const partition of listMemberPartitions(content)) {
    const currentPageId = previous?.pageIds.find(
      (pageId) => getPartitionIdOfPage(pageId) === getPartitionId(partition),
    );
    const pageId = currentPageId ?? (await allocatePageSlot(context, batch, partition));
    if (isEntryOutdated || currentPageId === undefined) {
      writePageEntry(context, batch, { pageId, partition }, snapshot.id, entry);
    }
    pageIds.push(pageId);
  }
  return pageIds;
}
