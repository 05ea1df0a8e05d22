import { PHOTO_LIMITS } from '@daylit/domain/limits/photos';
import type { FreshPhoto } from '@daylit/domain/model/photos';
import { getPhotoExpiry } from '@daylit/domain/photos/photoLife';
import { planReminder } from '@daylit/domain/photos/reminders';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { processDueDocuments, type JobContext, type JobTable } from '../core/job';
import {
  commitUnlessConflict,
  requireUnchanged,
  updateIfUnchanged,
} from '../core/optimisticCommit';
import { syncMemberIndex } from '../discovery/syncMemberIndex';
import { sendPush } from '../notifications/sendPush';
import { getImageFileEntries } from './collections';
import { purgeUnheldFiles } from './imageFiles';
import { writePhotoRemoval } from './removeImage';

type PhotoSnapshot = QueryDocumentSnapshot<FreshPhoto>;

/** Skips a photo that changed after it was read, such as one that its owner has just extended. */
function updateUnchangedPhoto(
  context: JobContext,
  snapshot: PhotoSnapshot,
  changes: Partial<FreshPhoto>,
) {
  const batch = context.firestore.batch();
  updateIfUnchanged(batch, snapshot, changes);
  return commitUnlessConflict(batch);
}

function expirePhotos(context: JobContext): Promise<void> {
  const livePhotos = context.collections.freshPhotos.where('state', '==', 'live');
  const queries = [
    livePhotos.where('expiresAt', '<=', context.now),
    livePhotos
      .where('extended', '==', false)
      .where('recovered', '==', false)
      .where('capturedAt', '<=', context.now - PHOTO_LIMITS.lifetimeMs),
  ];
  return processDueDocuments(context, queries, async (snapshot) => {
    const photo = snapshot.data();
    await updateUnchangedPhoto(context, snapshot, {
      state: 'expired',
      expiresAt: getPhotoExpiry(photo),
    });
    await syncMemberIndex(context, photo.userId);
  });
}

function sendPhotoReminders(context: JobContext): Promise<void> {
  const query = context.collections.freshPhotos
    .where('state', '==', 'live')
    .where('remindAt', '<=', context.now);
  return processDueDocuments(context, [query], async (snapshot) => {
    const { message, nextRemindAt } = planReminder(snapshot.data(), context.now);
    if (message) await sendPush(context, message);
    await updateUnchangedPhoto(context, snapshot, { remindAt: nextRemindAt });
  });
}

function purgeExpiredPhotos(context: JobContext): Promise<void> {
  const expiredPhotos = context.collections.freshPhotos.where('state', '==', 'expired');
  const queries = [
    expiredPhotos.where('expiresAt', '<', context.now - PHOTO_LIMITS.recoveryWindowMs),
    expiredPhotos.where('recovered', '==', true),
  ];
  return processDueDocuments(context, queries, async (snapshot) => {
    const batch = context.firestore.batch();
    requireUnchanged(batch, snapshot);
    await writePhotoRemoval(context, batch, snapshot.data());
    await commitUnlessConflict(batch);
    await purgeUnheldFiles(context, snapshot.data().storagePath);
  });
}

function purgeOrphanedFiles(context: JobContext): Promise<void> {
  const query = getImageFileEntries(context).where('purgeAt', '<=', context.now);
  return processDueDocuments(context, [query], (snapshot) =>
    purgeUnheldFiles(context, snapshot.data().storagePath),
  );
}

export const photoJobs = {
  expirePhotos: { schedule: '0 2 * * *', run: expirePhotos },
  // Hourly, so a reminder arrives at the time of day at which the member took the photo.
  sendPhotoReminders: { schedule: '0 * * * *', run: sendPhotoReminders },
  purgeExpiredPhotos: { schedule: '20 2 * * *', run: purgeExpiredPhotos },
  purgeOrphanedFiles: { schedule: '40 2 * * *', run: purgeOrphanedFiles },
} satisfies JobTable;
