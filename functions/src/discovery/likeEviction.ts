import type { StoredCard } from '@daylit/domain/discovery/storedCard';
import { isDiscoverable } from '@daylit/domain/discovery/visibility';
import { getDirectedPairId, isActiveLike, type Swipe } from '@daylit/domain/model/matching';
import type { DocumentReference, DocumentSnapshot } from 'firebase-admin/firestore';
import type { AccountContext, ServerContext } from '../core/context';
import { iteratePages, readDocuments } from '../core/documents';
import {
  commitOptimistically,
  commitUnlessConflict,
  updateIfUnchanged,
} from '../core/optimisticCommit';
import { addLiker, removeLikers } from './likerLists';

// Members who left would otherwise stay in liker lists and cost a card read on every request. Their
// likes are evicted from a list when it is read, and restored if they return.

const CONCURRENT_LIKE_COUNT = 25;

/** The cards of the requester's discoverable likers, by id. The other likers are evicted. */
export async function readLikerCards(
  context: AccountContext,
  likerIds: readonly string[],
): Promise<Map<string, StoredCard>> {
  const snapshots = await readDocuments(
    context,
    likerIds.map((likerId) => context.collections.cards.doc(likerId)),
  );
  const cardsById = new Map<string, StoredCard>();
  const hiddenCards: DocumentSnapshot<StoredCard>[] = [];
  for (const snapshot of snapshots) {
    const card = snapshot.data();
    if (card && isDiscoverable(card, context.now)) cardsById.set(snapshot.id, card);
    else if (card) hiddenCards.push(snapshot);
  }
  if (hiddenCards.length > 0) await evictLikes(context, hiddenCards);
  return cardsById;
}

async function evictLikes(context: AccountContext, likerCards: DocumentSnapshot<StoredCard>[]) {
  const { collections, userId } = context;
  const batch = context.firestore.batch();
  for (const card of likerCards) {
    updateIfUnchanged(batch, card, { hasEvictedLikes: true });
    batch.update(collections.swipes.doc(getDirectedPairId(card.id, userId)), { evicted: true });
  }
  await removeLikers(
    context,
    batch,
    userId,
    likerCards.map((card) => card.id),
  );
  await commitUnlessConflict(batch);
}

export async function restoreEvictedLikes(context: ServerContext, likerId: string): Promise<void> {
  const { cards, swipes } = context.collections;
  const card = await cards.doc(likerId).get();
  const query = swipes.where('fromId', '==', likerId).where('evicted', '==', true);
  for await (const likes of iteratePages(query, CONCURRENT_LIKE_COUNT)) {
    await Promise.all(likes.map((like) => restoreLike(context, like.ref)));
  }
  const batch = context.firestore.batch();
  if (card.exists) updateIfUnchanged(batch, card, { hasEvictedLikes: false });
  await commitUnlessConflict(batch);
}

function restoreLike(context: ServerContext, likeRef: DocumentReference<Swipe>): Promise<void> {
  return commitOptimistically(context, async (batch) => {
    const snapshot = await likeRef.get();
    const like = snapshot.data();
    if (!like?.evicted) return;
    updateIfUnchanged(batch, snapshot, { evicted: false });
    if (isActiveLike(like)) await addLiker(context, batch, like);
  });
}
