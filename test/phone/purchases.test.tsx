import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { STORE_LISTINGS } from '../../dev/billing/storeListings';
import { createMemberDocuments } from './support/memberDocuments';
import { renderApp, renderScreen } from './support/renderScreen';
import { SAMPLE_CONTENT } from './support/sampleContent';

const TRANSACTION = {
  transactionId: 'payment-1',
  productId: 'daylit.boosts.5',
  signedPayload: 'signed',
};

function createBilling(unfinishedTransactions = []) {
  return {
    getProducts: async () => STORE_LISTINGS,
    purchase: () => Promise.reject(new Error('Store connection failed')),
    restore: async () => [],
    onTransaction(listener) {
      unfinishedTransactions.forEach((transaction) => listener(transaction));
      return noop;
    },
    finishTransaction: jest.fn(async () => {}),
    openSubscriptionManagement: async () => {},
  };
}

test.each(['Paywall', 'Store'])(
  'the %s says that it cannot sell without a Billing port',
  async (name) => {
    await renderScreen(name, undefined, { ports: { billing: null } });
    expect(screen.getByText(/Purchases aren’t available/)).toBeOnTheScreen();
  },
);

test.each([
  ['Restore purchases', /no running subscription/],
  ['Subscribe for €79.99 a year', /The store can’t be reached/],
])('an unsuccessful "%s" says why', async (name, expectedText) => {
  await renderScreen('Paywall', undefined, { ports: { billing: createBilling() } });
  fireEvent.press(screen.getByRole('button', { name }));
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('finishes a transaction that the server has granted', async () => {
  const billing = createBilling([TRANSACTION]);
  await renderApp({ ports: { billing }, results: { redeemTransaction: { isGranted: true } } });
  expect(billing.finishTransaction).toHaveBeenCalledWith(TRANSACTION.transactionId);
});

test('leaves a transaction unfinished while the server has not answered', async () => {
  const billing = createBilling([TRANSACTION]);
  await renderApp({ ports: { billing } });
  expect(billing.finishTransaction).not.toHaveBeenCalled();
});

test('a swipe in a lapsed incognito offers a renewal', async () => {
  await renderApp({ ...SAMPLE_CONTENT, documents: createMemberDocuments({ incognito: true }) });
  fireEvent.press(screen.getByLabelText('Like'));
  expect(await screen.findByText('Renew Daylit Plus')).toBeOnTheScreen();
});
