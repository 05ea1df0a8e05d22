import { PHOTO_LIMITS } from '@daylit/domain/limits/photos';
import { getNextOrder } from '@daylit/domain/photos/imageOrder';
import { Refusal } from '@daylit/domain/refusal';
import type { MemberContext } from '../core/context';
import type { ParsedInput } from '../core/handlerTypes';
import { commitNewImage, getUploadDigestRef } from './commitNewImage';
import { readUploads } from './memberImages';

export function saveUpload(context: MemberContext, { imageBase64 }: ParsedInput<'saveUpload'>) {
  const { collections, userId, now } = context;
  const uploadRef = collections.uploads.doc();
  const file = { imageBase64, storagePath: `${uploadRef.path}.jpg` };

  return commitNewImage(context, file, async (batch, { stored, digests }) => {
    const uploads = await readUploads(context, userId);
    if (uploads.length >= PHOTO_LIMITS.maxUploads) throw new Refusal('uploadLimit');
    const order = getNextOrder(uploads);
    batch.create(uploadRef, { ...stored, id: uploadRef.id, userId, order, createdAt: now });
    for (const digest of digests) batch.set(getUploadDigestRef(context, digest), { userId });
    return { uploadId: uploadRef.id };
  });
}
