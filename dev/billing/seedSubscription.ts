import { applyStoreEvent } from '@daylit/functions/billing/applyStoreEvent';
import type { ServerContext } from '@daylit/functions/core/context';
import type { StackPorts } from '../stackPorts';
import { createStoreApiClient, SEED_STORE_ACCOUNT_ID } from './storeApi';

/** Buys Daylit Plus in the dev store, so that the dev panel can renew, lapse and refund it. */
export async function seedSubscription(context: ServerContext, ports: StackPorts, userId: string) {
  const callStore = createStoreApiClient(ports);
  const orderId = await callStore('createOrder', {
    storeAccountId: SEED_STORE_ACCOUNT_ID,
    userId,
    productId: 'daylit.plus.yearly',
  });
  const { signedPayload } = await callStore('applyOrderAction', orderId, 'approve');
  await applyStoreEvent(context, signedPayload, userId);
}
