import { expect, test } from 'vitest';
import { startGame } from '../../support/chatFixtures';
import { createChat } from './chatHelpers';

async function createChatWithDevices() {
  const chat = await createChat();
  const { server, sam, maya } = chat;
  for (const member of [sam, maya])
    await server.call(member, 'registerPushToken', { token: member.id });
  return { ...chat, listPushes: () => server.pushSender.sent.map(({ message }) => message) };
}

test.each([
  ['in order', [0, 1, 2, 3]],
  ['in reverse', [3, 2, 1, 0]],
  ['with the replies first', [1, 3, 2, 0]],
  ['with repeats', [2, 0, 2, 3, 1, 0]],
])('summarizes a conversation whose events arrive %s', async (_name, eventOrder) => {
  const { sam, maya, storeText, runTrigger, readMatch } = await createChat();
  const messageIds = [
    await storeText(sam, 1000),
    await storeText(maya, 2000),
    await storeText(sam, 3000),
    await storeText(maya, 4000, 'See you\nthere'),
  ];
  for (const index of eventOrder) await runTrigger(messageIds[index]);

  expect(await readMatch()).toMatchObject({
    lastMessage: { id: messageIds[3], senderId: maya.id, text: 'See you there', sentAt: 4000 },
    lastActivityAt: 4000,
    firstMessageAt: { [sam.id]: 1000, [maya.id]: 2000 },
    firstReplyAt: { [maya.id]: 2000, [sam.id]: 3000 },
  });
});

test('finds a reply whose event ran before those of both earlier messages', async () => {
  const { sam, maya, storeText, runTrigger, readMatch } = await createChat();
  const messageIds = [
    await storeText(sam, 3000),
    await storeText(sam, 1000),
    await storeText(maya, 2000),
  ];
  for (const messageId of messageIds) await runTrigger(messageId);
  expect((await readMatch()).firstReplyAt).toEqual({ [maya.id]: 2000, [sam.id]: 3000 });
});

test('loses no update when events run simultaneously', async () => {
  const { sam, maya, storeText, runTrigger, readMatch } = await createChat();
  const messageIds = await Promise.all(
    [sam, maya, sam, maya].map((sender, index) => storeText(sender, (index + 1) * 1000)),
  );
  await Promise.all(messageIds.map(runTrigger));
  expect(await readMatch()).toMatchObject({
    lastActivityAt: 4000,
    firstReplyAt: { [maya.id]: 2000, [sam.id]: 3000 },
  });
});

test.each(['before', 'after'])('counts an answer %s the trigger as a reply', async (timing) => {
  const { server, sam, maya, matchId, runTrigger, readMatch, readMessage } = await createChat();
  const messageId = await startGame(server, sam, matchId);
  if (timing === 'after') await runTrigger(messageId);
  await server.call(maya, 'answerGame', { messageId, choices: [0] });
  if (timing === 'before') await runTrigger(messageId);

  const match = await readMatch();
  const { answeredAt } = await readMessage(messageId);
  expect(match.firstReplyAt).toEqual({ [maya.id]: answeredAt.toMillis() });
  expect(match.lastMessage).toMatchObject({ senderId: maya.id, text: 'Answered Two Truths' });
});

test('changes nothing and sends no push once the match has ended', async () => {
  const { server, sam, maya, storeText, runTrigger, readMatch, listPushes } =
    await createChatWithDevices();
  const messageId = await storeText(sam, 1000);
  await server.call(maya, 'unmatchMember', { userId: sam.id });
  const endedMatch = await readMatch();

  await runTrigger(messageId);
  expect(await readMatch()).toEqual(endedMatch);
  expect(listPushes()).toEqual([]);
});

test('sends one push, without the text, for a redelivered event', async () => {
  const { sam, maya, matchId, storeText, runTrigger, listPushes } = await createChatWithDevices();
  const messageId = await storeText(sam, 1000, 'My address is 12 Harbour Street');
  await runTrigger(messageId);
  await runTrigger(messageId);

  expect(listPushes()).toEqual([
    {
      id: `message-${messageId}`,
      recipientId: maya.id,
      kind: 'message',
      title: 'Sam',
      body: 'Sent you a message.',
      matchId,
    },
  ]);
});

test('sends one push for a game and one for its replayed answer', async () => {
  const { server, sam, maya, matchId, runTrigger, listPushes } = await createChatWithDevices();
  const messageId = await startGame(server, sam, matchId);
  await runTrigger(messageId);
  const options = { operationId: 'answer-operation' };
  await server.call(maya, 'answerGame', { messageId, choices: [0] }, options);
  await server.call(maya, 'answerGame', { messageId, choices: [0] }, options);

  expect(listPushes()).toMatchObject([
    { recipientId: maya.id, kind: 'game', body: 'Wants to play Two Truths.' },
    { recipientId: sam.id, kind: 'game', body: 'Answered your Two Truths. See how it went.' },
  ]);
});

test('sends no push to a member who turned message notifications off', async () => {
  const { server, sam, maya, storeText, runTrigger, listPushes } = await createChatWithDevices();
  await server.collections.users.doc(maya.id).update({ 'notifications.message': false });
  await runTrigger(await storeText(sam, 1000));
  expect(listPushes()).toEqual([]);
});
