import { CHAT_LIMITS } from '@daylit/domain/limits/chat';
import { debounce } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { memberRemoved } from '../../store/memberRemoved';
import { chatDraftChanged } from '../../store/slices/conversationsSlice';
import { outboxItemQueued } from '../../store/slices/outboxSlice';
import { useAbuseWarning } from './useAbuseWarning';
import { useActionListener } from '../useActionListener';

const SAVE_DELAY_MS = 300;

/** The composer's text. It is saved after a pause, so a keystroke does not write to storage. */
export function useMessageDraft(matchId: string) {
  const dispatch = useAppDispatch();
  const sendAfterWarning = useAbuseWarning();
  const savedText = useAppSelector((state) => state.conversations.drafts[matchId]);
  const [text, setText] = useState(savedText ?? '');
  const saveDraft = useMemo(
    () =>
      debounce((draft: string) => {
        dispatch(chatDraftChanged({ matchId, text: draft.trim() === '' ? '' : draft }));
      }, SAVE_DELAY_MS),
    [dispatch, matchId],
  );

  useActionListener(memberRemoved, saveDraft.cancel);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', saveDraft.flush);
    return () => {
      subscription.remove();
      saveDraft.flush();
    };
  }, [saveDraft]);

  const message = text.trim();
  const remainingLength = CHAT_LIMITS.maxMessageLength - message.length;
  const canSend = message !== '' && remainingLength >= 0;

  function changeText(nextText: string) {
    setText(nextText);
    saveDraft(nextText);
  }

  function queueMessage() {
    dispatch(outboxItemQueued({ type: 'writeMessage', input: { matchId, text: message } }));
    changeText('');
    saveDraft.flush();
  }

  const sendDraft = () => sendAfterWarning([message], queueMessage);
  return { text, changeText, remainingLength, canSend, sendDraft };
}
