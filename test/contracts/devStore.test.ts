import { createBillingClient } from '../../dev/billing/createBillingClient';
import { createDevStore } from '../../dev/billing/createDevStore';
import { createFakeVerifier } from '../../dev/billing/createFakeVerifier';
import type { StoreApiClient } from '../../dev/billing/storeApi';
import { dispatchRpc } from '../../dev/services/rpc';
import { createTestClock } from '../support/memoryPorts';
import { describeBillingContract, type BillingHarness } from './billingContract';
import { describeBillingVerifierContract } from './billingVerifierContract';

let lastWebhookBody = '';
const store = createDevStore({
  clock: createTestClock(),
  async sendWebhook(body) {
    lastWebhookBody = body;
  },
});

const createBilling: BillingHarness['createBilling'] = (paymentStatus) =>
  createBillingClient({
    callStore: ((method, ...args) => dispatchRpc(store, { method, args })) as StoreApiClient,
    storage: { getItem: async () => null, setItem: async () => {} },
    promptForPayment: async () => paymentStatus,
    showOrders: async () => {},
  });

describeBillingContract('dev store', {
  createBilling,
  approvePendingPayment: () =>
    store.applyOrderAction(store.listOrders().reverse()[0].id, 'approve'),
});

describeBillingVerifierContract('dev store', {
  createBilling,
  verifier: createFakeVerifier(),
  async captureWebhookBody({ transactionId }, action) {
    await store.applyOrderAction(transactionId, action);
    return lastWebhookBody;
  },
});
