import { getPushTokens } from '@daylit/functions/notifications/pushTokens';
import {
  createRankedMembers,
  dragTopCard,
  expectEmptyDeck,
  expectStoredSwipes,
  expectTopCard,
  getLikesCounter,
  getTopCard,
  openTopProfile,
  pressDeckButton,
} from '../support/browser/deck';
import { readPlayedHaptics, setAirplaneMode } from '../support/browser/device';
import { expect, test } from '../support/browser/fixtures';
import { getSubscribeButton } from '../support/browser/purchases';

test('acceptance 12: three swipes made offline survive a restart and are stored once', async ({
  server,
  openPhone,
}) => {
  const sam = await server.createMember({ name: 'Sam' });
  const [ana, bea, cleo] = await createRankedMembers(server, 'Ana', 'Bea', 'Cleo', 'Dora');
  const page = await openPhone(sam);
  await expectTopCard(page, 'Ana');

  await setAirplaneMode(page, true);
  await pressDeckButton(page, 'Like');
  await pressDeckButton(page, 'Pass');
  await pressDeckButton(page, 'Like');
  await page.reload();
  await expect(page.getByText('Offline · 3 swipes waiting')).toBeVisible();
  await expect(getLikesCounter(page)).toContainText('23 left');
  await expectStoredSwipes(server, sam, []);

  await setAirplaneMode(page, false);
  await expectStoredSwipes(server, sam, [
    [ana.id, 'like'],
    [bea.id, 'pass'],
    [cleo.id, 'like'],
  ]);
  expect(await server.readDocument(`balances/${sam.id}`)).toMatchObject({ likesToday: 2 });
  await expectTopCard(page, 'Dora');
});

test('each drag and each press of a double tap stores one swipe', async ({ server, openPhone }) => {
  const sam = await server.createMember({ name: 'Sam' });
  const members = await createRankedMembers(server, 'Ana', 'Bea', 'Cleo', 'Dora', 'Eva');
  const page = await openPhone(sam);

  for (const [name, offsetX, offsetY] of [
    ['Ana', 160, 0],
    ['Bea', -160, 0],
    ['Cleo', 0, -200],
  ]) {
    await expectTopCard(page, name);
    await dragTopCard(page, offsetX, offsetY);
    await page.mouse.up();
  }
  await expectTopCard(page, 'Dora');
  await page.getByRole('button', { name: 'Pass' }).dblclick();

  const kinds = ['like', 'pass', 'super', 'pass', 'pass'];
  await expectStoredSwipes(
    server,
    sam,
    members.map(({ id }, index) => [id, kinds[index]]),
  );
});

test('a tap pages through the photos, and a drag that springs back does not', async ({
  server,
  openPhone,
}) => {
  await createRankedMembers(server, { name: 'Ana', photoAgesInDays: [3, 20, 40] });
  const page = await openPhone(await server.createMember({ name: 'Sam' }));
  await expect(getTopCard(page).getByText('Taken 3 days ago')).toBeVisible();

  await dragTopCard(page, 10, 120);
  await page.mouse.up();
  await page.getByRole('button', { name: 'Next photo' }).click();
  await expect(getTopCard(page).getByText('Taken 20 days ago')).toBeVisible();
});

test('both members see the Match modal once, with a haptic', async ({ server, openPhone }) => {
  const sam = await server.createMember({ name: 'Sam' });
  const [maya] = await createRankedMembers(server, 'Maya');
  await server.call(maya, 'sendSwipe', { toId: sam.id, kind: 'like' });
  const samPage = await openPhone(sam);
  await openTopProfile(samPage);
  await expect(samPage.getByText('Why you’re seeing Maya')).toBeVisible();
  await pressDeckButton(samPage, 'Like');

  await expect(samPage.getByText('You and Maya matched')).toBeVisible();
  expect(await readPlayedHaptics(samPage)).toContain('success');
  await samPage.getByRole('button', { name: 'Keep browsing' }).click();
  await expect(samPage.getByText('You and Maya matched')).toBeHidden();
  await expectEmptyDeck(samPage);

  const mayaPage = await openPhone(maya);
  await expect(mayaPage.getByText('You and Sam matched')).toBeVisible();
  await mayaPage.getByRole('button', { name: 'Send message' }).click();
  const matchPath = `matches/${[sam.id, maya.id].sort().join('_')}`;
  await expect.poll(() => server.readDocument(matchPath)).toMatchObject({ unseenBy: [] });
});

test('queued likes that arrive over quota return their cards and open the Paywall', async ({
  server,
  openPhone,
  allowConsoleErrors,
}) => {
  allowConsoleErrors(/status of 400/);
  const sam = await server.createMember({ name: 'Sam' });
  await createRankedMembers(server, 'Ana', 'Bea');
  const page = await openPhone(sam);
  await expectTopCard(page, 'Ana');
  await setAirplaneMode(page, true);
  await pressDeckButton(page, 'Like');
  await server.collections.balances.doc(sam.id).update({ likesToday: 25 });

  await setAirplaneMode(page, false);
  await expect(getSubscribeButton(page)).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();
  await expectTopCard(page, 'Ana');
  await expectStoredSwipes(server, sam, []);
});

test('a preferred badge reranks the deck at once', async ({ server, openPhone }) => {
  await createRankedMembers(server, 'Ana', { name: 'Bea', identityBadgeIds: ['bookworm'] });
  const page = await openPhone(await server.createMember({ name: 'Sam' }));
  await expectTopCard(page, 'Ana');

  await pressDeckButton(page, 'Filters');
  await page.getByRole('button', { name: /Preferred badges/ }).click();
  await page.getByRole('checkbox', { name: 'Bookworm' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Save filters' }).click();
  await expectTopCard(page, 'Bea');
});

test('a new super liker reaches the top without a restart', async ({ server, openPhone }) => {
  const sam = await server.createMember({ name: 'Sam' });
  const [, bea] = await createRankedMembers(server, 'Ana', 'Bea');
  const page = await openPhone(sam);
  await expectTopCard(page, 'Ana');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Notify me' }).click();
  await page.getByRole('tab', { name: 'Discover' }).click();
  const pushTokens = getPushTokens(server.context).where('userId', '==', sam.id);
  await expect.poll(async () => (await pushTokens.get()).size).toBe(1);

  await server.call(bea, 'sendSwipe', { toId: sam.id, kind: 'super' });
  await expectTopCard(page, 'Bea');
  await expect(getTopCard(page).getByText('Super liked you')).toBeVisible();
});
