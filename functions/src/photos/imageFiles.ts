import { HOUR_MS } from '@daylit/domain/time';
import { union, without } from 'es-toolkit';
import type { WriteBatch } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type { AccountContext, ServerContext } from '../core/context';
import { commitOptimistically, updateIfUnchanged } from '../core/optimisticCommit';
import { requirePort } from '../core/requirePort';
import { getImageFileEntries } from './collections';
import type { EncodedImage } from './encodeImage';
import { getThumbnailPath } from './imageLinks';

// MediaStore cannot list its files, so every stored image has an entry that counts its holders.
// Wherever a process dies, the purge job finds an entry without holders and removes the files.

/** The holder id of the fresh photo or upload for which the files were stored. */
export const RECORD_HOLDER_ID = 'record';
/** Far longer than a request can run, so the purge job never takes the files of a running save. */
const STAGING_LIFETIME_MS = HOUR_MS;

function getEntryRef(context: ServerContext, storagePath: string) {
  return getImageFileEntries(context).doc(storagePath.replaceAll('/', '_'));
}

/** Stores the files without a holder. `adoptStagedFiles` keeps them. */
export async function stageImageFiles(
  context: AccountContext,
  storagePath: string,
  { card, thumbnail }: EncodedImage,
): Promise<void> {
  const mediaStore = requirePort(context, 'mediaStore');
  await getEntryRef(context, storagePath).create({
    userId: context.userId,
    storagePath,
    holderIds: [],
    purgeAt: context.now + STAGING_LIFETIME_MS,
  });
  // Sequential, so that no write is still in flight when a failure is cleaned up.
  const contentType = 'image/jpeg';
  await mediaStore.put(storagePath, { bytes: card, contentType });
  await mediaStore.put(getThumbnailPath(storagePath), { bytes: thumbnail, contentType });
}

export async function adoptStagedFiles(
  context: AccountContext,
  batch: WriteBatch,
  storagePath: string,
): Promise<void> {
  const snapshot = await getEntryRef(context, storagePath).get();
  if (snapshot.data()?.purgeAt !== context.now + STAGING_LIFETIME_MS) {
    throw new Error(`The files at storagePath ${storagePath} are no longer staged`);
  }
  updateIfUnchanged(batch, snapshot, { holderIds: [RECORD_HOLDER_ID], purgeAt: null });
}

/**
 * Keeps an image's files after its photo is removed, until `releaseImage` is called with the same
 * `holderId` or the owner's account is deleted. Resolves to false when the files are already gone.
 */
export async function addImageHolder(
  context: ServerContext,
  batch: WriteBatch,
  storagePath: string,
  holderId: string,
): Promise<boolean> {
  const snapshot = await getEntryRef(context, storagePath).get();
  const holderIds = snapshot.data()?.holderIds ?? [];
  if (holderIds.length === 0) return false;
  updateIfUnchanged(batch, snapshot, { holderIds: union(holderIds, [holderId]) });
  return true;
}

/** Removes the files if `holderId` was their last holder. Safe to repeat. */
export async function releaseImage(
  context: ServerContext,
  storagePath: string,
  holderId: string,
): Promise<void> {
  await commitOptimistically(context, (batch) =>
    removeImageHolder(context, batch, storagePath, holderId),
  );
  await purgeUnheldFiles(context, storagePath);
}

export async function removeImageHolder(
  context: ServerContext,
  batch: WriteBatch,
  storagePath: string,
  holderId: string,
): Promise<void> {
  const snapshot = await getEntryRef(context, storagePath).get();
  const entry = snapshot.data();
  if (!entry) return;
  const holderIds = without(entry.holderIds, holderId);
  updateIfUnchanged(batch, snapshot, { holderIds, purgeAt: holderIds.length > 0 ? null : 0 });
}

/** Never rejects: after a failure the entry remains, and the purge job tries again. */
export async function purgeUnheldFiles(context: ServerContext, storagePath: string): Promise<void> {
  try {
    const isUnheld = await commitOptimistically(context, async (batch) => {
      const snapshot = await getEntryRef(context, storagePath).get();
      const entry = snapshot.data();
      if (entry && entry.holderIds.length > 0) return false;
      // This write fails the precondition of a timed-out save whose commit is still in flight.
      if (entry) updateIfUnchanged(batch, snapshot, { purgeAt: 0 });
      return true;
    });
    if (isUnheld) await deleteImageFiles(context, storagePath);
  } catch (error) {
    logger.error(`Could not purge the files at storagePath ${storagePath}`, error);
  }
}

/** Ignores holders. */
export async function deleteImageFiles(context: ServerContext, storagePath: string): Promise<void> {
  const mediaStore = requirePort(context, 'mediaStore');
  await Promise.all([
    mediaStore.remove(storagePath),
    mediaStore.remove(getThumbnailPath(storagePath)),
  ]);
  await getEntryRef(context, storagePath).delete();
}
