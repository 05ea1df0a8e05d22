import { PHOTO_LIMITS } from '@daylit/domain/limits/photos';
import { createImageBase64 } from '../../server/photos/photoFixtures';
import { sendRequest, settleRace } from '../sendRequest';
import type { Action, ActionContext, ActionTable, SimulatedMember } from '../simulation';

type PhotoSelector = (member: SimulatedMember, now: number) => string[];

function listPhotoIds(member: SimulatedMember, isSelected: (expiresAt: number) => boolean) {
  return [...member.photoExpiryById]
    .filter(([, expiresAt]) => isSelected(expiresAt))
    .map(([id]) => id);
}

const listLivePhotoIds: PhotoSelector = (member, now) =>
  listPhotoIds(member, (expiresAt) => now < expiresAt);

const listRecoverablePhotoIds: PhotoSelector = (member, now) =>
  listPhotoIds(
    member,
    (expiresAt) => expiresAt <= now && now <= expiresAt + PHOTO_LIMITS.recoveryWindowMs,
  );

async function savePhoto(context: ActionContext, replacedPhotoId?: string) {
  const { photoExpiryById } = context.member;
  const { ticketId } = await sendRequest(context, 'issueCaptureTicket', {});
  const input = { ticketId, imageBase64: await createImageBase64(), replacedPhotoId };
  const { photoId } = await sendRequest(context, 'saveFreshPhoto', input);
  photoExpiryById.set(photoId, context.now + PHOTO_LIMITS.lifetimeMs);
  if (replacedPhotoId) photoExpiryById.delete(replacedPhotoId);
}

/** Two devices send the operation at once, for the same photo or for different ones. */
function createProlongAction(
  operation: 'extendPhoto' | 'recoverPhoto',
  powerUp: 'extensions' | 'recovers',
  selectPhotoIds: PhotoSelector,
): Action {
  async function prolongPhoto(context: ActionContext) {
    const { member, random, now } = context;
    const photoId = random.drawItem(selectPhotoIds(member, now));
    const { expiresAt } = await sendRequest(context, operation, { photoId });
    member.ledger.spendCredit(powerUp);
    member.photoExpiryById.set(photoId, expiresAt);
  }
  return {
    weight: 4,
    isEligible: (member, now) => selectPhotoIds(member, now).length > 0,
    run: (context) => settleRace([prolongPhoto(context), prolongPhoto(context)]),
  };
}

export const drawLivePhotoId = ({ member, now, random }: ActionContext) =>
  random.drawItem(listLivePhotoIds(member, now));
export const hasLivePhoto = (member: SimulatedMember, now: number) =>
  listLivePhotoIds(member, now).length > 0;
const hasSeveralPhotos = (member: SimulatedMember, now: number) =>
  listLivePhotoIds(member, now).length > 1;

export const photoActions: ActionTable = {
  savePhoto: {
    weight: 10,
    isEligible: (member, now) => !hasSeveralPhotos(member, now),
    run: (context) => savePhoto(context),
  },
  replacePhoto: {
    weight: 2,
    isEligible: hasSeveralPhotos,
    run: (context) => savePhoto(context, drawLivePhotoId(context)),
  },
  reorderPhotos: {
    weight: 2,
    isEligible: hasSeveralPhotos,
    async run(context) {
      await sendRequest(context, 'reorderImages', {
        kind: 'freshPhoto',
        ids: [drawLivePhotoId(context)],
      });
    },
  },
  deletePhoto: {
    weight: 2,
    isEligible: (member) => member.photoExpiryById.size > 0,
    async run(context) {
      const id = context.random.drawItem([...context.member.photoExpiryById.keys()]);
      await sendRequest(context, 'deleteOwnImage', { kind: 'freshPhoto', id });
      context.member.photoExpiryById.delete(id);
    },
  },
  extendPhoto: createProlongAction('extendPhoto', 'extensions', listLivePhotoIds),
  recoverPhoto: createProlongAction('recoverPhoto', 'recovers', listRecoverablePhotoIds),
  saveUpload: {
    weight: 7,
    async run(context) {
      const { uploadId } = await sendRequest(context, 'saveUpload', {
        imageBase64: await createImageBase64(),
      });
      context.member.uploadIds.add(uploadId);
    },
  },
  deleteUpload: {
    weight: 3,
    isEligible: (member) => member.uploadIds.size > 0,
    async run(context) {
      const id = context.random.drawItem([...context.member.uploadIds]);
      await sendRequest(context, 'deleteOwnImage', { kind: 'upload', id });
      context.member.uploadIds.delete(id);
    },
  },
};
