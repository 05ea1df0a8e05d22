import type { Pack } from '@daylit/domain/billing/products';
import { BOOST_LIMITS } from '@daylit/domain/limits/billing';
import { POWER_UPS, type PowerUp } from '@daylit/domain/model/billing';
import type { VerifiedStoreEvent } from '@daylit/domain/storeEvents';
import { sumBy } from 'es-toolkit';

interface Grant {
  powerUp: PowerUp;
  remainingCount: number;
  /** Absent for the initial credits. */
  refundablePayment?: VerifiedStoreEvent;
}

interface Subscription {
  startedAt: number;
  latestPayment: VerifiedStoreEvent;
  /** Index of the last weekly window whose free boost was used. */
  boostWindowIndex?: number;
}

/** One member's grants and spending. It never reads a stored balance or entitlement. */
export function createCreditLedger(initialCreditCount: number, timeZone: string) {
  const grants: Grant[] = POWER_UPS.map((powerUp) => ({
    powerUp,
    remainingCount: initialCreditCount,
  }));
  const spendingByDate: Record<string, { likesToday: number; superLikesToday: number }> = {};
  const dateFormat = new Intl.DateTimeFormat('en-GB', { timeZone });

  const ledger = {
    subscription: null as Subscription | null,

    isSubscribed: (now: number) => now < (ledger.subscription?.latestPayment.expiresAt ?? 0),

    getDailySpending: (time: number) =>
      (spendingByDate[dateFormat.format(time)] ??= { likesToday: 0, superLikesToday: 0 }),

    countCredits: (powerUp: PowerUp) =>
      sumBy(grants, (grant) => (grant.powerUp === powerUp ? grant.remainingCount : 0)),

    listRefundablePayments: () => grants.flatMap((grant) => grant.refundablePayment ?? []),

    grantPack({ benefit, quantity }: Pack, payment: VerifiedStoreEvent) {
      grants.push({ powerUp: benefit, remainingCount: quantity, refundablePayment: payment });
    },

    refundPack(payment: VerifiedStoreEvent) {
      grants.splice(
        grants.findIndex((grant) => grant.refundablePayment === payment),
        1,
      );
    },

    /** Credits are spent oldest first. */
    spendCredit(powerUp: PowerUp) {
      const grant = grants.find((entry) => entry.powerUp === powerUp && entry.remainingCount > 0);
      if (!grant)
        throw new Error(`The server accepted a spend of ${powerUp} at a ledger count of 0`);
      grant.remainingCount -= 1;
    },

    spendBoost(now: number) {
      const { subscription } = ledger;
      if (!subscription || !ledger.isSubscribed(now)) return ledger.spendCredit('boosts');
      const windowIndex = Math.floor(
        (now - subscription.startedAt) / BOOST_LIMITS.freeBoostIntervalMs,
      );
      if (subscription.boostWindowIndex === windowIndex) ledger.spendCredit('boosts');
      subscription.boostWindowIndex = windowIndex;
    },

    spendSuperLike(now: number, dailyAllowance: number) {
      const spending = ledger.getDailySpending(now);
      if (spending.superLikesToday < dailyAllowance) spending.superLikesToday += 1;
      else ledger.spendCredit('superLikes');
    },
  };
  return ledger;
}
