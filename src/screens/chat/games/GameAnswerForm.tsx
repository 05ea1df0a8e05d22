import type { GameMessage } from '@daylit/domain/model/messages';
import { Button } from '../../../components/Button';
import { useGameAnswer } from '../../../hooks/chat/useGameAnswer';
import { SelectableOption } from './GameOption';
import { QuestionGrid } from './QuestionGrid';

type GameAnswerFormProps = { message: GameMessage };

export function GameAnswerForm({ message }: GameAnswerFormProps) {
  const { choices, isSubmitted, isComplete, selectOption, submitAnswer } = useGameAnswer(message);
  const canSubmit = isComplete && !isSubmitted;
  return (
    <>
      <QuestionGrid
        isSelectable
        questions={message.payload.questions}
        renderOption={(text, questionIndex, optionIndex) => (
          <SelectableOption
            text={text}
            isSelected={choices[questionIndex] === optionIndex}
            isLocked={isSubmitted}
            onSelect={() => selectOption(questionIndex, optionIndex)}
          />
        )}
      />
      <Button
        label={isSubmitted ? 'Sending…' : 'Lock in my answer'}
        size="small"
        variant={canSubmit ? 'primary' : 'secondary'}
        disabled={!canSubmit}
        onPress={submitAnswer}
      />
    </>
  );
}
