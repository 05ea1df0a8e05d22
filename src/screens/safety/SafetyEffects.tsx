import { useDeferredReports, useSafetyRefusalToasts } from '../../hooks/safety/useDeferredReports';
import { NoticeDialog } from './NoticeDialog';
import { ReportConfirmation } from './ReportConfirmation';

export function SafetyEffects() {
  useDeferredReports();
  useSafetyRefusalToasts();
  return (
    <>
      <ReportConfirmation />
      <NoticeDialog />
    </>
  );
}
