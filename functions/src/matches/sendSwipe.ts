import { isSubscribed } from '@daylit/domain/billing/entitlement';
import { chargeSwipe } from '@daylit/domain/discovery/swipeCharge';
import type { Swipe } from '@daylit/domain/model/matching';
import { Refusal } from '@daylit/domain/refusal';
import { isEqual } from 'es-toolkit';
import type { WriteBatch } from 'firebase-admin/firestore';
import type { MemberContext } from '../core/context';
import { readDocuments, requireData } from '../core/documents';
import type { ParsedInput } from '../core/handlerTypes';
import { commitOnce } from '../core/idempotency';
import { updateIfUnchanged, writeIfUnchanged } from '../core/optimisticCommit';
import { addLiker } from '../discovery/likerLists';
import { readPairState, requireVisibleCard } from '../discovery/pairState';
import { appendSwipedId } from '../discovery/seenLists';
import { assertLivePhoto } from '../discovery/viewerState';
import { sendPush } from '../notifications/sendPush';
import { createMatchIfMutual } from './createMatch';

type SwipeInput = ParsedInput<'sendSwipe'>;

/**
 * The swipe commits before the reverse swipe is read, so of two simultaneous likes at least one
 * sees the other. A replay repeats that check, which completes an interrupted first attempt.
 */
export async function sendSwipe(context: MemberContext, input: SwipeInput) {
  if (input.toId === context.userId) throw new Refusal('memberUnavailable');
  await commitOnce(context, (batch) => writeSwipe(context, batch, input));
  if (input.kind === 'pass') return { matchId: null };

  const { matchId, unansweredSwipe } = await createMatchIfMutual(context, input.toId);
  if (unansweredSwipe?.kind === 'super') await sendSuperLikePush(context, unansweredSwipe);
  return { matchId };
}

async function writeSwipe(context: MemberContext, batch: WriteBatch, { toId, kind }: SwipeInput) {
  const { collections, userId, user, now } = context;
  const [pair, [balance, entitlement]] = await Promise.all([
    readPairState(context, toId),
    readDocuments(context, [
      collections.balances.doc(userId),
      collections.entitlements.doc(userId),
    ]),
  ]);
  const ownCard = pair.ownCard.data();
  const isSubscriber = isSubscribed(entitlement.data(), now);
  assertLivePhoto(ownCard, now);
  if (user.incognito && !isSubscriber) throw new Refusal('incognitoLapsed');
  requireVisibleCard(pair, now);

  const earlierSwipe = pair.ownSwipe.data();
  if (earlierSwipe && !earlierSwipe.rewound) {
    if (earlierSwipe.kind === kind) return {};
    throw new Refusal('alreadySwiped');
  }

  const storedBalance = requireData(balance);
  const { earnedLevelSum } = ownCard.candidate;
  const charge = chargeSwipe(storedBalance, {
    kind,
    isSubscriber,
    earnedLevelSum,
    timeZone: user.timeZone,
    now,
  });
  const swipe: Swipe = {
    id: pair.ownSwipe.id,
    fromId: userId,
    toId,
    kind,
    createdAt: now,
    rewound: false,
    matched: false,
    chargedResetAt: charge.chargedResetAt,
  };
  writeIfUnchanged(batch, pair.ownSwipe, swipe);
  if (!isEqual(charge.balance, storedBalance)) {
    updateIfUnchanged(batch, balance, {
      ...charge.balance,
      lastSwipeOperationId: context.operationId,
    });
  }
  await appendSwipedId(context, batch, pair.seenList, toId);
  if (kind !== 'pass') await addLiker(context, batch, swipe);
  return {};
}

function sendSuperLikePush(context: MemberContext, swipe: Swipe): Promise<void> {
  return sendPush(context, {
    id: `superLike-${swipe.id}`,
    recipientId: swipe.toId,
    kind: 'superLike',
    title: 'You got a super like',
    body: 'They are waiting at the top of Discover.',
  });
}
