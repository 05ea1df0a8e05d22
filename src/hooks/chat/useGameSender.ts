import type { GameSetup } from '@daylit/domain/chat/gameSchemas';
import type { GameType } from '@daylit/domain/model/messages';
import { useEffect, useState } from 'react';
import { useAppDispatch } from '../../store/hooks';
import { outboxItemQueued } from '../../store/slices/outboxSlice';
import { useOpenStore } from '../plus/useOpenStore';
import { useDiscardGuard } from '../useDiscardGuard';
import { useRootNavigation } from '../useRootNavigation';
import { useAbuseWarning } from './useAbuseWarning';
import { useChatMatch } from './useChatMatch';
import { useGameCosts } from './useGameCosts';

/** Queues a composed game and closes its composer. Without a credit, it goes by way of the Store. */
export function useGameSender(matchId: string, game: GameType, hasInput: boolean) {
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const openStore = useOpenStore();
  const sendAfterWarning = useAbuseWarning();
  const { match, hasEnded } = useChatMatch(matchId);
  const { getCost, creditCount } = useGameCosts(matchId, match?.startedGames);
  const [isQueued, setIsQueued] = useState(false);
  const cost = getCost(game);
  const canSpendCredit = cost === 'credit';

  useDiscardGuard(hasInput && !isQueued, {
    title: 'Discard this game?',
    message: 'It hasn’t been sent.',
  });
  useEffect(() => {
    if (isQueued) navigation.popTo('Chat', { matchId });
  }, [isQueued, matchId, navigation]);

  function queueGame(setup: GameSetup) {
    dispatch(outboxItemQueued({ type: 'startGame', input: { matchId, setup, canSpendCredit } }));
    setIsQueued(true);
  }

  function sendGame(setup: GameSetup) {
    sendAfterWarning(setup.game === 'thisOrThat' ? [] : setup.statements, () => {
      if (canSpendCredit && creditCount === 0) openStore('games', () => queueGame(setup));
      else queueGame(setup);
    });
  }

  return { cost, creditCount, hasEnded, isQueued, sendGame };
}
