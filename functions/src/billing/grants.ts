import {
  countUnspentCredits,
  deriveSubscriptionState,
  getPackQuantity,
  isRefunded,
  isSubscriptionContinuous,
} from '@daylit/domain/billing/ledger';
import type { Entitlement, LedgerEntry, PowerUp } from '@daylit/domain/model/billing';
import type { User } from '@daylit/domain/model/user';
import type { StoreEventType } from '@daylit/domain/storeEvents';
import { compact } from 'es-toolkit';
import type { DocumentSnapshot, WriteBatch } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { requireData } from '../core/documents';
import { requireUnchanged, updateIfUnchanged, writeIfUnchanged } from '../core/optimisticCommit';
import { readSiblingEntries } from './purchaseLedger';

interface LedgerChange {
  entryId: string;
  previous: LedgerEntry;
  next: LedgerEntry;
  /** Every grant has a precondition on this snapshot, so it cannot outlive an account deletion. */
  owner: DocumentSnapshot<User>;
  now: number;
}

export async function writeEntitlement(
  context: ServerContext,
  batch: WriteBatch,
  { entryId, next, owner, now }: LedgerChange,
  eventType: StoreEventType,
): Promise<void> {
  // Read before the ledger, so that a call that saw an older ledger fails its precondition.
  const snapshot = await context.collections.entitlements.doc(owner.id).get();
  const siblings = await readSiblingEntries(context, entryId, next);
  const stored = snapshot.data();
  const weeklyBoostTimes = compact([stored?.lastWeeklyBoostAt, next.lastWeeklyBoostAt]);
  const entitlement: Entitlement = {
    ...deriveSubscriptionState([next, ...siblings]),
    userId: owner.id,
    lastWeeklyBoostAt: weeklyBoostTimes.length > 0 ? Math.max(...weeklyBoostTimes) : null,
    revision: (stored?.revision ?? 0) + 1,
  };
  writeIfUnchanged(batch, snapshot, entitlement);

  if (isSubscriptionContinuous(stored, entitlement, eventType, now)) {
    requireUnchanged(batch, owner);
  } else {
    // A later subscription must not resume these. Incognito stays on: a lapse never exposes anyone.
    updateIfUnchanged(batch, owner, {
      prefs: { ...requireData(owner).prefs, hard: false },
      travelLocation: null,
      travelCityName: null,
    });
  }
}

export async function writePackCredits(
  context: ServerContext,
  batch: WriteBatch,
  change: LedgerChange,
  powerUp: PowerUp,
): Promise<void> {
  const balance = await context.collections.balances.doc(change.owner.id).get();
  const creditCount = requireData(balance)[powerUp];
  const creditDelta = await getCreditDelta(context, change, creditCount);
  if (creditDelta !== 0)
    updateIfUnchanged(batch, balance, { [powerUp]: creditCount + creditDelta });
  requireUnchanged(batch, change.owner);
}

async function getCreditDelta(
  context: ServerContext,
  { entryId, previous, next }: LedgerChange,
  creditCount: number,
): Promise<number> {
  if (previous.creditedAt === null && next.creditedAt !== null) return getPackQuantity(next);
  const isNewRefund = !isRefunded(previous.events) && isRefunded(next.events);
  if (!isNewRefund) return 0;
  return -countUnspentCredits(next, await readSiblingEntries(context, entryId, next), creditCount);
}
