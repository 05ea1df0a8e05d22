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
import { readDocuments } from '../core/documents';
import { commitOptimistically, writeIfUnchanged } from '../core/optimisticCommit';
import {
  allocatePageSlot,
  purgePageEntry,
  releasePageSlot,
  removePageEntry,
  writePageEntry,
} from './indexPages';
import { restoreEvictedLikes } from './likeEviction';
import { readCardContents } from './readCardContents';

interface Repair {
  suspectPageIds: string[];
}

interface CardUpdate {
  snapshot: DocumentSnapshot<StoredCard>;
  /** Undefined for a deleted member. */
  content: CardContent | undefined;
  repair: Repair | null;
}

/**
 * Derives a member's card and index entries from the source collections. Call it after every
 * change to their user document, fresh photos, earned badges, entitlement or boosts.
 */
export function syncMemberIndex(context: ServerContext, userId: string): Promise<void> {
  return syncMemberIndexes(context, [userId]);
}

/** Also rewrites unchanged entries, and removes the member from `suspectPageIds` if misplaced. */
export function repairMemberIndex(
  context: ServerContext,
  userId: string,
  suspectPageIds: string[] = [],
): Promise<void> {
  return syncMemberIndexes(context, [userId], { suspectPageIds });
}

/** Synchronizes from 1 to `MAX_IN_FILTER_VALUES` members in one commit. */
export async function syncMemberIndexes(
  context: ServerContext,
  userIds: readonly string[],
  repair: Repair | null = null,
): Promise<void> {
  const cardRefs = userIds.map((userId) => context.collections.cards.doc(userId));
  const returningCards = await commitOptimistically(context, async (batch) => {
    // Read before the sources, so that a call that saw older sources fails its precondition.
    const snapshots = await readDocuments(context, cardRefs);
    const contents = await readCardContents(context, userIds);
    for (const snapshot of snapshots) {
      await writeCard(context, batch, { snapshot, content: contents.get(snapshot.id), repair });
    }
    return snapshots.filter((snapshot) => {
      const content = snapshot.data()?.hasEvictedLikes && contents.get(snapshot.id);
      return content && isDiscoverable(content, context.ports.clock.getTime());
    });
  });
  for (const card of returningCards) await restoreEvictedLikes(context, card.id);
}

async function writeCard(context: ServerContext, batch: WriteBatch, update: CardUpdate) {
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
  const isEntryOutdated = repair !== null || !isEqual(previous?.candidate, content.candidate);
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
