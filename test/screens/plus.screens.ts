import { TOKYO } from '../../dev/seed/cities';
import { captureScreen } from '../support/browser/captureScreen';
import { createRankedMembers } from '../support/browser/deck';
import { setAirplaneMode } from '../support/browser/device';
import { expect, test } from '../support/browser/fixtures';
import {
  answerStoreSheet,
  finishBoost,
  getBuyPackButton,
  getSubscribeButton,
  openBoostSheet,
  openLikedYou,
  openPaywall,
  openStore,
  purchasePack,
  purchasePlus,
} from '../support/browser/purchases';

const TOAST_PATTERN = /^Welcome to|is yours$|added$|^Your subscription has ended/;

async function captureState(page, name: string, expectedText: string | RegExp) {
  await expect(page.getByText(expectedText).filter({ visible: true }).last()).toBeVisible();
  // A toast that is fading out fails the contrast check.
  await expect(page.getByRole('alert').filter({ hasText: TOAST_PATTERN })).toHaveCount(0);
  await captureScreen(page, `plus-${name}`);
}

test('Paywall', async ({ server, openPhone }) => {
  const page = await openPhone(await server.createMember({ name: 'Sam' }));
  await openPaywall(page);
  await captureState(page, 'paywall', /^Subscribe for/);
  await getSubscribeButton(page).click();
  await captureState(page, 'dev-store-sheet', 'No money is charged');
  await answerStoreSheet(page, 'Decline the card');
  await captureState(page, 'paywall-declined', 'didn’t go through');
  await purchasePlus(page);
  await captureState(page, 'paywall-subscriber', 'You have Daylit Plus');
});

test('Store', async ({ server, openPhone }) => {
  const page = await openPhone(await server.createMember({ name: 'Sam' }));
  await openStore(page);
  await captureState(page, 'store', /^Get 5 super likes/);
  await purchasePack(page);
  await expect(page.getByText('5 super likes added')).toBeVisible();
  await page.getByRole('tab', { name: 'Recovers' }).click();
  await getBuyPackButton(page).click();
  await answerStoreSheet(page, 'Leave pending');
  await captureState(page, 'store-pending', 'waiting for approval');
  await setAirplaneMode(page, true);
  await captureState(page, 'store-offline', 'Prices didn’t load');
});

test('boost', async ({ server, openPhone }) => {
  const [sam, maya] = await createRankedMembers(server, 'Sam', 'Maya');
  const page = await openPhone(sam);
  await openBoostSheet(page);
  await captureState(page, 'boost-no-credit', 'Get boosts');
  await server.grantPlus(sam);
  await captureState(page, 'boost-weekly', 'Start free boost');
  await page.getByRole('button', { name: 'Start free boost' }).click();
  await captureState(page, 'boost-running', 'Your boost is running');
  await page.getByRole('button', { name: 'Done' }).click();
  await captureState(page, 'boost-countdown', /^Boost \d/);
  await server.call(maya, 'sendSwipe', { toId: sam.id, kind: 'like' });
  await finishBoost(server, sam);
  await captureState(page, 'boost-result', 'Your boost has finished');
});

test('travel and incognito', async ({ server, openPhone }) => {
  const [sam] = await createRankedMembers(server, 'Sam', { name: 'Yui', position: TOKYO });
  await server.grantPlus(sam);
  const page = await openPhone(sam);
  await page.getByRole('button', { name: 'Try travel mode' }).click();
  await captureState(page, 'travel', 'Where to?');
  await page.getByRole('textbox', { name: 'City' }).fill('tok');
  await captureState(page, 'travel-results', /^Tokyo/);
  await page
    .getByRole('button', { name: /^Tokyo/ })
    .first()
    .click();
  await captureState(page, 'travel-discover', /^Visiting Tokyo/);
  await server.call(sam, 'setIncognito', { enabled: true });
  await captureState(page, 'travel-incognito', 'Incognito is on');
  await server.grantPlus(sam, { subscribed: false });
  await page.getByRole('button', { name: 'Still hidden' }).click();
  await captureState(page, 'incognito-lapsed', 'Renew Daylit Plus');
});

test('Liked you', async ({ server, openPhone }) => {
  const [sam, ...likers] = await createRankedMembers(
    server,
    'Sam',
    'Maya',
    'Maria Alexandrina de Albuquerque',
    'Noor',
  );
  for (const [index, liker] of likers.entries()) {
    await server.call(liker, 'sendSwipe', { toId: sam.id, kind: index === 0 ? 'super' : 'like' });
  }
  const page = await openPhone(sam);
  await openLikedYou(page);
  await captureState(page, 'liked-you-free', '3 people already like you');
  await page.getByRole('button', { name: 'See who with Daylit Plus' }).click();
  await captureState(page, 'paywall-liked-you', /^Subscribe for/);
  await server.grantPlus(sam);
  await captureState(page, 'liked-you', 'Super liked you');
});

test('Liked you without likes', async ({ server, openPhone }) => {
  const sam = await server.createMember({ name: 'Sam' });
  const page = await openPhone(sam);
  await openLikedYou(page);
  await captureState(page, 'liked-you-free-empty', 'No new likes yet');
  await server.grantPlus(sam);
  await captureState(page, 'liked-you-empty', 'Try a boost');
  await setAirplaneMode(page, true);
  await page.reload();
  await openLikedYou(page);
  await captureState(page, 'liked-you-offline', 'That didn’t load');
});
