import type { OwnImageKind } from '@daylit/domain/contract/photos';
import type { FreshPhoto } from '@daylit/domain/model/photos';
import { findRecoveryRefusal, isPhotoLive } from '@daylit/domain/photos/photoLife';
import { useMemo } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectOwnPhotos, selectOwnUploads } from '../../store/slices/imagesSlice';
import { outboxItemQueued } from '../../store/slices/outboxSlice';
import { useServerTime } from '../useServerTime';

export type OwnPhoto = FreshPhoto & { kind: 'freshPhoto' };

/** Judged by the server's clock, so a photo shows as expired before the expiry job has run. */
export function useOwnPhotos() {
  const photos = useAppSelector(selectOwnPhotos);
  const now = useServerTime();
  return useMemo(
    () => ({
      now,
      isLoading: photos === undefined,
      livePhotos: photos?.filter((photo) => isPhotoLive(photo, now)) ?? [],
      recoverablePhotos: photos?.filter((photo) => !findRecoveryRefusal(photo, now)) ?? [],
    }),
    [photos, now],
  );
}

/** Undefined while loading. */
export function useOwnUploads() {
  return useAppSelector(selectOwnUploads);
}

/** Each edit shows at once, and reaches the server through the outbox. */
export function useImageEdits(kind: OwnImageKind) {
  const dispatch = useAppDispatch();
  return {
    reorderImages: (ids: string[]) => {
      dispatch(outboxItemQueued({ type: 'reorderImages', input: { kind, ids } }));
    },
    deleteImage: (id: string) => {
      dispatch(outboxItemQueued({ type: 'deleteOwnImage', input: { kind, id } }));
    },
  };
}
