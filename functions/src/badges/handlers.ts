import type { earnedBadgeOperations } from '@daylit/domain/contract/earnedBadges';
import { countReplies } from '@daylit/domain/earnedBadges/criteria';
import type { MemberContext } from '../core/context';
import type { HandlerTable } from '../core/handlerTypes';
import { readRecentMatches, readRevocationEnds } from './badgeFacts';

async function getBadgeProgress(context: MemberContext) {
  const { userId, now } = context;
  const [matches, revocationEnds] = await Promise.all([
    readRecentMatches(context, [userId, userId], now),
    readRevocationEnds(context, [userId]),
  ]);
  return {
    replies: countReplies(userId, matches, now),
    revocationEndsAt: revocationEnds[userId] ?? 0,
  };
}

export const earnedBadgeHandlers: HandlerTable<typeof earnedBadgeOperations> = { getBadgeProgress };
