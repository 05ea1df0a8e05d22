import type { Notice } from '@daylit/domain/model/safety';
import { isRestrictionNotice } from '@daylit/domain/safety/restrictions';
import { useEffect } from 'react';
import { watchNotices } from '../../services/watchNotices';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { noticesReceived } from '../../store/slices/noticesSlice';
import { outboxItemQueued } from '../../store/slices/outboxSlice';
import { useOwnUserId } from '../useAccountSession';
import { usePorts } from '../usePorts';

function useWatchedNotices(): Notice[] {
  const dispatch = useAppDispatch();
  const { firestore } = usePorts().firebase;
  const userId = useOwnUserId();
  useEffect(
    () => watchNotices(firestore, userId, (notices) => dispatch(noticesReceived(notices))),
    [dispatch, firestore, userId],
  );
  return useAppSelector((state) => state.notices.notices);
}

/** The suspension or ban in force; undefined while it is loading. */
export function useRestriction() {
  return useWatchedNotices().find(isRestrictionNotice);
}

/** The oldest notice that the member has yet to acknowledge. */
export function usePendingNotice() {
  const dispatch = useAppDispatch();
  const acknowledgedIds = useAppSelector((state) => state.notices.acknowledgedIds);
  const pendingNotice = useWatchedNotices()
    .filter((notice) => !isRestrictionNotice(notice))
    .find(({ id }) => !acknowledgedIds.includes(id));

  function acknowledgeNotice() {
    if (!pendingNotice) return;
    const input = { noticeId: pendingNotice.id };
    dispatch(outboxItemQueued({ type: 'acknowledgeNotice', input }));
  }

  return { pendingNotice, acknowledgeNotice };
}
