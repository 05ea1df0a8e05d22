import { chunk, range, without } from 'es-toolkit';
import { FieldValue, type DocumentSnapshot, type WriteBatch } from 'firebase-admin/firestore';
import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { readDocuments } from '../core/documents';
import { writeIfUnchanged } from '../core/optimisticCommit';

export const RECENT_SWIPE_CAPACITY = 200;
/** 580 kB of 28-character ids; a document holds 1 MiB. */
export const ARCHIVE_CAPACITY = 20_000;
const ID_SEPARATOR = ',';

/**
 * `seenLists/{userId}`: everyone who is excluded from the member's deck. Each swipe rewrites this
 * document, so it stays small: older ids move to `seenArchives`, in swipe order.
 */
export interface SeenList {
  recentSwipedIds: string[];
  archiveCount: number;
  blockedIds: string[];
  blockedByIds: string[];
  /** Incremented by every write, so this document's precondition also protects the archives. */
  revision: number;
}

/** Partial, because a block can create the document with one field. */
export type SeenListSnapshot = DocumentSnapshot<Partial<SeenList>>;

export function getSeenListRef(context: ServerContext, userId: string) {
  return getCollection<Partial<SeenList>>(context.firestore, 'seenLists').doc(userId);
}

function getArchiveRef(context: ServerContext, userId: string, archiveIndex: number) {
  const archives = getCollection<{ swipedIds: string }>(context.firestore, 'seenArchives');
  return archives.doc(`${userId}_${archiveIndex}`);
}

function parseSeenList(snapshot: SeenListSnapshot): SeenList {
  const emptyList = {
    recentSwipedIds: [],
    archiveCount: 0,
    blockedIds: [],
    blockedByIds: [],
    revision: 0,
  };
  return { ...emptyList, ...snapshot.data() };
}

function writeSeenList(batch: WriteBatch, snapshot: SeenListSnapshot, changes: Partial<SeenList>) {
  const list = parseSeenList(snapshot);
  writeIfUnchanged(batch, snapshot, { ...list, ...changes, revision: list.revision + 1 });
}

async function readArchivedIds(context: ServerContext, userId: string, archiveIndexes: number[]) {
  const refs = archiveIndexes.map((archiveIndex) => getArchiveRef(context, userId, archiveIndex));
  const archives = await readDocuments(context, refs);
  return archives.flatMap((archive) => archive.data()?.swipedIds.split(ID_SEPARATOR) ?? []);
}

/** Writes `swipedIds` to the archives from `firstIndex` on, and returns the new archive count. */
function writeArchives(
  context: ServerContext,
  batch: WriteBatch,
  { userId, firstIndex, swipedIds }: { userId: string; firstIndex: number; swipedIds: string[] },
): number {
  const archives = chunk(swipedIds, ARCHIVE_CAPACITY);
  archives.forEach((ids, offset) => {
    batch.set(getArchiveRef(context, userId, firstIndex + offset), {
      swipedIds: ids.join(ID_SEPARATOR),
    });
  });
  return firstIndex + archives.length;
}

/** Ids of members who are blocked in either direction. */
export function getBlockedIds(snapshot: SeenListSnapshot): Set<string> {
  const { blockedIds, blockedByIds } = parseSeenList(snapshot);
  return new Set([...blockedIds, ...blockedByIds]);
}

/** Oldest first. */
export async function readSwipedIds(
  context: ServerContext,
  snapshot: SeenListSnapshot,
): Promise<string[]> {
  const { archiveCount, recentSwipedIds } = parseSeenList(snapshot);
  const archivedIds = await readArchivedIds(context, snapshot.id, range(archiveCount));
  return archivedIds.concat(recentSwipedIds);
}

export async function readLatestSwipedId(
  context: ServerContext,
  snapshot: SeenListSnapshot,
): Promise<string | undefined> {
  const latestRecentId = parseSeenList(snapshot).recentSwipedIds.at(-1);
  return latestRecentId ?? (await readSwipedIds(context, snapshot)).at(-1);
}

export async function appendSwipedId(
  context: ServerContext,
  batch: WriteBatch,
  snapshot: SeenListSnapshot,
  swipedId: string,
): Promise<void> {
  const list = parseSeenList(snapshot);
  if (list.recentSwipedIds.length < RECENT_SWIPE_CAPACITY) {
    writeSeenList(batch, snapshot, { recentSwipedIds: [...list.recentSwipedIds, swipedId] });
    return;
  }
  const userId = snapshot.id;
  const firstIndex = Math.max(0, list.archiveCount - 1);
  const archivedIds = await readArchivedIds(context, userId, [firstIndex]);
  const swipedIds = archivedIds.concat(list.recentSwipedIds);
  const archiveCount = writeArchives(context, batch, { userId, firstIndex, swipedIds });
  writeSeenList(batch, snapshot, { recentSwipedIds: [swipedId], archiveCount });
}

export async function removeSwipedId(
  context: ServerContext,
  batch: WriteBatch,
  snapshot: SeenListSnapshot,
  swipedId: string,
): Promise<void> {
  const list = parseSeenList(snapshot);
  if (list.recentSwipedIds.includes(swipedId)) {
    writeSeenList(batch, snapshot, { recentSwipedIds: without(list.recentSwipedIds, swipedId) });
    return;
  }
  const swipedIds = without(await readSwipedIds(context, snapshot), swipedId);
  replaceSeenList(context, batch, snapshot, { ...list, swipedIds });
}

export function replaceSeenList(
  context: ServerContext,
  batch: WriteBatch,
  snapshot: SeenListSnapshot,
  {
    swipedIds,
    blockedIds,
    blockedByIds,
  }: Pick<SeenList, 'blockedIds' | 'blockedByIds'> & { swipedIds: string[] },
): void {
  const userId = snapshot.id;
  // Half full, so that neither the next swipe nor the next rewind touches an archive.
  const recentCount = RECENT_SWIPE_CAPACITY / 2;
  const archiveCount = writeArchives(context, batch, {
    userId,
    firstIndex: 0,
    swipedIds: swipedIds.slice(0, -recentCount),
  });
  deleteArchives(context, batch, snapshot, archiveCount);
  const recentSwipedIds = swipedIds.slice(-recentCount);
  writeSeenList(batch, snapshot, { recentSwipedIds, archiveCount, blockedIds, blockedByIds });
}

export function deleteSeenList(
  context: ServerContext,
  batch: WriteBatch,
  snapshot: SeenListSnapshot,
): void {
  deleteArchives(context, batch, snapshot, 0);
  batch.delete(snapshot.ref);
}

function deleteArchives(
  context: ServerContext,
  batch: WriteBatch,
  snapshot: SeenListSnapshot,
  firstIndex: number,
): void {
  for (const archiveIndex of range(firstIndex, parseSeenList(snapshot).archiveCount)) {
    batch.delete(getArchiveRef(context, snapshot.id, archiveIndex));
  }
}

/** Add to the batch that creates or deletes the `blocks` document. */
export function writeBlockExclusion(
  context: ServerContext,
  batch: WriteBatch,
  { blockerId, blockedId }: { blockerId: string; blockedId: string },
  change: 'add' | 'remove',
): void {
  const transform = (userId: string) =>
    change === 'add' ? FieldValue.arrayUnion(userId) : FieldValue.arrayRemove(userId);
  batch.set(
    getSeenListRef(context, blockerId),
    { blockedIds: transform(blockedId) },
    { merge: true },
  );
  batch.set(
    getSeenListRef(context, blockedId),
    { blockedByIds: transform(blockerId) },
    { merge: true },
  );
}
