import type { photoOperations } from '@daylit/domain/contract/photos';
import { PHOTO_LIMITS } from '@daylit/domain/limits/photos';
import { Refusal } from '@daylit/domain/refusal';
import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import type { HandlerTable } from '../core/handlerTypes';
import { commitOnce } from '../core/idempotency';
import { syncMemberIndex } from '../discovery/syncMemberIndex';
import { storeImage } from './storeImage';

function getCaptureTickets(context: ServerContext) {
  return getCollection<{ userId: string; issuedAt: number }>(context.firestore, 'captureTickets');
}

export const photoHandlers: HandlerTable<typeof photoOperations> = {
  async issueCaptureTicket(context) {
    const ticket = await getCaptureTickets(context).add({
      userId: context.userId,
      issuedAt: context.now,
    });
    return { ticketId: ticket.id };
  },

  async saveFreshPhoto(context, { ticketId, imageBase64 }) {
    const { collections, userId, user, now } = context;
    const photoRef = collections.freshPhotos.doc();
    const image = await storeImage(context, imageBase64, `freshPhotos/${photoRef.id}.jpg`);
    const result = await commitOnce(context, async (batch) => {
      const snapshot = await getCaptureTickets(context).doc(ticketId).get();
      const ticket = snapshot.data();
      if (ticket?.userId !== userId) throw new Refusal('captureTicketInvalid');
      batch.delete(snapshot.ref, { exists: true });
      batch.create(photoRef, {
        ...image,
        id: photoRef.id,
        userId,
        capturedAt: ticket.issuedAt,
        expiresAt: ticket.issuedAt + PHOTO_LIMITS.lifetimeMs,
        extended: false,
        recovered: false,
        state: 'live',
        order: now,
      });
      if (user.onboardedAt === null)
        batch.update(collections.users.doc(userId), { onboardedAt: now });
      return { photoId: photoRef.id };
    });
    await syncMemberIndex(context, userId);
    return result;
  },

  async saveUpload(context, { imageBase64 }) {
    const { collections, userId, now } = context;
    const uploadRef = collections.uploads.doc();
    const image = await storeImage(context, imageBase64, `uploads/${uploadRef.id}.jpg`);
    await uploadRef.create({ ...image, id: uploadRef.id, userId, order: now, createdAt: now });
    return { uploadId: uploadRef.id };
  },
};
