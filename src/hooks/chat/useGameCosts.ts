import { getGameCost } from '@daylit/domain/chat/games';
import type { Match } from '@daylit/domain/model/matching';
import type { GameType } from '@daylit/domain/model/messages';
import { useAccountDocument, useEarnedLevels } from '../useAccount';
import { useOwnUserId } from '../useAccountSession';
import { useOutgoingItems } from './useOutgoingItems';

/** Counts the games that are still on their way, as the server will. */
export function useGameCosts(matchId: string, startedGames: Match['startedGames']) {
  const userId = useOwnUserId();
  const earnedLevels = useEarnedLevels();
  const storedCreditCount = useAccountDocument('balance')?.games ?? 0;
  const outgoingGames = useOutgoingItems(matchId)
    .filter((item) => item.type === 'startGame')
    .filter((item) => item.delivery.status !== 'failed');

  const ownGames = [
    ...(startedGames?.[userId] ?? []),
    ...outgoingGames.map((item) => item.input.setup.game),
  ];
  const reservedCreditCount = outgoingGames.filter(
    (item) => item.delivery.status === 'sending' && item.input.canSpendCredit,
  ).length;

  return {
    getCost: (game: GameType) => getGameCost(game, ownGames, earnedLevels),
    creditCount: Math.max(0, storedCreditCount - reservedCreditCount),
  };
}
