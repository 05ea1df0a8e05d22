import { useEffect, useRef } from 'react';
import { prefetchPhoto, type DisplayedImage } from '../../services/imageSources';
import { useIsOnline } from '../useIsOnline';
import { useImageLinkCache } from './useImageLinkCache';

/** Downloads each photo once, at card size, so that it shows at once and offline. */
export function usePrefetchPhotos(images: readonly DisplayedImage[]): void {
  const linkCache = useImageLinkCache();
  const isOnline = useIsOnline();
  const requestedIdsRef = useRef(new Set<string>());

  useEffect(() => {
    if (!isOnline) return;
    const requestedIds = requestedIdsRef.current;
    for (const image of images.filter(({ id }) => !requestedIds.has(id))) {
      requestedIds.add(image.id);
      prefetchPhoto(linkCache, image).catch(() => requestedIds.delete(image.id));
    }
  }, [images, isOnline, linkCache]);
}
