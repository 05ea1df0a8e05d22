import { PHOTO_LIMITS } from '@daylit/domain/limits/photos';
import { useParams } from 'react-router';
import { QueryStatus } from '../../components/QueryStatus';
import { consoleApi } from '../../store/consoleApi';
import { CaseView } from './CaseView';

const LINK_RENEWAL_INTERVAL_MS = PHOTO_LIMITS.linkLifetimeMs / 2;

export function CasePage() {
  const { reportId = '' } = useParams();
  const caseQuery = consoleApi.useGetCaseQuery(
    { reportId },
    { pollingInterval: LINK_RENEWAL_INTERVAL_MS },
  );
  return (
    <>
      <QueryStatus query={caseQuery} />
      {caseQuery.currentData && <CaseView key={reportId} detail={caseQuery.currentData} />}
    </>
  );
}
