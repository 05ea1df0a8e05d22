import { CHAT_LIMITS } from '@daylit/domain/limits/chat';
import { readQuery } from '@daylit/functions/core/documents';
import { range } from 'es-toolkit';
import { setLogLevel } from 'firebase/firestore';
import { expect, onTestFinished, test, vi } from 'vitest';
import * as apiClient from '../../../src/services/apiClient';
import { deliverMessage } from '../../../src/store/conversations/deliverMessage';
import { setMemberStatus } from '../../support/chatFixtures';
import { createRulesEnvironment } from '../../support/createRulesEnvironment';
import { expectRefusal } from '../../support/expectRefusal';
import { createChat } from './chatHelpers';

const { maxMessagesPerWindow, messageWindowMs, maxMessageLength } = CHAT_LIMITS;

/** Runs the app's delivery code as Sam, against the real rules and the in-process server. */
async function createSender() {
  setLogLevel('silent');
  const chat = await createChat();
  const { server, sam, matchId } = chat;
  const environment = await createRulesEnvironment(server.projectId);
  const requestSpy = vi
    .spyOn(apiClient, 'sendRequest')
    .mockImplementation(async (_functions, { operation, input }) => ({
      result: await server.call(sam, operation, input),
      serverTime: server.clock.getTime(),
    }));
  onTestFinished(() => {
    requestSpy.mockRestore();
    return environment.cleanup();
  });

  const firebase = {
    firestore: environment.authenticatedContext(sam.id).firestore(),
    auth: { authStateReady: () => Promise.resolve(), currentUser: { uid: sam.id } },
  };
  const services = { userId: sam.id, ports: { firebase } };
  const dispatch = (action) => typeof action === 'function' && action(dispatch, null, services);

  return {
    ...chat,
    requestSpy,
    sendText: (messageId: string, text = messageId) =>
      dispatch(deliverMessage(messageId, { matchId, text })),
    setCounter: (counter) => server.firestore.doc(`messageCounters/${sam.id}`).set(counter),
    readTexts: async () =>
      (await readQuery(server.firestore.collection('messages').orderBy('createdAt'))).map(
        (message) => message.text,
      ),
  };
}

test('stores a burst in order without calling the server', async () => {
  const { sendText, readTexts, requestSpy } = await createSender();
  const texts = range(12).map(String);
  for (const text of texts) await sendText(text);
  expect(await readTexts()).toEqual(texts);
  expect(requestSpy).not.toHaveBeenCalled();
});

test('counts a resend after a lost acknowledgement as delivered', async () => {
  const { sendText, readTexts } = await createSender();
  await sendText('A');
  await sendText('A');
  expect(await readTexts()).toEqual(['A']);
});

test('counts that resend as delivered even when the match has ended since', async () => {
  const { server, sam, maya, sendText } = await createSender();
  await sendText('A');
  await server.call(maya, 'unmatchMember', { userId: sam.id });
  await expect(sendText('A')).resolves.toBeUndefined();
});

test('names an ended conversation as the cause of a denial', async () => {
  const { server, sam, maya, sendText } = await createSender();
  await server.call(maya, 'unmatchMember', { userId: sam.id });
  await expectRefusal(sendText('A'), 'conversationEnded');
});

test.each([
  ['maya', 'peerUnavailable'],
  ['sam', 'accountSuspended'],
])('refuses while %s is suspended with %s', async (memberName, code) => {
  const sender = await createSender();
  await setMemberStatus(sender.server, sender[memberName], 'suspended');
  await expectRefusal(sender.sendText('A'), code);
});

test('stops retrying a message that the rules never accept', async () => {
  const { sendText } = await createSender();
  await expectRefusal(sendText('A', 'a'.repeat(maxMessageLength + 1)), 'messageRejected');
});

test('drains a queue across a counter that filled up slowly', async () => {
  const { server, sendText, setCounter, readTexts } = await createSender();
  const resetAt = server.clock.getTime() - messageWindowMs;
  await setCounter({ messageCount: maxMessagesPerWindow - 1, resetAt });
  for (const text of ['A', 'B', 'C']) await sendText(text);
  expect(await readTexts()).toEqual(['A', 'B', 'C']);
});

test('says how long to wait when the counter filled up within the window', async () => {
  const { server, sendText, setCounter } = await createSender();
  await setCounter({ messageCount: maxMessagesPerWindow, resetAt: server.clock.getTime() - 1000 });
  const refusal = await expectRefusal(sendText('A'), 'messageLimit');
  expect(refusal.retryAfterMs).toBe(messageWindowMs - 1000);
});
