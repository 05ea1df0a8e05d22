import { PHOTO_LIMITS } from '@daylit/domain/limits/photos';
import { Refusal } from '@daylit/domain/refusal';
import { DAY_MS } from '@daylit/domain/time';
import type { WriteBatch } from 'firebase-admin/firestore';
import type { AccountContext } from '../core/context';
import { commitOnce } from '../core/idempotency';
import { getCaptureTickets } from './collections';

/** An expired ticket is kept for a while, so that its refusal can name the cause. */
const TICKET_RETENTION_MS = 7 * DAY_MS;

export function issueCaptureTicket(context: AccountContext) {
  const { userId, now } = context;
  return commitOnce(context, (batch) => {
    const ticketRef = getCaptureTickets(context).doc();
    batch.create(ticketRef, {
      userId,
      issuedAt: now,
      deleteAt: new Date(now + TICKET_RETENTION_MS),
    });
    return Promise.resolve({ ticketId: ticketRef.id });
  });
}

/** Returns the server's time at the shutter press. */
export async function redeemCaptureTicket(
  context: AccountContext,
  batch: WriteBatch,
  ticketId: string,
): Promise<number> {
  const snapshot = await getCaptureTickets(context).doc(ticketId).get();
  const ticket = snapshot.data();
  if (ticket?.userId !== context.userId) throw new Refusal('captureTicketInvalid');
  if (context.now > ticket.issuedAt + PHOTO_LIMITS.captureTicketLifetimeMs) {
    throw new Refusal('captureTicketExpired');
  }
  batch.delete(snapshot.ref, { exists: true });
  return ticket.issuedAt;
}
