import type { StoreEventType, VerifiedStoreEvent } from '@daylit/domain/storeEvents';
import { DAY_MS } from '@daylit/domain/time';
import { applyStoreEvent } from '@daylit/functions/billing/applyStoreEvent';
import type { ServerPorts } from '@daylit/functions/ports';
import { randomUUID } from 'node:crypto';
import { signStoreEvent } from '../../../dev/billing/signStoreEvent';
import { createTestServer } from '../../support/createTestServer';

export const PERIOD_MS = 30 * DAY_MS;
export const PLAN_ID = 'daylit.plus.monthly';
export const FIVE_BOOSTS_ID = 'daylit.boosts.5';

type Member = { id: string };

export type BillingServer = ReturnType<typeof createBillingServer>;

export function createBillingServer(portOverrides: Partial<ServerPorts> = {}) {
  const server = createTestServer(portOverrides);

  function createPayment(member: Member, productId = PLAN_ID): VerifiedStoreEvent {
    const transactionId = randomUUID();
    const occurredAt = server.clock.getTime();
    return {
      type: 'purchase',
      transactionId,
      originalTransactionId: transactionId,
      productId,
      userId: member.id,
      occurredAt,
      expiresAt: productId === PLAN_ID ? occurredAt + PERIOD_MS : null,
    };
  }

  /** The event that the store would send now about `payment`. */
  function createFollowUp(payment: VerifiedStoreEvent, type: StoreEventType): VerifiedStoreEvent {
    const event = { ...payment, type, occurredAt: server.clock.getTime() };
    if (type !== 'renewal') return event;
    return {
      ...event,
      transactionId: randomUUID(),
      expiresAt: (payment.expiresAt ?? 0) + PERIOD_MS,
    };
  }

  const redeemEvent = (member: Member, event: VerifiedStoreEvent) =>
    server.call(member, 'redeemTransaction', { signedPayload: signStoreEvent(event) });

  const sendWebhook = (event: VerifiedStoreEvent) =>
    applyStoreEvent(server.context, signStoreEvent(event), null);

  return {
    ...server,
    createPayment,
    createFollowUp,
    redeemEvent,
    sendWebhook,
    sendFollowUp: (payment: VerifiedStoreEvent, type: StoreEventType) =>
      sendWebhook(createFollowUp(payment, type)),
    async purchaseProduct(member: Member, productId = PLAN_ID) {
      const payment = createPayment(member, productId);
      await redeemEvent(member, payment);
      return payment;
    },
    readUser: (member: Member) => server.readDocument(`users/${member.id}`),
    readEntitlement: (member: Member) => server.readDocument(`entitlements/${member.id}`),
    readBoostCredits: async (member: Member) =>
      (await server.readDocument(`balances/${member.id}`))?.boosts,
  };
}
