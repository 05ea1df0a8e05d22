import type { CaseDetail } from '@daylit/domain/contract/moderation';
import { faChevronLeft } from '@fortawesome/free-solid-svg-icons';
import { FontAwesomeIcon } from '@fortawesome/react-fontawesome';
import { useState } from 'react';
import { Link, useLocation } from 'react-router';
import { STATUS_DISPLAYS } from '../../caseDisplay';
import { Tag } from '../../components/Tag';
import { Time } from '../../components/Time';
import { ActionBar } from './ActionBar';
import { ActionDialog } from './ActionDialog';
import type { CaseAction } from './caseActions';
import { CaseCard } from './CaseCard';
import { CaseLogCard, HistoryCard, StatementsCard } from './CaseRecords';
import './CaseView.css';
import { ConversationCard } from './ConversationCard';
import { PhotoGrid } from './PhotoGrid';
import { ProfileSummary } from './ProfileSummary';

type CaseViewProps = { detail: CaseDetail };

export function CaseView({ detail }: CaseViewProps) {
  const { summary, memberStatus, evidence, history, auditRows } = detail;
  const { search } = useLocation();
  const [action, setAction] = useState<CaseAction | null>(null);
  // Kept here, so that closing the dialog to look at the evidence does not lose the note.
  const [note, setNote] = useState('');

  return (
    <>
      <header className="page-header">
        <Link
          to={{ pathname: '/', search }}
          className="button round"
          aria-label="Back to the queue"
        >
          <FontAwesomeIcon icon={faChevronLeft} />
        </Link>
        <hgroup>
          <h1>{summary.reportedName}</h1>
          <p className="secondary">
            Reported <Time time={summary.createdAt} relative />
          </p>
        </hgroup>
        <Tag {...STATUS_DISPLAYS[memberStatus]} />
      </header>

      <div className="case-columns">
        <div className="stack">
          <StatementsCard statements={summary.statements} />
          {evidence && (
            <ConversationCard messages={evidence.messages} name={summary.reportedName} />
          )}
        </div>
        <div className="stack">
          {evidence ? (
            <CaseCard title="Profile when reported">
              <ProfileSummary profile={evidence.profile} />
              <PhotoGrid
                images={evidence.images}
                onRemove={(imageId) => setAction({ type: 'removePhoto', imageId })}
              />
            </CaseCard>
          ) : (
            <CaseCard title="Evidence">
              <p className="secondary">This case is closed, and its evidence has been deleted.</p>
            </CaseCard>
          )}
          {auditRows.length > 0 && <CaseLogCard rows={auditRows} />}
          <HistoryCard history={history} />
        </div>
      </div>

      <ActionBar summary={summary} onSelect={setAction} />
      {action && (
        <ActionDialog
          action={action}
          summary={summary}
          note={note}
          onNoteChange={setNote}
          onClose={() => setAction(null)}
        />
      )}
    </>
  );
}
