import { isSubscribed } from '@daylit/domain/billing/entitlement';
import { getRemainingAllowance } from '@daylit/domain/discovery/allowances';
import { sumEarnedLevels } from '@daylit/domain/earnedBadges/levels';
import type { SwipeKind } from '@daylit/domain/model/matching';
import { selectEarnedLevels } from '../slices/accountSlice';
import type { RootState } from '../storeTypes';
import { getDeckSettings, type DeckSettings } from './deckSettings';

/** The settings that the server has confirmed, without the member's queued edits. */
export function selectDeckSettings({ account }: RootState, now: number): DeckSettings | null {
  return account.user
    ? getDeckSettings(account.user, isSubscribed(account.entitlement, now))
    : null;
}

/** The targets of queued swipes, rewinds, blocks and reports. */
export function selectQueuedMemberIds({ outbox }: RootState): string[] {
  return outbox.items.flatMap(({ input }) => {
    if ('toId' in input) return input.toId ?? [];
    return 'userId' in input ? input.userId : [];
  });
}

export function selectQueuedSwipeCount({ outbox }: RootState): number {
  return outbox.items.filter((item) => item.type === 'sendSwipe').length;
}

/**
 * How many more swipes of `kind` the member can pay for, counting the queued ones. Infinity for a
 * swipe without a cost, and null while the balance is loading.
 */
export function selectRemainingSwipeCount(
  state: RootState,
  kind: SwipeKind,
  now: number,
): number | null {
  const { balance, entitlement } = state.account;
  if (kind === 'pass' || (kind === 'like' && isSubscribed(entitlement, now))) return Infinity;
  if (!balance || entitlement === undefined) return null;

  const allowance = getRemainingAllowance(balance, sumEarnedLevels(selectEarnedLevels(state)), now);
  const storedCount = kind === 'like' ? allowance.likes : allowance.superLikes + balance.superLikes;
  const pendingCharges = state.deck.recentSwipes.filter(
    (swipe) => swipe.kind === kind && swipe.hasPendingCharge,
  );
  return Math.max(0, storedCount - pendingCharges.length);
}

/** True while a rewind waits for the server to say whose card returns. */
export function selectIsAwaitingRewind({ outbox }: RootState): boolean {
  return outbox.items.some((item) => item.type === 'rewindSwipe' && !item.input.toId);
}
