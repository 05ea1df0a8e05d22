import { MAX_PUSH_DEVICES } from '@daylit/domain/limits/requests';
import { sendPush } from '@daylit/functions/notifications/sendPush';
import { beforeEach, expect, test } from 'vitest';
import { createTestServer } from '../../support/createTestServer';

let server, member;

beforeEach(async () => {
  server = createTestServer();
  member = await server.createMember({ photoAgesInDays: [] });
  await server.call(member, 'registerPushToken', { token: 'phone' });
});

/** Returns the tokens of all pushes sent so far. */
async function sendMatchPush(id = 'match-1') {
  await sendPush(server.context, {
    id,
    recipientId: member.id,
    kind: 'match',
    title: 'Title',
    body: 'Body',
  });
  return server.pushSender.sent.map(({ token }) => token);
}

test('a push is sent once per id', async () => {
  await sendMatchPush();
  expect(await sendMatchPush()).toEqual(['phone']);
});

test('a kind that the member switched off is not sent', async () => {
  await server.collections.users.doc(member.id).update({ 'notifications.match': false });
  expect(await sendMatchPush()).toEqual([]);
});

test('a signed-out phone can remove its token', async () => {
  await server.call(null, 'unregisterPushToken', { token: 'phone' });
  expect(await sendMatchPush()).toEqual([]);
});

test('a phone belongs to the account that registered it last', async () => {
  await server.call(await server.createMember(), 'registerPushToken', { token: 'phone' });
  expect(await sendMatchPush()).toEqual([]);
});

test('a token that the push service rejects is removed', async () => {
  server.pushSender.invalidTokens.add('phone');
  await sendMatchPush();
  server.pushSender.invalidTokens.clear();
  expect(await sendMatchPush('match-2')).toEqual([]);
});

test('a device over the limit replaces the oldest one', async () => {
  for (let index = 0; index < MAX_PUSH_DEVICES; index++) {
    server.clock.advanceTime(1);
    await server.call(member, 'registerPushToken', { token: `device-${index}` });
  }
  const tokens = await sendMatchPush();
  expect(tokens).toHaveLength(MAX_PUSH_DEVICES);
  expect(tokens).not.toContain('phone');
});
