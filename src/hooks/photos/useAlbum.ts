import { Image } from 'expo-image';
import { useEffect } from 'react';
import { useOwnUserId } from '../useAccountSession';
import { useOperationQuery } from '../useOperationQuery';
import type { DisplayedImage } from '../../services/imageSources';
import { useOwnUploads } from './useOwnImages';

/** The uploads of the member or of a match. `uploads` is undefined until loaded, and once locked. */
export function useAlbum(userId: string) {
  const isOwnAlbum = userId === useOwnUserId();
  const ownUploads = useOwnUploads();
  const { data, ...query } = useOperationQuery('getMemberAlbum', isOwnAlbum ? null : { userId });
  const isLocked = query.refusal?.code === 'albumLocked';
  const uploads: DisplayedImage[] | undefined = isOwnAlbum ? ownUploads : data?.uploads;

  // On Android, a bitmap returns to the memory cache when the view that showed it unmounts.
  useEffect(() => {
    if (isLocked) void Image.clearMemoryCache();
  }, [isLocked]);

  return { ...query, isLocked, uploads: isLocked ? undefined : uploads };
}
