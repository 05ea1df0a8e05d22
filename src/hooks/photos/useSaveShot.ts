import { isTransientRefusal } from '@daylit/domain/contract/callableErrors';
import { describeRefusal } from '@daylit/domain/contract/refusalMessages';
import { useState } from 'react';
import { useOperation } from '../useOperation';
import { usePorts } from '../usePorts';
import type { Shot } from './useShot';

interface SaveState {
  /**
   * - `unanswered`: the save may have been committed, so a retry must repeat the same input.
   * - `rejected`: this shot can never be saved.
   */
  status: 'idle' | 'saving' | 'saved' | 'unanswered' | 'rejected';
  errorText?: string;
}

const NO_TICKET_TEXT =
  'Daylit couldn’t date that shot, so it can’t be saved. Check your connection and take a new one.';
const UNREADABLE_TEXT = 'That shot couldn’t be read from your phone. Take a new one.';

export function useSaveShot(shot: Shot) {
  const { crashReporter } = usePorts();
  const { runOperation } = useOperation('saveFreshPhoto');
  const [state, setState] = useState<SaveState>({ status: 'idle' });

  async function sendShot(replacedPhotoId: string | null): Promise<SaveState> {
    const ticket = await shot.ticket;
    if (!ticket.ok) {
      const isUnreachable = ticket.refusal.code === 'unreachable';
      const errorText = isUnreachable ? NO_TICKET_TEXT : describeRefusal(ticket.refusal);
      return { status: 'rejected', errorText };
    }
    const imageBase64 = await shot.image.readBase64();
    const outcome = await runOperation({ ...ticket.result, imageBase64, replacedPhotoId });
    if (outcome.ok) return { status: 'saved' };

    const errorText = describeRefusal(outcome.refusal);
    if (isTransientRefusal(outcome.refusal)) return { status: 'unanswered', errorText };
    return { status: outcome.refusal.code === 'freshPhotoLimit' ? 'idle' : 'rejected', errorText };
  }

  function saveShot(replacedPhotoId: string | null) {
    setState({ status: 'saving' });
    sendShot(replacedPhotoId).then(setState, (error: unknown) => {
      crashReporter.reportError(error);
      setState({ status: 'rejected', errorText: UNREADABLE_TEXT });
    });
  }

  return { ...state, saveShot };
}
