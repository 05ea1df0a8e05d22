import type { ImageKind, ImageLinks, RemoteImage } from '@daylit/domain/contract/cards';
import { PHOTO_LIMITS } from '@daylit/domain/limits/photos';
import type { StoredImage } from '@daylit/domain/model/photos';
import type { RequestContext } from '../core/context';
import { requirePort } from '../core/requirePort';

export function getThumbnailPath(storagePath: string): string {
  return storagePath.replace(/(\.\w+)$/, '-thumbnail$1');
}

/** The caller must already have checked that the requester may see the image. */
export async function createImageLinks(
  context: RequestContext,
  storagePath: string,
): Promise<ImageLinks> {
  const mediaStore = requirePort(context, 'mediaStore');
  const [url, thumbnailUrl] = await Promise.all([
    mediaStore.getUrl(storagePath),
    mediaStore.getUrl(getThumbnailPath(storagePath)),
  ]);
  return { url, thumbnailUrl, expiresAt: context.now + PHOTO_LIMITS.linkLifetimeMs };
}

export async function createRemoteImage(
  context: RequestContext,
  kind: ImageKind,
  { id, storagePath, thumbhash, width, height }: StoredImage & { id: string },
): Promise<RemoteImage> {
  return {
    id,
    kind,
    thumbhash,
    width,
    height,
    links: await createImageLinks(context, storagePath),
  };
}
