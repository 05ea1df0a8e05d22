import { GAME_NAMES } from '@daylit/domain/chat/games';
import type { GameSetup } from '@daylit/domain/chat/gameSchemas';
import { describeRefusal } from '@daylit/domain/contract/refusalMessages';
import type { GameType } from '@daylit/domain/model/messages';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/FieldError';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { spacing } from '../../../config/theme';
import { useGameSender } from '../../../hooks/chat/useGameSender';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { describeGameCost } from './gameText';

type GameComposerLayoutProps = {
  matchId: string;
  game: GameType;
  instructions: string;
  hasInput: boolean;
  /** Shown beside the send button. */
  error: string | undefined;
  /** Called on each attempt to send. Returns undefined when the form is invalid. */
  onSubmit: () => GameSetup | undefined;
  children: ReactNode;
};

export function GameComposerLayout({
  matchId,
  game,
  instructions,
  hasInput,
  error,
  onSubmit,
  children,
}: GameComposerLayoutProps) {
  const navigation = useRootNavigation();
  const { cost, creditCount, hasEnded, isQueued, sendGame } = useGameSender(
    matchId,
    game,
    hasInput,
  );
  const shownError = hasEnded ? describeRefusal({ code: 'conversationEnded' }) : error;
  const paidLabel = creditCount > 0 ? 'Send for 1 credit' : 'Get credits and send';

  function submitGame() {
    const setup = onSubmit();
    if (setup) sendGame(setup);
  }

  const footer = (
    <>
      {shownError ? (
        <FieldError message={shownError} />
      ) : (
        <AppText
          variant="caption"
          tone="secondary"
          align="center"
          style={isQueued && styles.hidden}
        >
          {describeGameCost(cost, creditCount)}
        </AppText>
      )}
      <Button
        label={cost === 'credit' ? paidLabel : 'Send game'}
        busy={isQueued}
        disabled={hasEnded}
        onPress={submitGame}
      />
    </>
  );

  return (
    <Screen
      scroll
      header={<ScreenHeader title={GAME_NAMES[game]} onBack={() => navigation.goBack()} />}
      footer={footer}
      contentStyle={styles.content}
    >
      <AppText tone="secondary">{instructions}</AppText>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  // While the screen closes, the cost already refers to the next round.
  hidden: { opacity: 0 },
});
