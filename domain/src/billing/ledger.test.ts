import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { LedgerEntry, LedgerEvent } from '../model/billing';
import type { StoreEventType } from '../storeEvents';
import { addLedgerEvent, countUnspentCredits, deriveSubscriptionState } from './ledger';

function createEvent(type: StoreEventType, periodNumber: number, occurredAt: number): LedgerEvent {
  return {
    type,
    occurredAt,
    transactionId: `payment-${periodNumber}`,
    productId: 'daylit.plus.monthly',
    expiresAt: periodNumber * 30,
  };
}

function createSubscription(events: LedgerEvent[]): LedgerEntry {
  return {
    userId: 'sam',
    benefit: 'plus',
    creditedAt: null,
    events: events.reduce(addLedgerEvent, []),
  };
}

function deriveState(...events: LedgerEvent[]) {
  return deriveSubscriptionState([createSubscription(events)]);
}

const purchase = createEvent('purchase', 1, 0);
const renewal = createEvent('renewal', 2, 29);

describe('deriveSubscriptionState', () => {
  test('extends the period and keeps the start on a renewal', () => {
    expect(deriveState(purchase, renewal)).toMatchObject({ startedAt: 0, expiresAt: 60 });
  });

  test('keeps the paid period after a cancellation', () => {
    const state = deriveState(purchase, createEvent('cancellation', 1, 5));
    expect(state).toMatchObject({ subscribed: true, expiresAt: 30, willRenew: false });
  });

  test('renews again after a cancellation is withdrawn', () => {
    const events = [purchase, createEvent('cancellation', 1, 5), createEvent('renewal', 1, 6)];
    expect(deriveState(...events).willRenew).toBe(true);
  });

  test.each(['expiry', 'refund'] as const)(
    'ends the subscription at the time of its %s',
    (type) => {
      const state = deriveState(purchase, createEvent(type, 1, 5));
      expect(state).toMatchObject({ subscribed: false, expiresAt: 5 });
    },
  );

  test.each(['cancellation', 'expiry', 'refund'] as const)(
    'keeps a renewal after a later %s of the previous period',
    (type) => {
      const state = deriveState(purchase, renewal, createEvent(type, 1, 40));
      expect(state).toEqual(deriveState(purchase, renewal));
    },
  );

  test('keeps a payment refunded after a later cancellation', () => {
    const events = [purchase, createEvent('refund', 1, 5), createEvent('cancellation', 1, 6)];
    expect(deriveState(...events).subscribed).toBe(false);
  });

  test('prefers a running subscription to a longer one that was refunded', () => {
    const entries = [
      createSubscription([purchase]),
      createSubscription([createEvent('refund', 12, 5)]),
    ];
    expect(deriveSubscriptionState(entries)).toMatchObject({ subscribed: true, expiresAt: 30 });
  });

  test('gives the same state for any order and repetition of any events', () => {
    const eventArbitrary = fc
      .tuple(
        fc.constantFrom('purchase', 'renewal', 'cancellation', 'expiry', 'refund'),
        fc.integer({ min: 1, max: 3 }),
        fc.nat(4),
      )
      .map((args) => createEvent(...args));
    const orderingsArbitrary = fc
      .array(eventArbitrary, { minLength: 1 })
      .chain((events) =>
        fc.tuple(
          fc.constant(events),
          fc.shuffledSubarray([...events, ...events], { minLength: events.length * 2 }),
        ),
      );
    fc.assert(
      fc.property(orderingsArbitrary, ([events, shuffledEvents]) => {
        expect(deriveState(...shuffledEvents)).toEqual(deriveState(...events));
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('countUnspentCredits', () => {
  function createPack(creditedAt: number | null, type: StoreEventType = 'purchase'): LedgerEntry {
    const event = { ...purchase, type, productId: 'daylit.boosts.5', expiresAt: null };
    return { userId: 'sam', benefit: 'boosts', creditedAt, events: [event] };
  }

  test.each([
    [0, 0],
    [2, 2],
    [9, 5],
  ])('with a balance of %i finds %i credits of a single pack of 5', (creditCount, expected) => {
    expect(countUnspentCredits(createPack(1), [], creditCount)).toBe(expected);
  });

  test('leaves out the credits of a later pack', () => {
    expect(countUnspentCredits(createPack(1), [createPack(2)], 6)).toBe(1);
  });

  test('ignores a later pack that was refunded', () => {
    expect(countUnspentCredits(createPack(1), [createPack(2, 'refund')], 4)).toBe(4);
  });

  test('finds nothing in a pack that was never credited', () => {
    expect(countUnspentCredits(createPack(null), [], 5)).toBe(0);
  });
});
