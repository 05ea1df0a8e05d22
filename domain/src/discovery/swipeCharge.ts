import { getNextMidnight } from '../localDate';
import type { Balance } from '../model/billing';
import type { SwipeKind } from '../model/matching';
import { Refusal } from '../refusal';
import { getRemainingAllowance } from './allowances';

interface ChargeInput {
  kind: SwipeKind;
  isSubscriber: boolean;
  earnedLevelSum: number;
  timeZone: string;
  now: number;
}

export function createBalance(userId: string, timeZone: string, now: number): Balance {
  return {
    userId,
    superLikes: 0,
    boosts: 0,
    extensions: 0,
    recovers: 0,
    games: 0,
    likesToday: 0,
    superLikesToday: 0,
    likesResetAt: getNextMidnight(now, timeZone),
    resetTimeZone: timeZone,
  };
}

/** The balance after a swipe, and the day its like was charged to. Throws when none is left. */
export function chargeSwipe(
  storedBalance: Balance,
  { kind, isSubscriber, earnedLevelSum, timeZone, now }: ChargeInput,
): { balance: Balance; chargedResetAt: number | null } {
  const balance = resetElapsedDay(storedBalance, timeZone, now);
  const remaining = getRemainingAllowance(balance, earnedLevelSum, now);

  if (kind === 'super') {
    return { balance: chargeSuperLike(balance, remaining.superLikes), chargedResetAt: null };
  }
  if (kind === 'pass' || isSubscriber) return { balance, chargedResetAt: null };
  if (remaining.likes === 0) throw new Refusal('noLikesLeft');
  return {
    balance: { ...balance, likesToday: balance.likesToday + 1 },
    chargedResetAt: balance.likesResetAt,
  };
}

function chargeSuperLike(balance: Balance, remainingToday: number): Balance {
  if (remainingToday > 0) return { ...balance, superLikesToday: balance.superLikesToday + 1 };
  if (balance.superLikes > 0) return { ...balance, superLikes: balance.superLikes - 1 };
  throw new Refusal('noCredit', { powerUp: 'superLikes' });
}

function resetElapsedDay(balance: Balance, timeZone: string, now: number): Balance {
  if (now < balance.likesResetAt) return balance;
  // A new time zone applies from its first midnight that is not before the old zone's next reset.
  const earliestResetAt = getNextMidnight(balance.likesResetAt, balance.resetTimeZone);
  return {
    ...balance,
    likesToday: 0,
    superLikesToday: 0,
    likesResetAt: getNextMidnight(Math.max(now, earliestResetAt - 1), timeZone),
    resetTimeZone: timeZone,
  };
}
