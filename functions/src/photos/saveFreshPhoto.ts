import { getNextOrder } from '@daylit/domain/photos/imageOrder';
import { getCaptureFields } from '@daylit/domain/photos/photoLife';
import { Refusal } from '@daylit/domain/refusal';
import { without } from 'es-toolkit';
import type { WriteBatch } from 'firebase-admin/firestore';
import type { MemberContext } from '../core/context';
import { readDocuments } from '../core/documents';
import type { ParsedInput } from '../core/handlerTypes';
import { syncMemberIndex } from '../discovery/syncMemberIndex';
import { redeemCaptureTicket } from './captureTickets';
import { getFreshPhotoDigests } from './collections';
import { commitNewImage, getUploadDigestRef, type NewImage } from './commitNewImage';
import { purgeUnheldFiles } from './imageFiles';
import { assertBelowPhotoLimit, readLivePhotos } from './memberImages';
import { writePhotoRemoval } from './removeImage';

export async function saveFreshPhoto(
  context: MemberContext,
  { ticketId, imageBase64, replacedPhotoId }: ParsedInput<'saveFreshPhoto'>,
) {
  const { collections, userId, user, now } = context;
  const photoRef = collections.freshPhotos.doc();
  const file = { imageBase64, storagePath: `${photoRef.path}.jpg` };

  const { photoId, replacedPath } = await commitNewImage(context, file, async (batch, image) => {
    const capturedAt = await redeemCaptureTicket(context, batch, ticketId);
    await claimImageBytes(context, batch, image);
    const livePhotos = await readLivePhotos(context);
    const replacedPhoto = livePhotos.find((photo) => photo.id === replacedPhotoId);
    if (replacedPhoto) await writePhotoRemoval(context, batch, replacedPhoto);
    else assertBelowPhotoLimit(livePhotos.length);

    batch.create(photoRef, {
      ...image.stored,
      ...getCaptureFields(capturedAt),
      id: photoRef.id,
      userId,
      order: replacedPhoto?.order ?? getNextOrder(livePhotos),
    });
    if (user.onboardedAt === null) {
      batch.update(collections.users.doc(userId), { onboardedAt: now });
    }
    return { photoId: photoRef.id, replacedPath: replacedPhoto?.storagePath ?? null };
  });

  await syncMemberIndex(context, userId);
  if (replacedPath) await purgeUnheldFiles(context, replacedPath);
  return { photoId };
}

/** Refuses bytes that were ever anyone's fresh photo or one of this member's uploads. */
async function claimImageBytes(
  context: MemberContext,
  batch: WriteBatch,
  { sourceDigest, digests }: NewImage,
): Promise<void> {
  const photoDigests = getFreshPhotoDigests(context);
  const earlierUses = await readDocuments(context, [
    photoDigests.doc(sourceDigest),
    getUploadDigestRef(context, sourceDigest),
  ]);
  if (earlierUses.some((snapshot) => snapshot.exists)) throw new Refusal('imageAlreadyUsed');
  batch.create(photoDigests.doc(sourceDigest), {});
  for (const digest of without(digests, sourceDigest)) batch.set(photoDigests.doc(digest), {});
}
