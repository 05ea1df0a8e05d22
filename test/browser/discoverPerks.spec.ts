import {
  createRankedMembers,
  expectEmptyDeck,
  expectStoredSwipes,
  expectTopCard,
  getLikesCounter,
  getTopCard,
  pressDeckButton,
} from '../support/browser/deck';
import { setAirplaneMode } from '../support/browser/device';
import { expect, test } from '../support/browser/fixtures';
import { getSubscribeButton, purchasePlus } from '../support/browser/purchases';

async function passCards(page, ...names) {
  for (const name of names) {
    await expectTopCard(page, name);
    await pressDeckButton(page, 'Pass');
  }
}

test('acceptance 6: a like with none left opens the Paywall, and is stored only after payment', async ({
  server,
  openPhone,
}) => {
  const sam = await server.createMember({ name: 'Sam' });
  const [ana, bea] = await createRankedMembers(server, 'Ana', 'Bea');
  await server.collections.balances.doc(sam.id).update({ likesToday: 25 });
  const page = await openPhone(sam);
  await expect(getLikesCounter(page)).toContainText('0 left');

  await pressDeckButton(page, 'Like');
  await expect(getSubscribeButton(page)).toBeVisible();
  await expectStoredSwipes(server, sam, []);

  await purchasePlus(page);
  await expect(page.getByRole('button', { name: 'Unlimited likes' })).toBeVisible();
  await expectTopCard(page, 'Bea');
  await pressDeckButton(page, 'Like');
  await expectStoredSwipes(server, sam, [
    [ana.id, 'like'],
    [bea.id, 'like'],
  ]);
});

test('acceptance 7: hard filters for ages 25 to 30 hide everyone else until turned off', async ({
  server,
  openPhone,
}) => {
  const sam = await server.createMember({ name: 'Sam', prefs: { ageMin: 25, ageMax: 30 } });
  await createRankedMembers(
    server,
    { name: 'Ana', age: 24 },
    { name: 'Bea', age: 25 },
    { name: 'Cleo', age: 30 },
    { name: 'Dora', age: 31 },
  );
  const page = await openPhone(sam);
  await pressDeckButton(page, 'Filters');
  await page.getByRole('switch', { name: /Hard filters/ }).click();
  await purchasePlus(page);
  await expect(page.getByRole('switch', { name: /Hard filters/ })).toBeChecked();
  await page.getByRole('button', { name: 'Save filters' }).click();

  await passCards(page, 'Bea', 'Cleo');
  await expectEmptyDeck(page);

  await page.getByRole('button', { name: 'Widen filters' }).click();
  await expect(page.getByText(/Hard filters are off/)).toBeVisible();
  await expect(getTopCard(page).getByText('Outside your age range')).toBeVisible();
  await passCards(page, 'Ana', 'Dora');
  await expectEmptyDeck(page);
});

test('rewind leads through the Paywall, then repeats, also for a swipe from another device', async ({
  server,
  openPhone,
}) => {
  const sam = await server.createMember({ name: 'Sam' });
  const [ana] = await createRankedMembers(server, 'Ana', 'Bea', 'Cleo');
  await server.call(sam, 'sendSwipe', { toId: ana.id, kind: 'pass' });
  const page = await openPhone(sam);
  await passCards(page, 'Bea', 'Cleo');

  await pressDeckButton(page, 'Rewind');
  await purchasePlus(page);
  await expectTopCard(page, 'Cleo');
  await page.reload();
  await pressDeckButton(page, 'Rewind');
  await expectTopCard(page, 'Bea');
  await pressDeckButton(page, 'Rewind');
  await expectTopCard(page, 'Ana');

  await pressDeckButton(page, 'Like');
  await expectStoredSwipes(server, sam, [[ana.id, 'like']]);
});

test('a like that is rewound while queued makes no match', async ({
  server,
  openPhone,
  allowConsoleErrors,
}) => {
  allowConsoleErrors(/status of 400/);
  const sam = await server.createMember({ name: 'Sam' });
  const [ana] = await createRankedMembers(server, 'Ana');
  await server.grantPlus(sam);
  await server.call(ana, 'sendSwipe', { toId: sam.id, kind: 'like' });
  const page = await openPhone(sam);
  await expect(page.getByRole('button', { name: 'Unlimited likes' })).toBeVisible();
  await expectTopCard(page, 'Ana');

  await setAirplaneMode(page, true);
  await pressDeckButton(page, 'Like');
  await pressDeckButton(page, 'Rewind');
  await passCards(page, 'Ana');
  await setAirplaneMode(page, false);
  await expectStoredSwipes(server, sam, [[ana.id, 'pass']]);
});
