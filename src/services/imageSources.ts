import type { ImageLinks, RemoteImage } from '@daylit/domain/contract/cards';
import { Image } from 'expo-image';
import { getImageKey, type ImageLinkCache } from './imageLinkCache';

export type ImageSize = 'card' | 'thumbnail';

/** Missing or expired links are fetched, so an own photo is `{ ...photo, kind: 'freshPhoto' }`. */
export interface DisplayedImage extends Pick<RemoteImage, 'id' | 'kind' | 'thumbhash'> {
  links?: ImageLinks;
  /** Present only on the member's own records. */
  userId?: string;
}

/** Independent of the link, so a cached file outlives the link that it was downloaded from. */
export function getCacheKey(image: DisplayedImage, size: ImageSize): string {
  return `${getImageKey(image)}-${size}`;
}

/** Other members' uploads and game photos never reach the disk. */
export function getCachePolicy(image: DisplayedImage): 'memory-disk' | 'memory' {
  return image.kind === 'freshPhoto' || image.userId !== undefined ? 'memory-disk' : 'memory';
}

export function getLinkUrl(links: ImageLinks | undefined, size: ImageSize): string | undefined {
  return size === 'card' ? links?.url : links?.thumbnailUrl;
}

export async function findCachedFileUri(
  image: DisplayedImage,
  size: ImageSize,
): Promise<string | undefined> {
  const path = await Image.getCachePathAsync(getCacheKey(image, size));
  return path ? `file://${path}` : undefined;
}

/** Downloads a fresh photo to the disk cache. `Image.prefetch` would key it by its link. */
export async function prefetchPhoto(linkCache: ImageLinkCache, image: DisplayedImage) {
  if (getCachePolicy(image) === 'memory' || (await findCachedFileUri(image, 'card'))) return;
  const links = linkCache.findValidLinks(image) ?? (await linkCache.renewLinks(image));
  if (!links) return;
  const bitmap = await Image.loadAsync({ uri: links.url, cacheKey: getCacheKey(image, 'card') });
  bitmap.release();
}
