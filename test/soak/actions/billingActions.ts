import { PACKS } from '@daylit/domain/billing/products';
import type { VerifiedStoreEvent } from '@daylit/domain/storeEvents';
import { randomUUID } from 'node:crypto';
import { signStoreEvent } from '../../../dev/billing/signStoreEvent';
import { CITY_IDS } from '../../server/accounts/cityIds';
import { PERIOD_MS } from '../../server/billing/billingFixtures';
import { sendRequest, settleRace } from '../sendRequest';
import type { Action, ActionContext, ActionTable, SimulatedMember } from '../simulation';
import { hasLivePhoto } from './photoActions';

/** A payment reaches the server from the app, from the store's webhook, or from both at once. */
async function deliverPayment(context: ActionContext, payment: VerifiedStoreEvent) {
  const sendFromApp = () =>
    sendRequest(context, 'redeemTransaction', { signedPayload: signStoreEvent(payment) });
  const sendFromStore = () => context.server.sendWebhook(payment);
  const senders = context.random.drawItem([
    [sendFromApp],
    [sendFromStore],
    [sendFromApp, sendFromStore],
  ]);
  await Promise.all(senders.map((send) => send()));
}

async function startBoost(context: ActionContext) {
  await sendRequest(context, 'startBoost', {});
  context.member.ledger.spendBoost(context.now);
}

/** Includes a lapsed subscription. */
const hasSubscription = ({ ledger }: SimulatedMember) => ledger.subscription !== null;

function createPerkAction(
  switchPerk: (context: ActionContext, enabled: boolean) => Promise<unknown>,
): Action {
  return {
    weight: 3,
    isEligible: hasSubscription,
    async run(context) {
      await switchPerk(context, context.random.drawFraction() < 0.4);
    },
  };
}

export const billingActions: ActionTable = {
  purchasePack: {
    weight: 12,
    async run(context) {
      const { server, member, random } = context;
      const pack = random.drawItem(PACKS);
      const payment = server.createPayment(member, pack.id);
      await deliverPayment(context, payment);
      member.ledger.grantPack(pack, payment);
    },
  },
  refundPack: {
    weight: 3,
    isEligible: ({ ledger }) => ledger.listRefundablePayments().length > 0,
    async run({ server, member: { ledger }, random }) {
      const payment = random.drawItem(ledger.listRefundablePayments());
      await server.sendFollowUp(payment, 'refund');
      ledger.refundPack(payment);
    },
  },
  refundPackBeforeDelivery: {
    weight: 1,
    async run(context) {
      const { server, member, random } = context;
      const payment = server.createPayment(member, random.drawItem(PACKS).id);
      await server.sendFollowUp(payment, 'refund');
      await deliverPayment(context, payment);
    },
  },
  purchaseSubscription: {
    weight: 5,
    isEligible: ({ ledger }, now) => !ledger.isSubscribed(now),
    async run(context) {
      const { server, member, now } = context;
      const latestPayment = server.createPayment(member);
      await deliverPayment(context, latestPayment);
      member.ledger.subscription = { startedAt: now, latestPayment };
    },
  },
  renewSubscription: {
    weight: 3,
    isEligible: hasSubscription,
    async run(context) {
      const { subscription } = context.member.ledger;
      const renewal: VerifiedStoreEvent = {
        ...subscription.latestPayment,
        type: 'renewal',
        transactionId: randomUUID(),
        occurredAt: context.now,
        expiresAt: Math.max(context.now, subscription.latestPayment.expiresAt) + PERIOD_MS,
      };
      await deliverPayment(context, renewal);
      subscription.latestPayment = renewal;
    },
  },
  cancelSubscription: {
    weight: 1,
    isEligible: hasSubscription,
    async run({ server, member }) {
      await server.sendFollowUp(member.ledger.subscription.latestPayment, 'cancellation');
    },
  },
  refundSubscription: {
    weight: 1,
    isEligible: hasSubscription,
    async run({ server, member: { ledger } }) {
      await server.sendFollowUp(ledger.subscription.latestPayment, 'refund');
      ledger.subscription = null;
    },
  },
  startBoost: {
    weight: 6,
    isEligible: hasLivePhoto,
    run: (context) => settleRace([startBoost(context), startBoost(context)]),
  },
  setIncognito: createPerkAction((context, enabled) =>
    sendRequest(context, 'setIncognito', { enabled }),
  ),
  setHardFilters: createPerkAction((context, enabled) =>
    sendRequest(context, 'setHardFilters', { enabled }),
  ),
  setTravelMode: createPerkAction((context, enabled) => {
    const cityId = context.random.drawItem(Object.values(CITY_IDS));
    return enabled
      ? sendRequest(context, 'startTravel', { cityId })
      : sendRequest(context, 'endTravel', {});
  }),
};
