import { useOwnPhotos, type OwnPhoto } from './photos/useOwnImages';

/** The member's first live photo: null when they have none, undefined while loading. */
export function useMainPhoto(): OwnPhoto | null | undefined {
  const { livePhotos, isLoading } = useOwnPhotos();
  return isLoading ? undefined : (livePhotos[0] ?? null);
}
