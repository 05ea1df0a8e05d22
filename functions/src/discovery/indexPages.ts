import {
  createCompactedPage,
  findPageWithSpace,
  getPartitionId,
  getPartitionIdOfPage,
  listPageEntries,
  REMOVED_ENTRY,
  type IndexPage,
  type Partition,
} from '@daylit/domain/discovery/indexPage';
import { chunk } from 'es-toolkit';
import { FieldValue, type QueryDocumentSnapshot, type WriteBatch } from 'firebase-admin/firestore';
import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { MAX_IN_FILTER_VALUES } from '../core/documents';
import { commitOptimistically, updateIfUnchanged } from '../core/optimisticCommit';

interface PartitionCounts {
  memberCountByPageId: Record<string, number>;
}

export function getIndexPages(context: ServerContext) {
  return getCollection<IndexPage>(context.firestore, 'indexPages');
}

export function getIndexPartitions(context: ServerContext) {
  return getCollection<PartitionCounts>(context.firestore, 'indexPartitions');
}

export async function readPartitionPages(
  context: ServerContext,
  partitions: readonly Partition[],
): Promise<QueryDocumentSnapshot<IndexPage>[]> {
  const results = await Promise.all(
    chunk(partitions.map(getPartitionId), MAX_IN_FILTER_VALUES).map((partitionIds) =>
      getIndexPages(context).where('partitionId', 'in', partitionIds).get(),
    ),
  );
  return results.flatMap((result) => result.docs);
}

/** Simultaneous joins can overfill a page by a few entries, which its size limit easily allows. */
export async function allocatePageSlot(
  context: ServerContext,
  batch: WriteBatch,
  partition: Partition,
): Promise<string> {
  const counts = await getIndexPartitions(context).doc(getPartitionId(partition)).get();
  const pageId = findPageWithSpace(partition, counts.data()?.memberCountByPageId ?? {});
  changeMemberCount(context, batch, pageId, 1);
  return pageId;
}

export function releasePageSlot(context: ServerContext, batch: WriteBatch, pageId: string): void {
  changeMemberCount(context, batch, pageId, -1);
}

function changeMemberCount(
  context: ServerContext,
  batch: WriteBatch,
  pageId: string,
  difference: number,
): void {
  batch.set(
    getIndexPartitions(context).doc(getPartitionIdOfPage(pageId)),
    { memberCountByPageId: { [pageId]: FieldValue.increment(difference) } },
    { merge: true },
  );
}

/** A blind merge: reading the page first would make all of its members contend. */
export function writePageEntry(
  context: ServerContext,
  batch: WriteBatch,
  { pageId, partition }: { pageId: string; partition: Partition },
  userId: string,
  entry: string,
): void {
  batch.set(
    getIndexPages(context).doc(pageId),
    {
      ...partition,
      partitionId: getPartitionId(partition),
      changes: { [userId]: entry },
      hasChanges: true,
    },
    { merge: true },
  );
}

export function removePageEntry(
  context: ServerContext,
  batch: WriteBatch,
  pageId: string,
  userId: string,
): void {
  const changes = { [userId]: REMOVED_ENTRY };
  batch.set(getIndexPages(context).doc(pageId), { changes, hasChanges: true }, { merge: true });
}

export function compactPage(context: ServerContext, pageId: string): Promise<void> {
  return commitOptimistically(context, (batch) => writeCompactedPage(context, batch, pageId, {}));
}

/** Unlike `removePageEntry`, leaves neither the old entry nor the user id in the page. */
export function purgePageEntry(
  context: ServerContext,
  batch: WriteBatch,
  pageId: string,
  userId: string,
): Promise<void> {
  return writeCompactedPage(context, batch, pageId, { [userId]: REMOVED_ENTRY });
}

async function writeCompactedPage(
  context: ServerContext,
  batch: WriteBatch,
  pageId: string,
  extraChanges: IndexPage['changes'],
): Promise<void> {
  const snapshot = await getIndexPages(context).doc(pageId).get();
  const page = snapshot.data();
  if (!page) return;
  const entries = listPageEntries({ ...page, changes: { ...page.changes, ...extraChanges } });
  const { compactedEntries, changes, hasChanges } = createCompactedPage(page, entries);
  updateIfUnchanged(batch, snapshot, { compactedEntries, changes, hasChanges });
}
