import { useEffect } from 'react';
import { useAppDispatch } from '../../store/hooks';
import { reportVisit } from '../../store/reportVisit';
import { useForegroundEffect } from '../useForegroundEffect';
import { useIsOnline } from '../useIsOnline';

/** Reports a visit at start, on reconnection and on each return to the foreground. */
export function useVisitReporting(): void {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isOnline) void dispatch(reportVisit());
  }, [dispatch, isOnline]);
  useForegroundEffect(() => {
    if (isOnline) void dispatch(reportVisit());
  });
}
