import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';

interface CaptureTicket {
  userId: string;
  issuedAt: number;
  deleteAt: Date;
}

/** Exists from before an image's files are stored until after they are removed. */
interface ImageFileEntry {
  userId: string;
  storagePath: string;
  /** What still needs the files: the photo's own record, a game or a report. */
  holderIds: string[];
  /** When the files may be removed; null while they have a holder. */
  purgeAt: number | null;
}

export function getCaptureTickets({ firestore }: ServerContext) {
  return getCollection<CaptureTicket>(firestore, 'captureTickets');
}

export function getImageFileEntries({ firestore }: ServerContext) {
  return getCollection<ImageFileEntry>(firestore, 'imageFiles');
}

/** By user id. Each commit that depends on a member's image count increments `revision`. */
export function getImageRevisions({ firestore }: ServerContext) {
  return getCollection<{ revision: number }>(firestore, 'imageRevisions');
}

/** Empty documents whose ids are keyed hashes. They identify no member, and are never deleted. */
export function getFreshPhotoDigests({ firestore }: ServerContext) {
  return getCollection<Record<string, never>>(firestore, 'freshPhotoDigests');
}

export function getUploadDigests({ firestore }: ServerContext) {
  return getCollection<{ userId: string }>(firestore, 'uploadDigests');
}
