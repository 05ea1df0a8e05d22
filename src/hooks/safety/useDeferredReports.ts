import { describeRefusal } from '@daylit/domain/contract/refusalMessages';
import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { canResendReport, deferredReportResent } from '../../store/slices/noticesSlice';
import { outboxItemQueued, outboxItemRefused } from '../../store/slices/outboxSlice';
import { useActionListener } from '../useActionListener';
import { useToast } from '../useToast';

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

export function useSafetyRefusalToasts(): void {
  const showToast = useToast();
  useActionListener(outboxItemRefused, (item) => {
    const cause = describeRefusal(item.refusal);
    if (item.type === 'reportMember') {
      const isSaved = canResendReport(item.refusal);
      showToast(isSaved ? `${cause} We’ve saved your report and will send it for you.` : cause);
    } else if (item.type === 'blockMember') {
      showToast(`${item.input.name} could not be blocked. ${cause}`, 'error');
    } else if (item.type === 'unblockMember') {
      showToast(cause, 'error');
    }
  });
}
