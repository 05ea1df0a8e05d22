import { useEffect, useEffectEvent, useState } from 'react';
import {
  findCachedFileUri,
  getCacheKey,
  getCachePolicy,
  getLinkUrl,
  type DisplayedImage,
  type ImageSize,
} from '../../services/imageSources';
import { useIsOnline } from '../useIsOnline';
import { useImageLinkCache } from './useImageLinkCache';

const BASE_BACKOFF_MS = 250;
const MAX_BACKOFF_MS = 60_000;

/**
 * Image props that use a valid link, else the cached file, else a renewed link. A source that works
 * is kept, so newer links never reload the image. Remount the caller to change image or size.
 */
export function useImageSource(image: DisplayedImage, size: ImageSize) {
  const linkCache = useImageLinkCache();
  const isOnline = useIsOnline();
  const [{ uri, failureCount }, setAttempt] = useState(() => ({
    uri: getLinkUrl(linkCache.findValidLinks(image), size),
    failureCount: 0,
  }));

  const resolveUri = useEffectEvent(async () => {
    if (failureCount === 0) {
      // Offline, an expired link can still hit the memory cache, which has no file to look up.
      const offlineUrl = isOnline ? undefined : getLinkUrl(image.links, size);
      const cachedUri = (await findCachedFileUri(image, size)) ?? offlineUrl;
      if (cachedUri) return cachedUri;
    }
    return isOnline ? getLinkUrl(await linkCache.renewLinks(image), size) : undefined;
  });

  useEffect(() => {
    if (uri) return;
    let isCurrent = true;
    const backoffMs = Math.min(MAX_BACKOFF_MS, BASE_BACKOFF_MS * (2 ** failureCount - 1));
    const timer = setTimeout(() => {
      resolveUri().then(
        (resolvedUri) => isCurrent && setAttempt({ uri: resolvedUri, failureCount }),
        () => isCurrent && setAttempt({ uri: undefined, failureCount: failureCount + 1 }),
      );
    }, backoffMs);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [uri, failureCount, isOnline]);

  return {
    source: uri ? { uri, cacheKey: getCacheKey(image, size) } : null,
    cachePolicy: getCachePolicy(image),
    onError: () => setAttempt({ uri: undefined, failureCount: failureCount + 1 }),
  };
}
