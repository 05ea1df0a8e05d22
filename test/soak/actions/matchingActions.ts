import { getDailyAllowance } from '@daylit/domain/discovery/allowances';
import type { SwipeKind } from '@daylit/domain/model/matching';
import { range, sum, uniq } from 'es-toolkit';
import { sendRequest, settleRace } from '../sendRequest';
import {
  listOtherMembers,
  readEarnedLevels,
  type ActionContext,
  type ActionTable,
  type SimulatedMember,
} from '../simulation';
import { hasLivePhoto } from './photoActions';
import { blockMember } from './safetyActions';

async function sendSwipe(context: ActionContext, target: SimulatedMember, kind: SwipeKind) {
  const { member, now } = context;
  const { ledger } = member;
  const { matchId } = await sendRequest(context, 'sendSwipe', { toId: target.id, kind });

  const isCharged = kind === 'like' && !ledger.isSubscribed(now);
  member.swipes.set(target.id, { isLike: kind !== 'pass', chargedAt: isCharged ? now : null });
  if (isCharged) ledger.getDailySpending(now).likesToday += 1;
  if (kind === 'super') {
    ledger.spendSuperLike(now, getDailyAllowance(sum(await readEarnedLevels(context))).superLikes);
  }
  if (matchId !== null) {
    member.gamesByPeerId.set(target.id, new Set());
    target.gamesByPeerId.set(member.id, new Set());
  }
}

/** Half of all swipes answer a like, because uniform targets would rarely match. */
async function sendRandomSwipes(context: ActionContext, kind: SwipeKind) {
  const { drawFraction, drawInteger, drawItem } = context.random;
  const { id, swipes } = context.member;
  const unswiped = listOtherMembers(context).filter((other) => !swipes.has(other.id));
  if (unswiped.length === 0) return 'skipped';
  const likers = unswiped.filter((other) => other.swipes.get(id)?.isLike);
  const drawTarget = () => drawItem(likers.length > 0 && drawFraction() < 0.5 ? likers : unswiped);
  // Several super likes at once exceed the daily allowance, and race for the bought ones.
  const targets = uniq(range(kind === 'super' ? drawInteger(1, 4) : 1).map(drawTarget));
  return settleRace(targets.map((target) => sendSwipe(context, target, kind)));
}

async function rewindSwipe(context: ActionContext) {
  const { swipes, ledger } = context.member;
  const { toId } = await sendRequest(context, 'rewindSwipe', {});
  const swipe = swipes.get(toId);
  if (!swipe) throw new Error(`rewindSwipe returned toId ${toId}, which has no standing swipe`);
  if (swipe.chargedAt !== null) ledger.getDailySpending(swipe.chargedAt).likesToday -= 1;
  swipes.delete(toId);
}

/** `createRace` receives the contexts of two members who have not swiped on each other. */
function raceWithStranger(createRace: (own: ActionContext, peer: ActionContext) => Promise<void>) {
  return async (context: ActionContext) => {
    const { member, now } = context;
    const peer = context.reserveMember(
      (other) =>
        hasLivePhoto(other, now) && !member.swipes.has(other.id) && !other.swipes.has(member.id),
    );
    return peer ? createRace(context, { ...context, member: peer }) : 'skipped';
  };
}

const sendLike = (from: ActionContext, to: ActionContext) => sendSwipe(from, to.member, 'like');

export const matchingActions: ActionTable = {
  sendPass: {
    weight: 14,
    isEligible: hasLivePhoto,
    run: (context) => sendRandomSwipes(context, 'pass'),
  },
  sendLike: {
    weight: 36,
    isEligible: hasLivePhoto,
    run: (context) => sendRandomSwipes(context, 'like'),
  },
  sendSuperLikes: {
    weight: 6,
    isEligible: hasLivePhoto,
    run: (context) => sendRandomSwipes(context, 'super'),
  },
  rewindSwipe: {
    weight: 6,
    isEligible: (member, now) => member.ledger.isSubscribed(now) && member.swipes.size > 0,
    run: rewindSwipe,
  },
  raceMutualLikes: {
    weight: 5,
    isEligible: hasLivePhoto,
    run: raceWithStranger((own, peer) => settleRace([sendLike(own, peer), sendLike(peer, own)])),
  },
  raceLikeWithRewind: {
    weight: 3,
    isEligible: (member, now) => member.ledger.isSubscribed(now) && hasLivePhoto(member, now),
    run: raceWithStranger(async (own, peer) => {
      await sendLike(own, peer);
      await settleRace([sendLike(peer, own), rewindSwipe(own)]);
    }),
  },
  raceLikeWithBlock: {
    weight: 2,
    isEligible: hasLivePhoto,
    run: raceWithStranger(async (own, peer) => {
      await sendLike(own, peer);
      await settleRace([sendLike(peer, own), blockMember(own, peer.member)]);
    }),
  },
  unmatchMember: {
    weight: 3,
    isEligible: (member) => member.gamesByPeerId.size > 0,
    async run(context) {
      const { gamesByPeerId } = context.member;
      const userId = context.random.drawItem([...gamesByPeerId.keys()]);
      await sendRequest(context, 'unmatchMember', { userId });
      gamesByPeerId.delete(userId);
    },
  },
  getDeck: {
    weight: 4,
    async run(context) {
      await sendRequest(context, 'getDeck', {});
    },
  },
};
