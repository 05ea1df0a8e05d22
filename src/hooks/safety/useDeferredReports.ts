import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { deferredReportResent } from '../../store/slices/noticesSlice';
import { outboxItemQueued } from '../../store/slices/outboxSlice';

/** Queues each refused report again when its delay has passed. */
export function useDeferredReports(): void {
  const dispatch = useAppDispatch();
  const deferredReports = useAppSelector((state) => state.notices.deferredReports);

  useEffect(() => {
    const timers = deferredReports.map(({ id, input, resendAt }) =>
      setTimeout(() => {
        dispatch(outboxItemQueued({ type: 'reportMember', input }));
        dispatch(deferredReportResent({ id }));
      }, resendAt - Date.now()),
    );
    return () => timers.forEach(clearTimeout);
  }, [dispatch, deferredReports]);
}
