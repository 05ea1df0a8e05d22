import { isCompleteAnswer } from '@daylit/domain/chat/games';
import type { GameMessage } from '@daylit/domain/model/messages';
import { useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { outboxItemDelivered, outboxItemQueued } from '../../store/slices/outboxSlice';
import { useActionListener } from '../useActionListener';

/** The member's choices in an open game. They are locked from submission until the reveal. */
export function useGameAnswer({ id: messageId, payload }: GameMessage) {
  const dispatch = useAppDispatch();
  const [selection, setSelection] = useState<(number | null)[]>(payload.questions.map(() => null));
  const [deliveredChoices, setDeliveredChoices] = useState<number[]>();
  const queuedChoices = useAppSelector(
    (state) =>
      state.outbox.items
        .filter((item) => item.type === 'answerGame')
        .find((item) => item.input.messageId === messageId)?.input.choices,
  );
  // The acknowledgement can arrive before the snapshot that contains the answer.
  useActionListener(outboxItemDelivered, (item) => {
    if (item.type === 'answerGame' && item.input.messageId === messageId) {
      setDeliveredChoices(item.input.choices);
    }
  });

  function selectOption(questionIndex: number, optionIndex: number) {
    setSelection((choices) =>
      choices.map((choice, index) => (index === questionIndex ? optionIndex : choice)),
    );
  }

  function submitAnswer() {
    if (!isCompleteAnswer(payload, selection)) return;
    dispatch(outboxItemQueued({ type: 'answerGame', input: { messageId, choices: selection } }));
  }

  const submittedChoices = queuedChoices ?? deliveredChoices;
  return {
    choices: submittedChoices ?? selection,
    isSubmitted: submittedChoices !== undefined,
    isComplete: isCompleteAnswer(payload, selection),
    selectOption,
    submitAnswer,
  };
}
