import { Refusal } from '@daylit/domain/refusal';
import { getGameSolutions, getMessages } from '../chat/collections';
import { releaseGamePhoto } from '../chat/gamePhotos';
import type { AccountContext, ServerContext } from '../core/context';
import type { ParsedInput } from '../core/handlerTypes';
import { commitOnce } from '../core/idempotency';
import { updateIfUnchanged } from '../core/optimisticCommit';
import { removeImage } from '../photos/removeImage';
import { writeAnnouncement } from '../safety/notices';
import { writeAuditEntry } from './auditLog';
import { requireCase } from './caseAccess';

type RemovalInput = ParsedInput<'removeCasePhoto'>;

/** The photo leaves the profile and every game. The case keeps its copy, and stays open. */
export async function removeCasePhoto(context: AccountContext, input: RemovalInput) {
  const { reportId, imageId, note } = input;
  // The removal comes first, so that a case never shows a photo as removed while it is live.
  const { storagePath } = (await requireCaseImage(context, input)).image;
  await removeFromProfile(context, storagePath);
  await removeFromGames(context, storagePath);

  return commitOnce(context, async (batch) => {
    const { report, evidenceSnapshot, images, image } = await requireCaseImage(context, input);
    if (image.isRemoved) throw new Refusal('casePhotoUnavailable');
    updateIfUnchanged(batch, evidenceSnapshot, {
      images: images.map((other) => (other === image ? { ...image, isRemoved: true } : other)),
    });
    writeAuditEntry(context, batch, { reportId, action: 'removePhoto', note });
    writeAnnouncement(
      context,
      batch,
      { userId: report.reportedId, sourceId: imageId },
      { kind: 'photoRemoval' },
    );
    return {};
  });
}

async function requireCaseImage(context: AccountContext, { reportId, imageId }: RemovalInput) {
  const { report, evidenceSnapshot } = await requireCase(context, reportId);
  const images = evidenceSnapshot.data()?.images ?? [];
  const image = images.find(({ id }) => id === imageId);
  if (!image) throw new Refusal('casePhotoUnavailable');
  return { report, evidenceSnapshot, images, image };
}

/** By path, because a game's photo can be an expired fresh photo that its owner could recover. */
async function removeFromProfile(context: ServerContext, storagePath: string) {
  const [photos, uploads] = await Promise.all([
    context.collections.freshPhotos.where('storagePath', '==', storagePath).get(),
    context.collections.uploads.where('storagePath', '==', storagePath).get(),
  ]);
  for (const { id } of photos.docs) await removeImage(context, { kind: 'freshPhoto', id });
  for (const { id } of uploads.docs) await removeImage(context, { kind: 'upload', id });
}

async function removeFromGames(context: ServerContext, storagePath: string) {
  const solutions = await getGameSolutions(context)
    .where('photo.storagePath', '==', storagePath)
    .get();
  for (const solution of solutions.docs) {
    const { photo } = solution.data();
    if (photo) await releaseGamePhoto(context, photo, solution.id);
    await context.firestore
      .batch()
      .update(solution.ref, { photo: null })
      .update(getMessages(context).doc(solution.id), { 'payload.photo': null })
      .commit();
  }
}
