import { isPhotoLive } from '@daylit/domain/photos/photoLife';
import { useMemo } from 'react';
import { useAccountDocument } from './useAccount';
import { useServerTime } from './useServerTime';

/** The member's first live photo: null when they have none, undefined while loading. */
export function useMainPhoto() {
  const photos = useAccountDocument('freshPhotos');
  const now = useServerTime();
  const photo = photos && (photos.find((candidate) => isPhotoLive(candidate, now)) ?? null);
  return useMemo(() => photo && { ...photo, kind: 'freshPhoto' as const }, [photo]);
}
