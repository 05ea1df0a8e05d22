import type { ServerContext } from '../core/context';
import { deleteQueryResults, iteratePages } from '../core/documents';
import {
  getCaptureTickets,
  getImageFileEntries,
  getImageRevisions,
  getUploadDigests,
} from './collections';
import { deleteImageFiles } from './imageFiles';

/**
 * Deletes every image of the member, including those that a game or a report holds. Call it after
 * the status `deleted` is stored, which stops saves that are in flight. Safe to repeat.
 */
export async function deleteMemberImages(context: ServerContext, userId: string): Promise<void> {
  const { freshPhotos, uploads } = context.collections;
  await Promise.all([
    deleteQueryResults(freshPhotos.where('userId', '==', userId)),
    deleteQueryResults(uploads.where('userId', '==', userId)),
    deleteQueryResults(getCaptureTickets(context).where('userId', '==', userId)),
    deleteQueryResults(getUploadDigests(context).where('userId', '==', userId)),
    getImageRevisions(context).doc(userId).delete(),
  ]);
  const entryQuery = getImageFileEntries(context).where('userId', '==', userId);
  for await (const entries of iteratePages(entryQuery)) {
    await Promise.all(entries.map((entry) => deleteImageFiles(context, entry.data().storagePath)));
  }
}
