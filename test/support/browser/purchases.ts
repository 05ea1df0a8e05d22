import { BOOST_LIMITS } from '@daylit/domain/limits/billing';
import { expect, type Page } from '@playwright/test';
import { createStoreApiClient, type StoreAction } from '../../../dev/billing/storeApi';
import { testStack } from '../testStack';

const callStore = createStoreApiClient(testStack.ports);

type StoreSheetButton = 'Pay' | 'Leave pending' | 'Decline the card' | 'Cancel' | 'Cancel renewal';

export function answerStoreSheet(page: Page, name: StoreSheetButton) {
  const sheet = page.getByRole('dialog', { name: 'Dev store' });
  return sheet.getByRole('button', { name, exact: true }).click();
}

export function getSubscribeButton(page: Page) {
  return page.getByRole('button', { name: /^Subscribe for/ });
}

export function getBuyPackButton(page: Page) {
  return page.getByRole('button', { name: /^Get \d+ .+ for/ });
}

/** Buys the selected plan on the open Paywall, and waits until the app has the subscription. */
export async function purchasePlus(page: Page) {
  await getSubscribeButton(page).click();
  await answerStoreSheet(page, 'Pay');
  await expect(getSubscribeButton(page)).toBeHidden();
}

/** Pays for the selected pack in the open Store. */
export async function purchasePack(page: Page) {
  await getBuyPackButton(page).click();
  await answerStoreSheet(page, 'Pay');
}

/** Makes the dev store approve, renew, cancel, lapse or refund the member's latest order. */
export async function changeLatestOrder(member: { id: string }, action: StoreAction) {
  const order = (await callStore('listOrders')).findLast(({ userId }) => userId === member.id);
  if (!order) throw new Error(`The dev store has no order for userId ${member.id}`);
  await callStore('applyOrderAction', order.id, action);
}

export async function openPaywall(page: Page) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: /Get Plus|Plus member/ }).click();
}

export async function openStore(page: Page) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Store', exact: true }).click();
}

export async function openLikedYou(page: Page) {
  await page.getByRole('tab', { name: 'Matches' }).click();
  await page.getByRole('tab', { name: 'Liked you' }).click();
}

export function openBoostSheet(page: Page) {
  return page.getByRole('button', { name: 'Boost', exact: true }).click();
}

/** The browser's server has no movable clock, so this moves the member's boost into the past. */
export async function finishBoost(server, member: { id: string }) {
  const { docs } = await server.collections.boosts.where('userId', '==', member.id).get();
  const endsAt = Date.now();
  await docs[0].ref.update({ startsAt: endsAt - BOOST_LIMITS.durationMs, endsAt });
}
