import type { CaseSummary } from '@daylit/domain/contract/moderation';
import { Link, useLocation } from 'react-router';
import { getOutcomeDisplay, getReasonDisplay } from '../../caseDisplay';
import { Tag } from '../../components/Tag';
import { Time } from '../../components/Time';

type CaseRowProps = { summary: CaseSummary };

export function CaseRow({ summary }: CaseRowProps) {
  const { search } = useLocation();
  const { id, reportedName, reason, statements, decision, createdAt, decidedAt } = summary;
  const latestText = statements.findLast(({ text }) => text !== '')?.text;

  return (
    <Link to={{ pathname: `/cases/${id}`, search }}>
      <span className="row-start">
        <Tag {...getReasonDisplay(reason)} />
      </span>
      <span className="row-body">
        <strong className="truncate">{reportedName}</strong>
        <span className="secondary truncate">{latestText ?? <em>No details given</em>}</span>
      </span>
      {decision && <Tag {...getOutcomeDisplay(summary)} />}
      <span className="row-end caption">
        <Time time={decidedAt ?? createdAt} relative />
        {statements.length > 1 && `Reported ${statements.length} times`}
      </span>
    </Link>
  );
}
