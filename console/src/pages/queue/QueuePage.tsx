import { REPORT_REASONS, REPORT_STATES, type ReportState } from '@daylit/domain/model/safety';
import { REASON_TEXTS } from '@daylit/domain/safety/reportReasons';
import { MINUTE_MS } from '@daylit/domain/time';
import { faFilter, faMugHot } from '@fortawesome/free-solid-svg-icons';
import { ChoiceButtons } from '../../components/ChoiceButtons';
import { EmptyMessage } from '../../components/EmptyMessage';
import { PagedList } from '../../components/PagedList';
import { useCaseFilter } from '../../hooks/useCaseFilter';
import { consoleApi } from '../../store/consoleApi';
import { CaseRow } from './CaseRow';

const STATE_LABELS: Record<ReportState, string> = {
  open: 'Open',
  actioned: 'Upheld',
  dismissed: 'Dismissed',
};

export function QueuePage() {
  const { filter, changeFilter } = useCaseFilter();
  // Polling keeps the waiting times current, and reveals a lost connection.
  const casesQuery = consoleApi.useListCasesInfiniteQuery(filter, { pollingInterval: MINUTE_MS });
  const isOpenQueue = filter.state === 'open';

  return (
    <>
      <header className="page-header">
        <hgroup>
          <h1>Queue</h1>
          <p className="secondary">
            {isOpenQueue
              ? 'Most severe first, then longest waiting. New reports appear as they arrive.'
              : 'Latest decision first.'}
          </p>
        </hgroup>
        <ChoiceButtons
          label="State"
          layout="segments"
          options={REPORT_STATES}
          value={filter.state}
          getOptionLabel={(state) => STATE_LABELS[state]}
          onChange={(state) => changeFilter({ state })}
        />
      </header>
      <ChoiceButtons
        label="Reason"
        layout="cluster"
        options={[null, ...REPORT_REASONS]}
        value={filter.reason}
        getOptionLabel={(reason) => (reason ? REASON_TEXTS[reason].label : 'All reasons')}
        onChange={(reason) => changeFilter({ reason })}
      />
      <PagedList
        query={casesQuery}
        renderRow={(summary) => <CaseRow summary={summary} />}
        emptyMessage={
          isOpenQueue && filter.reason === null ? (
            <EmptyMessage
              icon={faMugHot}
              tone="success"
              label="All clear"
              text="No reports are waiting."
            />
          ) : (
            <EmptyMessage
              icon={faFilter}
              tone="neutral"
              label="No cases here"
              text="Try another state or reason."
            />
          )
        }
      />
    </>
  );
}
