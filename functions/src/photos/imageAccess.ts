import type { ImageReference } from '@daylit/domain/contract/photos';
import type { StoredImage } from '@daylit/domain/model/photos';
import { isPhotoLive } from '@daylit/domain/photos/photoLife';
import { Refusal } from '@daylit/domain/refusal';
import { compact, memoize } from 'es-toolkit';
import { findGamePhoto } from '../chat/gamePhotos';
import type { MemberContext } from '../core/context';
import type { ParsedInput } from '../core/handlerTypes';
import { findVisibleCard, readPairState } from '../discovery/pairState';
import { createImageLinks, createRemoteImage } from './imageLinks';
import { readUploads } from './memberImages';

interface ImageAccess {
  canSeePhotos: boolean;
  canSeeAlbum: boolean;
}

export async function getMemberAlbum(
  context: MemberContext,
  { userId }: ParsedInput<'getMemberAlbum'>,
) {
  const { canSeeAlbum } = await readImageAccess(context, userId);
  if (!canSeeAlbum) throw new Refusal('albumLocked');
  const uploads = await readUploads(context, userId);
  const images = uploads.map((upload) => createRemoteImage(context, 'upload', upload));
  return { uploads: await Promise.all(images) };
}

export async function renewImageLinks(
  context: MemberContext,
  { images }: ParsedInput<'renewImageLinks'>,
) {
  const readAccess = memoize((ownerId: string) => readImageAccess(context, ownerId));
  const renewals = images.map(async (reference) => {
    const image = await findVisibleImage(context, reference, readAccess);
    return image && { ...reference, links: await createImageLinks(context, image.storagePath) };
  });
  return { images: compact(await Promise.all(renewals)) };
}

async function readImageAccess(context: MemberContext, ownerId: string): Promise<ImageAccess> {
  if (ownerId === context.userId) return { canSeePhotos: true, canSeeAlbum: true };
  const pair = await readPairState(context, ownerId);
  const canSeePhotos = findVisibleCard(pair, context.now) !== undefined;
  return { canSeePhotos, canSeeAlbum: canSeePhotos && pair.match.data()?.state === 'active' };
}

async function findVisibleImage(
  context: MemberContext,
  { kind, id }: ImageReference,
  readAccess: (ownerId: string) => Promise<ImageAccess>,
): Promise<StoredImage | undefined> {
  const { collections, userId, now } = context;
  if (kind === 'gamePhoto') return findGamePhoto(context, id);

  if (kind === 'upload') {
    const upload = (await collections.uploads.doc(id).get()).data();
    return upload && (await readAccess(upload.userId)).canSeeAlbum ? upload : undefined;
  }

  const photo = (await collections.freshPhotos.doc(id).get()).data();
  if (!photo || photo.state === 'removed') return undefined;
  if (photo.userId !== userId && !isPhotoLive(photo, now)) return undefined;
  return (await readAccess(photo.userId)).canSeePhotos ? photo : undefined;
}
