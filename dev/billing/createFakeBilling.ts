import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Billing } from '../../src/services/billingPort';
import type { StackPorts } from '../stackPorts';
import { createBillingClient, type PaymentChoice } from './createBillingClient';
import {
  createStoreApiClient,
  SEED_STORE_ACCOUNT_ID,
  STORE_ACTION_LABELS,
  type StoreApiClient,
  type StoreListing,
} from './storeApi';
import { showStoreSheet } from './StoreSheet';

const PAYMENT_CHOICES: [label: string, choice: PaymentChoice][] = [
  ['Pay', 'purchased'],
  ['Leave pending', 'pending'],
  ['Decline the card', 'failed'],
];

function promptForPayment({ title, displayPrice }: StoreListing): Promise<PaymentChoice> {
  return new Promise((resolve) => {
    const buttons = PAYMENT_CHOICES.map(([label, choice]) => ({
      label,
      onPress: () => resolve(choice),
    }));
    showStoreSheet({
      rows: [{ title, detail: `${displayPrice}. No money is charged.`, buttons }],
      closeButton: { label: 'Cancel', onPress: () => resolve('cancelled') },
    });
  });
}

/** Offers every action of the dev panel, which a phone does not have. */
async function showOrders(callStore: StoreApiClient, storeAccountId: string): Promise<void> {
  const orders = (await callStore('listOrders')).filter((order) =>
    [storeAccountId, SEED_STORE_ACCOUNT_ID].includes(order.storeAccountId),
  );
  const rows = orders.reverse().map((order) => ({
    title: order.title,
    detail: order.storeAccountId === storeAccountId ? order.state : `${order.state} (test account)`,
    buttons: order.actions.map((action) => ({
      label: STORE_ACTION_LABELS[action],
      onPress: () => void callStore('applyOrderAction', order.id, action),
    })),
  }));
  showStoreSheet({ rows, closeButton: { label: 'Done' } });
}

export function createFakeBilling(ports: StackPorts): Billing {
  const callStore = createStoreApiClient(ports);
  return createBillingClient({
    callStore,
    storage: AsyncStorage,
    promptForPayment,
    showOrders: (storeAccountId) => showOrders(callStore, storeAccountId),
  });
}
