import { caseFilterSchema, type CaseFilter } from '@daylit/domain/contract/moderation';
import { useSearchParams } from 'react-router';

/** The filter lives in the URL, so it survives a reload and follows the moderator into a case. */
export function useCaseFilter() {
  const [searchParams, setSearchParams] = useSearchParams();
  const filter: CaseFilter = {
    state: caseFilterSchema.shape.state.catch('open').parse(searchParams.get('state')),
    reason: caseFilterSchema.shape.reason.catch(null).parse(searchParams.get('reason')),
  };

  function changeFilter(changes: Partial<CaseFilter>) {
    const { state, reason } = { ...filter, ...changes };
    setSearchParams(reason === null ? { state } : { state, reason });
  }

  return { filter, changeFilter };
}
