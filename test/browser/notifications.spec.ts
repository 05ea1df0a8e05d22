import { getPushTokens } from '@daylit/functions/notifications/pushTokens';
import { sendPush } from '@daylit/functions/notifications/sendPush';
import { getBubbles, getMessageInput, openChat } from '../support/browser/chat';
import { expect, test } from '../support/browser/fixtures';
import { pressSettingsRow } from '../support/browser/pressSettingsRow';
import { pressButton } from '../support/browser/signUp';
import { createMatchedPair, storeConversation } from '../support/chatFixtures';

function getBanner(page) {
  return page.getByRole('button', { name: /^Notification:/ });
}

function expectTokenCount(server, member, expectedCount) {
  const query = getPushTokens(server.context).where('userId', '==', member.id);
  return expect.poll(async () => (await query.get()).size).toBe(expectedCount);
}

async function allowNotifications(server, page, member) {
  await pressSettingsRow(page, 'Notifications');
  await pressButton(page, 'Allow notifications');
  await expectTokenCount(server, member, 1);
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
}

test('a message push opens its chat', async ({ server, openPhone }) => {
  const { sam, maya, matchId } = await createMatchedPair(server);
  const page = await openPhone(sam);
  await allowNotifications(server, page, sam);

  await storeConversation(server, matchId, [[maya, 'Hello Sam']]);
  await getBanner(page).click();

  await expect(getBubbles(page)).toContainText(['Hello Sam']);
});

test('a push for the open chat is not displayed', async ({ server, openPhone }) => {
  const { sam, matchId } = await createMatchedPair(server);
  const page = await openPhone(sam);
  await allowNotifications(server, page, sam);
  await openChat(page, 'Maya');
  const message = { recipientId: sam.id, kind: 'message', body: 'Sent you a message.' };

  await sendPush(server.context, { ...message, id: 'first', title: 'Maya', matchId });
  await sendPush(server.context, { ...message, id: 'second', title: 'Noor', matchId: 'other' });

  await expect(getBanner(page).filter({ hasText: 'Noor' })).toBeVisible();
  expect(await getBanner(page).count()).toBe(1);
});

test('a push opens its chat from a cold start', async ({ server, openPhone }) => {
  const { sam, matchId } = await createMatchedPair(server);
  const launchMessage = {
    id: 'push',
    recipientId: sam.id,
    kind: 'message',
    title: 'Maya',
    body: '',
    matchId,
  };

  const page = await openPhone(sam, { device: { launchMessage } });

  await expect(getMessageInput(page)).toBeVisible();
});

test('a photo reminder opens the camera', async ({ server, openPhone }) => {
  const sam = await server.createMember();
  const launchMessage = {
    id: 'push',
    recipientId: sam.id,
    kind: 'photoReminder',
    title: '',
    body: '',
  };

  const page = await openPhone(sam, { device: { launchMessage } });

  await expect(page.getByRole('button', { name: 'Take photo' })).toBeVisible();
});

test('signing out removes the push token', async ({ server, openPhone }) => {
  const sam = await server.createMember();
  const page = await openPhone(sam);
  await allowNotifications(server, page, sam);

  await pressSettingsRow(page, 'Sign out');

  await expectTokenCount(server, sam, 0);
});

test('a notification kind can be switched off', async ({ server, openPhone }) => {
  const sam = await server.createMember();
  const page = await openPhone(sam);

  await pressSettingsRow(page, 'Notifications');
  await page.getByRole('switch', { name: /^Games/ }).click();

  await expect
    .poll(async () => (await server.readDocument(`users/${sam.id}`)).notifications.game)
    .toBe(false);
});
