import type { FreshPhoto, Upload } from '@daylit/domain/model/photos';
import { isPhotoLive } from '@daylit/domain/photos/photoLife';
import { PHOTO_LIMITS } from '@daylit/domain/limits/photos';
import { Refusal } from '@daylit/domain/refusal';
import { sortBy } from 'es-toolkit';
import type { WriteBatch } from 'firebase-admin/firestore';
import { assertActive } from '../core/authorization';
import type { AccountContext, ServerContext } from '../core/context';
import { readDocuments, readQuery } from '../core/documents';
import { requireUnchanged, writeIfUnchanged } from '../core/optimisticCommit';
import { getImageRevisions } from './collections';

/**
 * Call before counting or ordering the member's images. It fails `batch` if another such commit, a
 * sanction or an account deletion comes first, which a query alone cannot detect.
 */
export async function serializeImageChange(
  context: AccountContext,
  batch: WriteBatch,
): Promise<void> {
  const [user, revision] = await readDocuments(context, [
    context.collections.users.doc(context.userId),
    getImageRevisions(context).doc(context.userId),
  ]);
  assertActive(user.data() ?? { status: 'deleted' });
  requireUnchanged(batch, user);
  writeIfUnchanged(batch, revision, { revision: (revision.data()?.revision ?? 0) + 1 });
}

export async function readLivePhotos(context: AccountContext): Promise<FreshPhoto[]> {
  const { collections, userId, now } = context;
  const photos = await readQuery(
    collections.freshPhotos.where('userId', '==', userId).where('state', '==', 'live'),
  );
  return photos.filter((photo) => isPhotoLive(photo, now));
}

export function assertBelowPhotoLimit(livePhotoCount: number): void {
  if (livePhotoCount >= PHOTO_LIMITS.maxFreshPhotos) throw new Refusal('freshPhotoLimit');
}

/** In display order. */
export async function readUploads(context: ServerContext, userId: string): Promise<Upload[]> {
  const uploads = await readQuery(context.collections.uploads.where('userId', '==', userId));
  return sortBy(uploads, ['order', 'id']);
}
