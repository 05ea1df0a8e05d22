import { isActiveLike, type Swipe } from '@daylit/domain/model/matching';
import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { deleteQueryResults, iteratePages } from '../core/documents';
import { getOperationReceipts } from '../core/idempotency';
import { commitOptimistically } from '../core/optimisticCommit';
import { readLikerPages, removeLiker } from './likerLists';
import { deleteSeenList, getSeenListRef, removeSwipedId } from './seenLists';

const CONCURRENT_SWIPE_COUNT = 25;

/** Deletes every swipe by or on a deleted member, and their id from every list. Resumable. */
export async function deleteDiscoveryData(context: ServerContext, userId: string): Promise<void> {
  const { swipes } = context.collections;
  await deleteSwipes(context, swipes.where('fromId', '==', userId), userId);
  await deleteSwipes(context, swipes.where('toId', '==', userId), userId);
  // The receipt of another member's rewind names the member whose card came back.
  await deleteQueryResults(getOperationReceipts(context).where('result.toId', '==', userId));

  const batch = context.firestore.batch();
  deleteSeenList(context, batch, await getSeenListRef(context, userId).get());
  for (const page of await readLikerPages(context, userId)) batch.delete(page.ref);
  await batch.commit();
}

async function deleteSwipes(context: ServerContext, query: Query<Swipe>, deletedUserId: string) {
  for await (const snapshots of iteratePages(query, CONCURRENT_SWIPE_COUNT)) {
    await Promise.all(snapshots.map((snapshot) => deleteSwipe(context, snapshot, deletedUserId)));
  }
}

function deleteSwipe(
  context: ServerContext,
  snapshot: QueryDocumentSnapshot<Swipe>,
  deletedUserId: string,
): Promise<void> {
  const swipe = snapshot.data();
  return commitOptimistically(context, async (batch) => {
    batch.delete(snapshot.ref);
    if (swipe.toId === deletedUserId) {
      const seenList = await getSeenListRef(context, swipe.fromId).get();
      if (seenList.exists) await removeSwipedId(context, batch, seenList, deletedUserId);
    } else if (isActiveLike(swipe)) {
      await removeLiker(context, batch, swipe);
    }
  });
}
