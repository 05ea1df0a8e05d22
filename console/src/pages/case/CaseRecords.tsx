import type { AuditRow, CaseSummary } from '@daylit/domain/contract/moderation';
import { Link } from 'react-router';
import {
  ACTION_DISPLAYS,
  getModeratorLabel,
  getOutcomeDisplay,
  getReasonDisplay,
  type Display,
} from '../../caseDisplay';
import { Tag } from '../../components/Tag';
import { Time } from '../../components/Time';
import { CaseCard } from './CaseCard';

type RecordHeaderProps = { tag: Display; text?: string; time: number };

function RecordHeader({ tag, text, time }: RecordHeaderProps) {
  return (
    <span className="record-header">
      <Tag {...tag} />
      <span className="secondary truncate">{text}</span>
      <span className="caption">
        <Time time={time} />
      </span>
    </span>
  );
}

export function StatementsCard({ statements }: Pick<CaseSummary, 'statements'>) {
  return (
    <CaseCard title="What the reporter said">
      <ol className="records">
        {statements.map(({ reason, text, createdAt }, index) => (
          <li key={index}>
            <RecordHeader tag={getReasonDisplay(reason)} time={createdAt} />
            <p className="typed-text">{text || <em className="secondary">No details given</em>}</p>
          </li>
        ))}
      </ol>
    </CaseCard>
  );
}

export function CaseLogCard({ rows }: { rows: AuditRow[] }) {
  return (
    <CaseCard title="Actions on this case">
      <ol className="records">
        {rows.map((row) => (
          <li key={row.id}>
            <RecordHeader
              tag={ACTION_DISPLAYS[row.action]}
              text={getModeratorLabel(row)}
              time={row.createdAt}
            />
            <p className="typed-text">{row.note}</p>
          </li>
        ))}
      </ol>
    </CaseCard>
  );
}

export function HistoryCard({ history }: { history: CaseSummary[] }) {
  return (
    <CaseCard title="Member’s history">
      {history.length === 0 ? (
        <p className="secondary">No other reports.</p>
      ) : (
        <ol>
          {history.map((summary) => (
            <li key={summary.id}>
              <Link to={`/cases/${summary.id}`} className="history-link">
                <RecordHeader
                  tag={getOutcomeDisplay(summary)}
                  text={getReasonDisplay(summary.reason).label}
                  time={summary.createdAt}
                />
              </Link>
            </li>
          ))}
        </ol>
      )}
    </CaseCard>
  );
}
