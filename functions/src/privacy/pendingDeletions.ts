import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';

/** By user id: deletions that have been accepted and are not yet complete. */
export function getPendingDeletions(context: ServerContext) {
  return getCollection<{ requestedAt: number }>(context.firestore, 'pendingDeletions');
}
