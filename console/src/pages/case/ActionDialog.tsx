import { moderatorNoteSchema, type CaseSummary } from '@daylit/domain/contract/moderation';
import { SAFETY_LIMITS } from '@daylit/domain/limits/safety';
import type { ModerationAction } from '@daylit/domain/model/safety';
import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useHotkeys } from 'react-hotkeys-hook';
import { ModalDialog } from '../../components/ModalDialog';
import { describeError } from '../../describeError';
import { consoleApi } from '../../store/consoleApi';
import {
  ACTION_TEXTS,
  buildActionRequest,
  type CaseAction,
  type SanctionOptions,
} from './caseActions';
import { SanctionFields } from './SanctionFields';

const SANCTIONS: readonly ModerationAction[] = ['warn', 'suspend', 'ban'];
const DESTRUCTIVE_ACTIONS: readonly ModerationAction[] = ['ban', 'removePhoto'];

type ActionDialogProps = {
  action: CaseAction;
  summary: CaseSummary;
  note: string;
  onNoteChange: (note: string) => void;
  onClose: () => void;
};

export function ActionDialog({ action, summary, note, onNoteChange, onClose }: ActionDialogProps) {
  const [applyCaseAction, { isLoading }] = consoleApi.useApplyCaseActionMutation();
  // One id for every attempt, so a retry after a lost reply is not taken for a second decision.
  const [operationId] = useState(() => nanoid());
  const [errorMessage, setErrorMessage] = useState<string>();
  const [options, setOptions] = useState<SanctionOptions>({
    reason: summary.reason,
    days: SAFETY_LIMITS.suspensionDays[0],
  });
  const { label, effect } = ACTION_TEXTS[action.type];

  async function submitAction() {
    const noteError = moderatorNoteSchema.safeParse(note).error?.issues[0]?.message;
    setErrorMessage(noteError);
    if (noteError !== undefined || isLoading) return;

    const request = buildActionRequest(action, { reportId: summary.id, note }, options);
    const { error } = await applyCaseAction({ ...request, operationId });
    if (error) {
      setErrorMessage(describeError(error));
      return;
    }
    onNoteChange('');
    onClose();
  }

  useHotkeys('mod+enter', () => void submitAction(), {
    enableOnFormTags: true,
    preventDefault: true,
  });

  return (
    <ModalDialog title={`${label}: ${summary.reportedName}`} onClose={onClose}>
      <div className="stack">
        <p className="secondary">{effect}</p>
        {SANCTIONS.includes(action.type) && (
          <SanctionFields
            options={options}
            hasDuration={action.type === 'suspend'}
            onChange={setOptions}
          />
        )}
        <label className="field">
          Note for the audit log
          <textarea
            rows={4}
            placeholder="What you saw, and why. Only moderators read this."
            value={note}
            onChange={(event) => onNoteChange(event.target.value)}
          />
        </label>
        {errorMessage && (
          <p className="error" role="alert">
            {errorMessage}
          </p>
        )}
        <footer>
          <span className="caption">Ctrl or ⌘ + Enter confirms</span>
          <button className="button" onClick={onClose}>
            Cancel
          </button>
          <button
            className="button"
            data-variant={DESTRUCTIVE_ACTIONS.includes(action.type) ? 'danger' : 'primary'}
            disabled={isLoading}
            onClick={() => void submitAction()}
          >
            {label}
          </button>
        </footer>
      </div>
    </ModalDialog>
  );
}
