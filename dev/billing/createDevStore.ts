import { PLANS } from '@daylit/domain/billing/products';
import type { StoreEventType, VerifiedStoreEvent } from '@daylit/domain/storeEvents';
import type { Clock } from '@daylit/functions/ports';
import { addMonths } from 'date-fns/addMonths';
import { pick } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import type { StoreTransaction } from '../../src/services/billingPort';
import { signStoreEvent } from './signStoreEvent';
import type { OrderRequest, OrderState, StoreAction, StoreApi } from './storeApi';
import { getStoreListing, STORE_LISTINGS } from './storeListings';

export interface Order extends OrderRequest {
  id: string;
  /** Oldest first; empty while the order is pending. */
  events: VerifiedStoreEvent[];
  /** Whether the app has finished the first payment. */
  isFinished: boolean;
}

interface DevStoreOptions {
  clock: Clock;
  sendWebhook: (signedPayload: string) => Promise<void>;
  orders?: Order[];
  saveOrders?: (orders: Order[]) => void;
}

const EVENT_TYPE_BY_ACTION: Record<StoreAction, StoreEventType> = {
  approve: 'purchase',
  renew: 'renewal',
  cancel: 'cancellation',
  lapse: 'expiry',
  refund: 'refund',
};

const PLAN_ACTIONS_BY_STATE: Record<OrderState, StoreAction[]> = {
  pending: ['approve'],
  paid: ['renew', 'cancel', 'lapse', 'refund'],
  cancelled: ['renew', 'lapse', 'refund'],
  lapsed: ['renew', 'refund'],
  refunded: [],
};
const PACK_ACTIONS: StoreAction[] = ['approve', 'refund'];

function findPlan(order: Order) {
  return PLANS.find(({ id }) => id === order.productId);
}

function getOrderState({ events }: Order, now: number): OrderState {
  const event = events.at(-1);
  if (!event) return 'pending';
  if (event.type === 'refund') return 'refunded';
  if (event.type === 'expiry' || (event.expiresAt ?? Infinity) <= now) return 'lapsed';
  return event.type === 'cancellation' ? 'cancelled' : 'paid';
}

function isRunningSubscription(order: Order, now: number): boolean {
  return findPlan(order) !== undefined && ['paid', 'cancelled'].includes(getOrderState(order, now));
}

function listOrderActions(order: Order, now: number): StoreAction[] {
  const actions = PLAN_ACTIONS_BY_STATE[getOrderState(order, now)];
  return findPlan(order) ? actions : actions.filter((action) => PACK_ACTIONS.includes(action));
}

function createEvent(order: Order, action: StoreAction, now: number): VerifiedStoreEvent {
  const type = EVENT_TYPE_BY_ACTION[action];
  const previous = order.events.at(-1);
  if (previous && action !== 'renew') return { ...previous, type, occurredAt: now };

  const plan = findPlan(order);
  const periodStart = Math.max(now, previous?.expiresAt ?? 0);
  return {
    ...pick(order, ['productId', 'userId']),
    type,
    transactionId: previous ? randomUUID() : order.id,
    originalTransactionId: order.id,
    occurredAt: now,
    expiresAt: plan ? addMonths(periodStart, plan.monthCount).getTime() : null,
  };
}

function toTransaction(event: VerifiedStoreEvent): StoreTransaction {
  return { ...pick(event, ['transactionId', 'productId']), signedPayload: signStoreEvent(event) };
}

/** A first payment reaches the server through the app, and every later event through the webhook. */
export function createDevStore(options: DevStoreOptions): StoreApi {
  const { clock, sendWebhook, orders = [], saveOrders } = options;
  const findAccountOrders = (storeAccountId: string) =>
    orders.filter((order) => order.storeAccountId === storeAccountId);

  return {
    listStoreProducts: () => STORE_LISTINGS,

    createOrder(request) {
      const id = randomUUID();
      orders.push({ ...request, id, events: [], isFinished: false });
      saveOrders?.(orders);
      return id;
    },

    async applyOrderAction(orderId, action) {
      const now = clock.getTime();
      const order = orders.find(({ id }) => id === orderId);
      if (!order || !listOrderActions(order, now).includes(action)) {
        throw new Error(`Action "${action}" does not apply to order ${orderId}`);
      }
      const event = createEvent(order, action, now);
      order.events.push(event);
      saveOrders?.(orders);
      const transaction = toTransaction(event);
      if (action !== 'approve') await sendWebhook(transaction.signedPayload);
      return transaction;
    },

    listOrders: () =>
      orders.map((order) => ({
        ...pick(order, ['id', 'storeAccountId', 'userId', 'productId']),
        title: getStoreListing(order.productId).title,
        state: getOrderState(order, clock.getTime()),
        actions: listOrderActions(order, clock.getTime()),
      })),

    readPaymentQueue(storeAccountId) {
      const openOrders = findAccountOrders(storeAccountId).filter(
        (order) => !order.isFinished && getOrderState(order, clock.getTime()) !== 'refunded',
      );
      const firstPayments = openOrders.flatMap(({ events }) => events.slice(0, 1));
      return {
        unfinishedTransactions: firstPayments.map(toTransaction),
        hasPendingOrder: openOrders.length > firstPayments.length,
      };
    },

    listSubscriptionTransactions: (storeAccountId) =>
      findAccountOrders(storeAccountId)
        .filter((order) => isRunningSubscription(order, clock.getTime()))
        .flatMap(({ events }) => events.slice(-1).map(toTransaction)),

    finishTransaction(transactionId) {
      const order = orders.find(({ id }) => id === transactionId);
      if (order) order.isFinished = true;
      saveOrders?.(orders);
    },
  };
}
