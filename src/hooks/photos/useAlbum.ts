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
  return { ...query, isLocked, uploads: isLocked ? undefined : uploads };
}
