import { isActiveLike, type Swipe } from '@daylit/domain/model/matching';
import type { ServerContext } from '../core/context';
import { deleteQueryResults, iteratePages } from '../core/documents';
import { getOperationReceipts } from '../core/idempotency';
import { commitOptimistically } from '../core/optimisticCommit';
import { readLikerPages, removeLikers } from './likerLists';
import { deleteSeenList, getSeenListRef, removeSwipedId } from './seenLists';

const CONCURRENT_SWIPE_COUNT = 25;

/** Deletes every swipe by or on a deleted member, and their id from every list. Resumable. */
export async function deleteDiscoveryData(context: ServerContext, userId: string): Promise<void> {
  await deleteSentSwipes(context, userId);
  await deleteReceivedSwipes(context, userId);
  // The receipt of another member's rewind names the member whose card came back.
  await deleteQueryResults(getOperationReceipts(context).where('result.toId', '==', userId));

  const batch = context.firestore.batch();
  deleteSeenList(context, batch, await getSeenListRef(context, userId).get());
  for (const page of await readLikerPages(context, userId)) batch.delete(page.ref);
  await batch.commit();
}

async function deleteSentSwipes(context: ServerContext, userId: string): Promise<void> {
  for await (const swipes of iteratePages(
    context.collections.swipes.where('fromId', '==', userId),
  )) {
    const likes = swipes.map((swipe) => swipe.data()).filter(isActiveLike);
    await commitOptimistically(context, async (batch) => {
      for (const swipe of swipes) batch.delete(swipe.ref);
      await Promise.all(likes.map((like) => removeLikers(context, batch, like.toId, [userId])));
    });
  }
}

/** One commit per swipe, because each needs a precondition on the seen list of an active member. */
async function deleteReceivedSwipes(context: ServerContext, userId: string): Promise<void> {
  const query = context.collections.swipes.where('toId', '==', userId);
  for await (const swipes of iteratePages(query, CONCURRENT_SWIPE_COUNT)) {
    await Promise.all(swipes.map((swipe) => deleteReceivedSwipe(context, swipe.data())));
  }
}

function deleteReceivedSwipe(context: ServerContext, swipe: Swipe): Promise<void> {
  return commitOptimistically(context, async (batch) => {
    batch.delete(context.collections.swipes.doc(swipe.id));
    const seenList = await getSeenListRef(context, swipe.fromId).get();
    if (seenList.exists) await removeSwipedId(context, batch, seenList, swipe.toId);
  });
}
