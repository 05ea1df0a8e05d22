import type { ServerContext } from '../core/context';
import { deleteQueryResults, iteratePages } from '../core/documents';
import { getGameSolutions, getMessageCounters, getMessages, getReadMarkers } from './collections';

/**
 * Call after the member's matches have ended. Messages stay until their match is purged, and
 * `deleteMemberImages` removes the files of game photos. Resumable.
 */
export async function deleteChatData(context: ServerContext, userId: string): Promise<void> {
  await deleteQueryResults(getReadMarkers(context).where('userId', '==', userId));
  await deleteQueryResults(getReadMarkers(context).where('peerId', '==', userId));
  await getMessageCounters(context).doc(userId).delete();

  const ownSolutions = getGameSolutions(context).where('userId', '==', userId);
  for await (const solutions of iteratePages(ownSolutions)) {
    const batch = context.firestore.batch();
    for (const solution of solutions) {
      batch.delete(solution.ref);
      // The placeholder hash in the message is a blurred copy of the photo.
      if (solution.data().photo) {
        batch.update(getMessages(context).doc(solution.id), { 'payload.photo': null });
      }
    }
    await batch.commit();
  }
}
