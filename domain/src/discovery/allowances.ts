import { DAILY_ALLOWANCES } from '../limits/discovery';
import type { Balance } from '../model/billing';

export interface DailyAllowance {
  likes: number;
  superLikes: number;
}

export function getDailyAllowance(earnedLevelSum: number): DailyAllowance {
  return {
    likes: DAILY_ALLOWANCES.likes + DAILY_ALLOWANCES.likesPerEarnedLevel * earnedLevelSum,
    superLikes:
      DAILY_ALLOWANCES.superLikes + DAILY_ALLOWANCES.superLikesPerEarnedLevel * earnedLevelSum,
  };
}

/** What is left of today's allowance, without purchased super likes. */
export function getRemainingAllowance(
  balance: Balance,
  earnedLevelSum: number,
  now: number,
): DailyAllowance {
  const allowance = getDailyAllowance(earnedLevelSum);
  if (now >= balance.likesResetAt) return allowance;
  return {
    likes: Math.max(0, allowance.likes - balance.likesToday),
    superLikes: Math.max(0, allowance.superLikes - balance.superLikesToday),
  };
}
