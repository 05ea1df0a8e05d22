import { compact, uniq } from 'es-toolkit';
import { getIndexCell } from '../geo/indexCells';
import type { Gender } from '../model/user';
import { getEntryUserId } from './indexEntry';
import type { CardContent } from './storedCard';

export const INDEX_PAGE_CAPACITY = 2000;
export const REMOVED_ENTRY = '';
const ENTRY_SEPARATOR = '\n';

/** The members of one gender in one index cell. A partition has as many pages as it needs. */
export interface Partition {
  cell: string;
  gender: Gender;
}

/**
 * `indexPages/{partitionId_pageNumber}`; server only. One long string reads several times faster
 * than a map, but only a map accepts blind writes, so a page has both and is compacted at times.
 */
export interface IndexPage extends Partition {
  partitionId: string;
  compactedEntries?: string;
  /** Entries written since the last compaction, by user id. They override `compactedEntries`. */
  changes: Record<string, string>;
  /** Queryable, unlike `changes`, which is exempt from indexing. */
  hasChanges: boolean;
}

export function getPartitionId({ cell, gender }: Partition): string {
  return `${cell}_${gender}`;
}

function getPageId(partition: Partition, pageNumber: number): string {
  return `${getPartitionId(partition)}_${pageNumber}`;
}

export function getPartitionIdOfPage(pageId: string): string {
  return pageId.slice(0, pageId.lastIndexOf('_'));
}

/** A traveler is also listed at home, where they reappear the moment their subscription ends. */
export function listMemberPartitions({ status, photos, candidate }: CardContent): Partition[] {
  if (status !== 'active' || photos.length === 0) return [];
  const cells = compact([candidate.homeGeohash, candidate.travelGeohash]).map(getIndexCell);
  return uniq(cells).map((cell) => ({ cell, gender: candidate.gender }));
}

/** The first page with a free slot, so the slots of members who left are reused. */
export function findPageWithSpace(
  partition: Partition,
  memberCountByPageId: Record<string, number>,
): string {
  for (let pageNumber = 0; ; pageNumber++) {
    const pageId = getPageId(partition, pageNumber);
    if ((memberCountByPageId[pageId] ?? 0) < INDEX_PAGE_CAPACITY) return pageId;
  }
}

export function listPageEntries(page: IndexPage): string[] {
  const changedIds = new Set(Object.keys(page.changes));
  const compactedEntries = page.compactedEntries
    ? page.compactedEntries.split(ENTRY_SEPARATOR)
    : [];
  return [
    ...compactedEntries.filter((entry) => !changedIds.has(getEntryUserId(entry))),
    ...Object.values(page.changes).filter((entry) => entry !== REMOVED_ENTRY),
  ];
}

export function createCompactedPage(partition: Partition, entries: readonly string[]): IndexPage {
  return {
    cell: partition.cell,
    gender: partition.gender,
    partitionId: getPartitionId(partition),
    compactedEntries: entries.join(ENTRY_SEPARATOR),
    changes: {},
    hasChanges: false,
  };
}
