import { expect, test } from '../support/browser/fixtures';
import {
  answerStoreSheet,
  changeLatestOrder,
  getBuyPackButton,
  getSubscribeButton,
  openPaywall,
  openStore,
  purchasePack,
  purchasePlus,
} from '../support/browser/purchases';

function expectSuperLikeBalance(page, count: number) {
  return expect(page.getByRole('tab', { name: `Super likes, you have ${count}` })).toBeVisible();
}

test('a cancelled or declined payment leaves the balance unchanged', async ({
  server,
  openPhone,
}) => {
  const page = await openPhone(await server.createMember());
  await openStore(page);
  for (const answer of ['Cancel', 'Decline the card'] as const) {
    await getBuyPackButton(page).click();
    await answerStoreSheet(page, answer);
  }
  await expect(page.getByText('The payment didn’t go through')).toBeVisible();
  await expectSuperLikeBalance(page, 0);
});

test('a pending payment is delivered once it is approved', async ({ server, openPhone }) => {
  const sam = await server.createMember();
  const page = await openPhone(sam);
  await openStore(page);
  await getBuyPackButton(page).click();
  await answerStoreSheet(page, 'Leave pending');
  await expect(page.getByText('waiting for approval')).toBeVisible();
  await expectSuperLikeBalance(page, 0);

  await changeLatestOrder(sam, 'approve');
  await expectSuperLikeBalance(page, 5);
  await expect(page.getByText('waiting for approval')).toBeHidden();
});

test('a payment that never reached the server is delivered at the next start', async ({
  server,
  openPhone,
  allowConsoleErrors,
}) => {
  allowConsoleErrors(/ERR_FAILED/);
  const page = await openPhone(await server.createMember());
  await openStore(page);
  await page.route('**/api', (route) => route.abort());
  await purchasePack(page);
  await expect(page.getByText('Your payment is safe')).toBeVisible();

  await page.unroute('**/api');
  await page.reload();
  await openStore(page);
  await expectSuperLikeBalance(page, 5);
});

test('a subscriber who cancels in the store sees the end date', async ({ server, openPhone }) => {
  const page = await openPhone(await server.createMember());
  await openPaywall(page);
  await page.getByRole('radio', { name: /^1 month/ }).click();
  await expect(getSubscribeButton(page)).toHaveText('Subscribe for €12.99 a month');
  await purchasePlus(page);
  await expect(page.getByText('Your plan: 1 month')).toBeVisible();

  await page.getByRole('button', { name: 'Manage subscription' }).click();
  await answerStoreSheet(page, 'Cancel renewal');
  await expect(page.getByText(/^Ends on/)).toBeVisible();
});

test('restore brings back a subscription that the account lacks', async ({ server, openPhone }) => {
  const sam = await server.createMember();
  const page = await openPhone(sam);
  await openPaywall(page);
  await purchasePlus(page);
  await server.collections.entitlements.doc(sam.id).delete();
  await expect(getSubscribeButton(page)).toBeEnabled();

  await page.getByRole('button', { name: 'Restore purchases' }).click();
  await expect(page.getByText('You have Daylit Plus')).toBeVisible();
});
