import { useCallback } from 'react';
import { useAppDispatch } from '../../store/hooks';
import { invalidateOperations } from '../../store/serverApi';

/** Reloads the count and the list wherever they are displayed. */
export function useLikedYouRefresh() {
  const dispatch = useAppDispatch();
  return useCallback(() => {
    dispatch(invalidateOperations('countLikedYou', 'listLikedYou'));
  }, [dispatch]);
}
