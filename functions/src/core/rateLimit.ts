import type { RateLimit } from '@daylit/domain/contract/operation';
import { Refusal } from '@daylit/domain/refusal';
import { FieldValue, type DocumentReference } from 'firebase-admin/firestore';
import { getCollection } from './collections';
import type { RequestContext } from './context';
import { createKeyedHash } from './keyedHash';

interface CallCounter {
  callCount: number;
  deleteAt: Date;
}

/**
 * A fixed window. Its counter is incremented blindly so that calls never contend, which lets a
 * simultaneous burst overshoot. Limits that must be exact are enforced by their own handlers.
 */
interface RateWindow {
  counterRef: DocumentReference<CallCounter>;
  maxCalls: number;
  endsAt: number;
}

export function getRateWindow(
  context: RequestContext,
  callerKey: string,
  { maxCalls, windowMs }: RateLimit,
): RateWindow {
  const windowIndex = Math.floor(context.now / windowMs);
  const counterId = createKeyedHash(context, `${context.operation}:${callerKey}:${windowIndex}`);
  return {
    counterRef: getCollection<CallCounter>(context.firestore, 'rateLimits').doc(counterId),
    maxCalls,
    endsAt: (windowIndex + 1) * windowMs,
  };
}

export function assertBelowRateLimit(
  window: RateWindow,
  counter: CallCounter | undefined,
  now: number,
): void {
  if ((counter?.callCount ?? 0) >= window.maxCalls) {
    throw new Refusal('rateLimited', { retryAfterMs: window.endsAt - now });
  }
}

export async function countCall(window: RateWindow): Promise<void> {
  await window.counterRef.set(
    { callCount: FieldValue.increment(1), deleteAt: new Date(window.endsAt) },
    { merge: true },
  );
}
