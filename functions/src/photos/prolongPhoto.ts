import { getNextOrder } from '@daylit/domain/photos/imageOrder';
import {
  findExtensionRefusal,
  findRecoveryRefusal,
  getExtensionFields,
  getRecoveryFields,
} from '@daylit/domain/photos/photoLife';
import { Refusal } from '@daylit/domain/refusal';
import { spendCredit } from '../billing/spendCredit';
import type { MemberContext } from '../core/context';
import { readDocuments } from '../core/documents';
import type { ParsedInput } from '../core/handlerTypes';
import { commitOnce } from '../core/idempotency';
import { updateIfUnchanged } from '../core/optimisticCommit';
import { syncMemberIndex } from '../discovery/syncMemberIndex';
import { assertBelowPhotoLimit, readLivePhotos, serializeImageChange } from './memberImages';

export function extendPhoto(context: MemberContext, { photoId }: ParsedInput<'extendPhoto'>) {
  return prolongPhoto(context, photoId, 'extensions');
}

export function recoverPhoto(context: MemberContext, { photoId }: ParsedInput<'recoverPhoto'>) {
  return prolongPhoto(context, photoId, 'recovers');
}

async function prolongPhoto(
  context: MemberContext,
  photoId: string,
  powerUp: 'extensions' | 'recovers',
) {
  const { collections, userId, now } = context;
  const isRecovery = powerUp === 'recovers';

  const result = await commitOnce(context, async (batch) => {
    await serializeImageChange(context, batch);
    const [[snapshot, balance], livePhotos] = await Promise.all([
      readDocuments(context, [
        collections.freshPhotos.doc(photoId),
        collections.balances.doc(userId),
      ]),
      readLivePhotos(context),
    ]);
    const photo = snapshot.data();
    if (photo?.userId !== userId) throw new Refusal('photoNotFound');
    const refusalCode = (isRecovery ? findRecoveryRefusal : findExtensionRefusal)(photo, now);
    if (refusalCode) throw new Refusal(refusalCode);
    // An extension needs this too: a save that arrived just after the expiry may have committed.
    assertBelowPhotoLimit(livePhotos.filter(({ id }) => id !== photoId).length);

    const changes = isRecovery
      ? { ...getRecoveryFields(now), order: getNextOrder(livePhotos) }
      : getExtensionFields(photo);
    spendCredit(batch, balance, powerUp);
    updateIfUnchanged(batch, snapshot, changes);
    return { expiresAt: changes.expiresAt };
  });

  await syncMemberIndex(context, userId);
  return result;
}
