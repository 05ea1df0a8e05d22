import type { OwnImageReference } from '@daylit/domain/contract/photos';
import type { StoredImage } from '@daylit/domain/model/photos';
import { isPhotoLive } from '@daylit/domain/photos/photoLife';
import { Refusal } from '@daylit/domain/refusal';
import { pick } from 'es-toolkit';
import type { WriteBatch } from 'firebase-admin/firestore';
import type { AccountContext, ServerContext } from '../core/context';
import { addImageHolder, releaseImage } from '../photos/imageFiles';
import { getGameSolutions } from './collections';
import { isOwnActiveMatch, isPeerActive } from './conversationAccess';

function getHolderId(messageId: string): string {
  return `game-${messageId}`;
}

/** Keeps the files of one of the requester's images for a game, even after its removal. */
export async function holdGamePhoto(
  context: AccountContext,
  batch: WriteBatch,
  reference: OwnImageReference,
  messageId: string,
): Promise<StoredImage> {
  const image = await findCurrentImage(context, reference);
  const isHeld =
    image?.userId === context.userId &&
    (await addImageHolder(context, batch, image.storagePath, getHolderId(messageId)));
  if (!isHeld) throw new Refusal('photoNotFound');
  return pick(image, ['storagePath', 'thumbhash', 'width', 'height']);
}

async function findCurrentImage(
  { collections, now }: AccountContext,
  { kind, id }: OwnImageReference,
) {
  if (kind === 'upload') return (await collections.uploads.doc(id).get()).data();
  const photo = (await collections.freshPhotos.doc(id).get()).data();
  return photo && isPhotoLive(photo, now) ? photo : undefined;
}

export function releaseGamePhoto(context: ServerContext, photo: StoredImage, messageId: string) {
  return releaseImage(context, photo.storagePath, getHolderId(messageId));
}

/** The photo of a Guess the Story message, if the requester may see it. */
export async function findGamePhoto(
  context: AccountContext,
  messageId: string,
): Promise<StoredImage | undefined> {
  const solution = (await getGameSolutions(context).doc(messageId).get()).data();
  if (!solution?.photo) return undefined;
  const match = (await context.collections.matches.doc(solution.channelId).get()).data();
  if (!isOwnActiveMatch(match, context.userId)) return undefined;
  const isVisible = solution.userId === context.userId || (await isPeerActive(context, match));
  return isVisible ? solution.photo : undefined;
}
