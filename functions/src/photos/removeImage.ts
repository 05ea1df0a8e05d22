import type { OwnImageReference } from '@daylit/domain/contract/photos';
import type { FreshPhoto, Upload } from '@daylit/domain/model/photos';
import type { WriteBatch } from 'firebase-admin/firestore';
import type { MemberContext, ServerContext } from '../core/context';
import { commitOptimistically } from '../core/optimisticCommit';
import { syncMemberIndex } from '../discovery/syncMemberIndex';
import { purgeUnheldFiles, RECORD_HOLDER_ID, removeImageHolder } from './imageFiles';

/** Succeeds without effect for an image that is already gone or is another member's. */
export async function deleteOwnImage(context: MemberContext, reference: OwnImageReference) {
  const image = await readImageRecord(context, reference);
  if (image?.userId === context.userId) await removeImage(context, reference);
  return {};
}

/** Removes any member's image, and its files unless they are held. Safe to repeat. */
export async function removeImage(
  context: ServerContext,
  { kind, id }: OwnImageReference,
): Promise<void> {
  const writeRemoval = kind === 'freshPhoto' ? writePhotoRemoval : writeUploadRemoval;
  const image = await commitOptimistically(context, async (batch) => {
    const record = await readImageRecord(context, { kind, id });
    if (record) await writeRemoval(context, batch, record);
    return record;
  });
  if (!image) return;

  if (kind === 'freshPhoto') await syncMemberIndex(context, image.userId);
  await purgeUnheldFiles(context, image.storagePath);
}

export function writePhotoRemoval(
  context: ServerContext,
  batch: WriteBatch,
  { id, storagePath }: Pick<FreshPhoto, 'id' | 'storagePath'>,
): Promise<void> {
  // The thumbhash is a blurred copy of the picture, so it goes with the files.
  batch.update(context.collections.freshPhotos.doc(id), { state: 'removed', thumbhash: '' });
  return removeImageHolder(context, batch, storagePath, RECORD_HOLDER_ID);
}

function writeUploadRemoval(
  context: ServerContext,
  batch: WriteBatch,
  { id, storagePath }: Pick<Upload, 'id' | 'storagePath'>,
): Promise<void> {
  batch.delete(context.collections.uploads.doc(id));
  return removeImageHolder(context, batch, storagePath, RECORD_HOLDER_ID);
}

async function readImageRecord(
  { collections }: ServerContext,
  { kind, id }: OwnImageReference,
): Promise<FreshPhoto | Upload | undefined> {
  const collection = kind === 'freshPhoto' ? collections.freshPhotos : collections.uploads;
  return (await collection.doc(id).get()).data();
}
