import type { ReceivedLike } from '@daylit/domain/discovery/ranking';
import type { Swipe } from '@daylit/domain/model/matching';
import { chunk, range } from 'es-toolkit';
import { FieldValue, type DocumentSnapshot, type WriteBatch } from 'firebase-admin/firestore';
import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { readDocuments } from '../core/documents';
import { writeIfUnchanged } from '../core/optimisticCommit';

export const LIKER_PAGE_CAPACITY = 10_000;

/** `likerLists/{userId_pageIndex}`: the likes that a member has received and that still stand. */
interface LikerPage {
  /** By liker id: `s` (super like) or `l` (like), followed by the time of the like. */
  likes?: Record<string, string>;
  /** First page only: slots used across all pages, which selects the page for the next like. */
  slotCount?: number;
}

type LikerPageSnapshot = DocumentSnapshot<LikerPage>;

export function getLikerPageRef(context: ServerContext, userId: string, pageIndex: number) {
  return getCollection<LikerPage>(context.firestore, 'likerLists').doc(`${userId}_${pageIndex}`);
}

function encodeLike({ kind, createdAt }: Swipe): string {
  return `${kind === 'super' ? 's' : 'l'}${createdAt}`;
}

/** Pass `firstPage` when it was already read with other documents. */
export async function readLikerPages(
  context: ServerContext,
  userId: string,
  firstPage?: LikerPageSnapshot,
): Promise<[LikerPageSnapshot, ...LikerPageSnapshot[]]> {
  firstPage ??= await getLikerPageRef(context, userId, 0).get();
  const pageCount = Math.ceil((firstPage.data()?.slotCount ?? 0) / LIKER_PAGE_CAPACITY);
  const refs = range(1, pageCount).map((pageIndex) => getLikerPageRef(context, userId, pageIndex));
  return [firstPage, ...(await readDocuments(context, refs))];
}

export function parseReceivedLikes(pages: LikerPageSnapshot[]): Map<string, ReceivedLike> {
  const likes = new Map<string, ReceivedLike>();
  for (const page of pages) {
    for (const [likerId, like] of Object.entries(page.data()?.likes ?? {})) {
      likes.set(likerId, { isSuper: like.startsWith('s'), likedAt: Number(like.slice(1)) });
    }
  }
  return likes;
}

/** The writes are blind merges, so the likers of a popular member never contend. */
export async function addLiker(context: ServerContext, batch: WriteBatch, like: Swipe) {
  const firstPageRef = getLikerPageRef(context, like.toId, 0);
  const [firstPage] = await context.firestore.getAll(firstPageRef, { fieldMask: ['slotCount'] });
  const pageIndex = Math.floor(Number(firstPage?.get('slotCount') ?? 0) / LIKER_PAGE_CAPACITY);
  const likes = { [like.fromId]: encodeLike(like) };
  const slotCount = FieldValue.increment(1);

  if (pageIndex === 0) {
    batch.set(firstPageRef, { likes, slotCount }, { merge: true });
  } else {
    batch.set(firstPageRef, { slotCount }, { merge: true });
    batch.set(getLikerPageRef(context, like.toId, pageIndex), { likes }, { merge: true });
  }
}

export async function removeLikers(
  context: ServerContext,
  batch: WriteBatch,
  userId: string,
  likerIds: readonly string[],
) {
  for (const page of await readLikerPages(context, userId)) {
    const likes = page.data()?.likes ?? {};
    const removals = likerIds
      .filter((likerId) => likerId in likes)
      .map((likerId) => [`likes.${likerId}`, FieldValue.delete()] as const);
    if (removals.length > 0) batch.update(page.ref, Object.fromEntries(removals));
  }
}

/** Fails the batch if a like arrived after `pages` were read. */
export function replaceLikerPages(
  context: ServerContext,
  batch: WriteBatch,
  userId: string,
  [firstPage, ...laterPages]: [LikerPageSnapshot, ...LikerPageSnapshot[]],
  likes: readonly Swipe[],
): void {
  const [firstLikes = {}, ...laterLikes] = chunk(likes, LIKER_PAGE_CAPACITY).map((pageLikes) =>
    Object.fromEntries(pageLikes.map((like) => [like.fromId, encodeLike(like)])),
  );
  writeIfUnchanged(batch, firstPage, { likes: firstLikes, slotCount: likes.length });
  laterLikes.forEach((pageLikes, offset) => {
    batch.set(getLikerPageRef(context, userId, offset + 1), { likes: pageLikes });
  });
  for (const page of laterPages.slice(laterLikes.length)) batch.delete(page.ref);
}
