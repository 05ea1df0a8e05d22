import type { CaseSummary } from '@daylit/domain/contract/moderation';
import { DECISION_ACTIONS } from '@daylit/domain/model/safety';
import { faArrowRight } from '@fortawesome/free-solid-svg-icons';
import { useNavigate } from 'react-router';
import { ACTION_DISPLAYS, getOutcomeDisplay } from '../../caseDisplay';
import { ShortcutButton } from '../../components/ShortcutButton';
import { Tag } from '../../components/Tag';
import { Time } from '../../components/Time';
import { useNextCasePath } from '../../hooks/useNextCasePath';
import type { CaseAction } from './caseActions';

const ACTIONS_BY_STATE = { open: DECISION_ACTIONS, actioned: ['reverse'], dismissed: [] } as const;

type ActionBarProps = { summary: CaseSummary; onSelect: (action: CaseAction) => void };

export function ActionBar({ summary, onSelect }: ActionBarProps) {
  const navigate = useNavigate();
  const nextCasePath = useNextCasePath(summary.id);
  const { state, decision } = summary;
  const suspensionEndsAt = state === 'actioned' ? decision?.suspensionEndsAt : null;

  return (
    <section className="action-bar cluster" aria-label="Decision">
      {decision && (
        <p className="cluster" role="status">
          <Tag {...getOutcomeDisplay(summary)} />
          {typeof suspensionEndsAt === 'number' && (
            <span className="secondary">
              until <Time time={suspensionEndsAt} />
            </span>
          )}
        </p>
      )}
      {ACTIONS_BY_STATE[state].map((type) => (
        <ShortcutButton
          key={type}
          shortcut={type}
          icon={ACTION_DISPLAYS[type].icon}
          variant={type === 'ban' ? 'danger' : 'secondary'}
          onPress={() => onSelect({ type })}
        />
      ))}
      <ShortcutButton
        shortcut="nextCase"
        icon={faArrowRight}
        variant={decision ? 'primary' : 'secondary'}
        onPress={() => void navigate(nextCasePath)}
      />
    </section>
  );
}
