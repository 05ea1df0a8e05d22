import type { AuditRow } from '@daylit/domain/contract/moderation';
import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons';
import { Link } from 'react-router';
import { ACTION_DISPLAYS, getModeratorLabel } from '../../caseDisplay';
import { EmptyMessage } from '../../components/EmptyMessage';
import { PagedList } from '../../components/PagedList';
import { Tag } from '../../components/Tag';
import { Time } from '../../components/Time';
import { consoleApi } from '../../store/consoleApi';

export function AuditLogPage() {
  const logQuery = consoleApi.useListAuditLogInfiniteQuery(null);
  return (
    <>
      <hgroup>
        <h1>Audit log</h1>
        <p className="secondary">Every moderator action, latest first.</p>
      </hgroup>
      <PagedList
        query={logQuery}
        renderRow={renderAuditRow}
        emptyMessage={
          <EmptyMessage
            icon={faClockRotateLeft}
            tone="neutral"
            label="Nothing logged yet"
            text="Decide a case in the queue, and it will appear here."
          />
        }
      />
    </>
  );
}

function renderAuditRow(row: AuditRow) {
  return (
    <Link to={`/cases/${row.reportId}`}>
      <span className="row-start">
        <Tag {...ACTION_DISPLAYS[row.action]} />
      </span>
      <span className="row-body">
        <strong className="truncate">{row.reportedName}</strong>
        <span className="secondary typed-text">{row.note}</span>
      </span>
      <span className="row-end caption">
        <Time time={row.createdAt} />
        {getModeratorLabel(row)}
      </span>
    </Link>
  );
}
