import { shuffleStatements } from '@daylit/domain/chat/games';
import { GAME_LIMITS } from '@daylit/domain/limits/chat';
import { useRef, useState } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { TextField } from '../../../components/TextField';
import { spacing } from '../../../config/theme';
import { useGameValidation } from '../../../hooks/chat/useGameValidation';
import type { DisplayedImage } from '../../../services/imageSources';
import { GameComposerLayout } from './GameComposerLayout';
import { GamePhotoPicker } from './GamePhotoPicker';

const FORMS = {
  twoTruths: {
    introduction: 'Write two true things about yourself, and one lie.',
    solutionIndex: 2,
    fields: [
      { label: 'First truth', placeholder: 'I have run a night marathon' },
      { label: 'Second truth', placeholder: 'I keep bees' },
      { label: 'The lie', placeholder: 'I grew up on a houseboat' },
    ],
  },
  guessStory: {
    introduction: 'Pick a photo, tell its real story and make up two more.',
    solutionIndex: 0,
    fields: [
      { label: 'The true story', placeholder: 'What really happened' },
      { label: 'First made-up story', placeholder: 'Something believable' },
      { label: 'Second made-up story', placeholder: 'Something bolder' },
    ],
  },
};

type StatementGameComposerProps = {
  matchId: string;
  peerName: string;
  game: keyof typeof FORMS;
};

/** Two Truths and Guess the Story: three statements, one of which is the solution. */
export function StatementGameComposer({ matchId, peerName, game }: StatementGameComposerProps) {
  const { introduction, solutionIndex, fields } = FORMS[game];
  const [statements, setStatements] = useState(fields.map(() => ''));
  const [photo, setPhoto] = useState<DisplayedImage>();
  const inputsRef = useRef<(TextInput | null)[]>([]);
  const { firstError, findFieldError, submitValues } = useGameValidation({
    game,
    statements,
    solutionIndex,
    photo,
  });

  function changeStatement(fieldIndex: number, text: string) {
    setStatements((current) =>
      current.map((value, index) => (index === fieldIndex ? text : value)),
    );
  }

  function submitStatements() {
    const setup = submitValues();
    return setup && shuffleStatements(setup);
  }

  return (
    <GameComposerLayout
      matchId={matchId}
      game={game}
      instructions={`${introduction} We shuffle them, and ${peerName} gets one guess.`}
      hasInput={statements.some((statement) => statement.trim() !== '')}
      error={firstError && (findFieldError('photo') ?? 'Check the marked fields.')}
      onSubmit={submitStatements}
    >
      {game === 'guessStory' && <GamePhotoPicker selectedId={photo?.id} onSelect={setPhoto} />}
      <View style={styles.fields}>
        {fields.map(({ label, placeholder }, index) => {
          const isLast = index === fields.length - 1;
          return (
            <TextField
              key={label}
              ref={(input) => {
                inputsRef.current[index] = input;
              }}
              multiline
              label={label}
              placeholder={placeholder}
              value={statements[index] ?? ''}
              onChangeText={(text) => changeStatement(index, text)}
              characterLimit={GAME_LIMITS.maxStatementLength}
              error={findFieldError('statements', index)}
              enterKeyHint={isLast ? 'done' : 'next'}
              submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
              onSubmitEditing={() => inputsRef.current[index + 1]?.focus()}
              inputStyle={styles.input}
            />
          );
        })}
      </View>
    </GameComposerLayout>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
  input: { minHeight: 68 },
});
