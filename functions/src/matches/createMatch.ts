import {
  isActiveLike,
  sortUserIds,
  getMatchId,
  type Match,
  type Swipe,
} from '@daylit/domain/model/matching';
import type { AccountContext } from '../core/context';
import {
  commitOptimistically,
  requireUnchanged,
  updateIfUnchanged,
} from '../core/optimisticCommit';
import { readPairState, type PairState } from '../discovery/pairState';
import { sendPush } from '../notifications/sendPush';

interface MatchOutcome {
  /** The pair's active match, whether this call created it or not. */
  matchId: string | null;
  /** The requester's stored swipe, while the pair can match and the peer has not swiped. */
  unansweredSwipe?: Swipe;
}

export async function createMatchIfMutual(
  context: AccountContext,
  peerId: string,
): Promise<MatchOutcome> {
  const { outcome, announcedName } = await commitOptimistically(context, async (batch) => {
    const pair = await readPairState(context, peerId);
    if (pair.matchState === 'active') return { outcome: { matchId: pair.match.id } };
    if (pair.matchState === 'unmatched' || !canMatch(pair)) return { outcome: { matchId: null } };
    if (!isActiveLike(pair.ownSwipe.data()) || !isActiveLike(pair.reverseSwipe.data())) {
      const isAnswered = pair.reverseSwipe.data()?.rewound === false;
      const unansweredSwipe = isAnswered ? undefined : pair.ownSwipe.data();
      return { outcome: { matchId: null, unansweredSwipe } };
    }

    batch.create(pair.match.ref, buildMatch(context.userId, peerId, context.now));
    // Changing both swipes makes this batch and a simultaneous rewind exclude each other.
    updateIfUnchanged(batch, pair.ownSwipe, { matched: true });
    updateIfUnchanged(batch, pair.reverseSwipe, { matched: true });
    // A block changes the seen list, and a ban or deletion the card, before either ends matches.
    requireUnchanged(batch, pair.seenList);
    requireUnchanged(batch, pair.ownCard);
    requireUnchanged(batch, pair.targetCard);
    return { outcome: { matchId: pair.match.id }, announcedName: pair.ownCard.data()?.name };
  });

  if (outcome.matchId !== null && announcedName !== undefined) {
    await sendPush(context, {
      id: `match-${outcome.matchId}`,
      recipientId: peerId,
      kind: 'match',
      title: 'You have a new match',
      body: `You and ${announcedName} like each other. Say hello.`,
      matchId: outcome.matchId,
    });
  }
  return outcome;
}

function canMatch({ isBlocked, ownCard, targetCard }: PairState): boolean {
  return (
    !isBlocked && ownCard.data()?.status === 'active' && targetCard.data()?.status === 'active'
  );
}

export function buildMatch(firstId: string, secondId: string, now: number): Match {
  const id = getMatchId(firstId, secondId);
  const userIds = sortUserIds(firstId, secondId);
  return {
    id,
    userIds,
    firstUserId: userIds[0],
    secondUserId: userIds[1],
    channelId: id,
    state: 'active',
    listedFor: userIds,
    unseenBy: userIds,
    lastMessage: null,
    lastActivityAt: now,
    firstMessageAt: {},
    firstReplyAt: {},
    createdAt: now,
    endedAt: null,
  };
}
