import { clamp, sortBy, sumBy, uniqBy } from 'es-toolkit';
import { BILLING_LIMITS } from '../limits/billing';
import type { Entitlement, LedgerEntry, LedgerEvent } from '../model/billing';
import type { StoreEventType } from '../storeEvents';
import { isSubscribed } from './entitlement';
import { PACKS } from './products';

type SubscriptionState = Omit<Entitlement, 'userId' | 'lastWeeklyBoostAt' | 'revision'>;

/** Orders events that carry the same time. */
const EVENT_TYPE_ORDER: readonly StoreEventType[] = [
  'purchase',
  'renewal',
  'cancellation',
  'expiry',
  'refund',
];

/** Keeps events unique and in the store's order, so the result is independent of arrival order. */
export function addLedgerEvent(events: readonly LedgerEvent[], added: LedgerEvent): LedgerEvent[] {
  const uniqueEvents = uniqBy(
    [...events, added],
    (event) => `${event.transactionId}:${event.type}:${event.occurredAt}`,
  );
  return sortBy(uniqueEvents, [
    'occurredAt',
    (event) => EVENT_TYPE_ORDER.indexOf(event.type),
    'transactionId',
  ]);
}

export function isRefunded(events: readonly LedgerEvent[]): boolean {
  return events.some((event) => event.type === 'refund');
}

/** A store also sends a signed cancellation for a pending payment that was never completed. */
export function isPackPaid(events: readonly LedgerEvent[]): boolean {
  return events.some((event) => event.type === 'purchase') && !isRefunded(events);
}

/** Only the payment for the latest period counts, so an event about an older one undoes nothing. */
function deriveEntryState({ events }: LedgerEntry): SubscriptionState | undefined {
  const latestPaymentId = sortBy(events, ['expiresAt']).at(-1)?.transactionId;
  const paymentEvents = events.filter((event) => event.transactionId === latestPaymentId);
  const [firstEvent] = events;
  const lastEvent = paymentEvents.at(-1);
  if (!firstEvent || !lastEvent) return undefined;

  const { type, occurredAt, productId } = lastEvent;
  const paidUntil = lastEvent.expiresAt ?? occurredAt;
  const subscribed = type !== 'expiry' && !isRefunded(paymentEvents);
  return {
    subscribed,
    productId,
    startedAt: firstEvent.occurredAt,
    expiresAt: subscribed ? paidUntil : Math.min(paidUntil, occurredAt),
    willRenew: subscribed && type !== 'cancellation',
  };
}

/** Of all of a member's subscriptions, the one that gives the perks for longest. */
export function deriveSubscriptionState(entries: readonly LedgerEntry[]): SubscriptionState {
  const states = entries.flatMap((entry) => deriveEntryState(entry) ?? []);
  const state = sortBy(states, ['subscribed', 'expiresAt', 'startedAt', 'willRenew']).at(-1);
  if (!state) throw new Error('deriveSubscriptionState needs an entry with at least one event');
  return state;
}

/** False when the perks stop with this event, or had stopped before it. */
export function isSubscriptionContinuous(
  previous: Entitlement | undefined,
  next: Entitlement,
  eventType: StoreEventType,
  now: number,
): boolean {
  const graceMs = eventType === 'renewal' ? BILLING_LIMITS.renewalGraceMs : 0;
  return isSubscribed(previous, now - graceMs) && isSubscribed(next, now);
}

export function getPackQuantity({ events }: LedgerEntry): number {
  return PACKS.find((pack) => pack.id === events[0]?.productId)?.quantity ?? 0;
}

/** Credits are spent oldest first, so a balance consists of the most recently credited packs. */
export function countUnspentCredits(
  pack: LedgerEntry,
  otherPacks: readonly LedgerEntry[],
  creditCount: number,
): number {
  const { creditedAt } = pack;
  if (creditedAt === null) return 0;
  const laterPacks = otherPacks.filter(
    (other) => (other.creditedAt ?? 0) > creditedAt && !isRefunded(other.events),
  );
  return clamp(creditCount - sumBy(laterPacks, getPackQuantity), 0, getPackQuantity(pack));
}
