import { PHOTO_LIMITS } from '@daylit/domain/limits/photos';
import type { FreshPhoto } from '@daylit/domain/model/photos';
import { getPhotoExpiry } from '@daylit/domain/photos/photoLife';
import { planReminder } from '@daylit/domain/photos/reminders';
import { forEachAsync } from 'es-toolkit';
import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { iteratePages } from '../core/documents';
import type { JobContext, JobTable } from '../core/job';
import { isWriteConflict, requireUnchanged } from '../core/optimisticCommit';
import { syncMemberIndex } from '../discovery/syncMemberIndex';
import { sendPush } from '../notifications/sendPush';
import { getImageFileEntries } from './collections';
import { purgeUnheldFiles } from './imageFiles';
import { writePhotoRemoval } from './removeImage';

const CONCURRENCY = 25;

type PhotoSnapshot = QueryDocumentSnapshot<FreshPhoto>;

/**
 * Processing a document takes it out of its query, so a run reads only what is due and needs no
 * checkpoint. A document that changed after it was read, such as a photo that its owner has just
 * recovered, fails its precondition and is left to the next run. One failure stops no other work.
 */
async function processDueDocuments<Model>(
  context: JobContext,
  queries: Query<Model>[],
  processDocument: (snapshot: QueryDocumentSnapshot<Model>) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  const collectError = (error: unknown) => {
    if (!isWriteConflict(error)) errors.push(error);
  };
  for (const query of queries) {
    for await (const page of iteratePages(query)) {
      if (!context.hasTimeLeft()) break;
      await forEachAsync(page, (snapshot) => processDocument(snapshot).catch(collectError), {
        concurrency: CONCURRENCY,
      });
    }
  }
  if (errors.length > 0) throw new AggregateError(errors, `${errors.length} documents failed`);
}

async function updateUnchangedPhoto(snapshot: PhotoSnapshot, changes: Partial<FreshPhoto>) {
  await snapshot.ref.update(changes, { lastUpdateTime: snapshot.updateTime });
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
    await updateUnchangedPhoto(snapshot, { state: 'expired', expiresAt: getPhotoExpiry(photo) });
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
    await updateUnchangedPhoto(snapshot, { remindAt: nextRemindAt });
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
    await batch.commit();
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
