import { CHAT_LIMITS } from '@daylit/domain/limits/chat';
import { getMatchId } from '@daylit/domain/model/matching';
import { buildMatch } from '@daylit/functions/matches/createMatch';
import { memoize } from 'es-toolkit';
import { increment, serverTimestamp, Timestamp } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createSeededEnvironment } from './createSeededEnvironment';
import { isAllowed } from './isAllowed';

const { maxMessageLength, maxMessagesPerWindow } = CHAT_LIMITS;
const PEER_IDS = ['maya', 'exMatch', 'suspended', 'nearLimit', 'atLimit', 'reader'];

let environment;
const getClient = memoize((userId: string) => environment.authenticatedContext(userId).firestore());

beforeAll(async () => {
  const users = ['sam', 'stranger', ...PEER_IDS].map((id) => [`users/${id}`, { status: 'active' }]);
  const matches = PEER_IDS.map((id) => [
    `matches/${getMatchId('sam', id)}`,
    buildMatch('sam', id, 0),
  ]);
  environment = await createSeededEnvironment({
    ...Object.fromEntries([...users, ...matches]),
    'users/suspended': { status: 'suspended' },
    'matches/exMatch_sam': { ...buildMatch('sam', 'exMatch', 0), state: 'unmatched' },
    'messageCounters/nearLimit': { messageCount: maxMessagesPerWindow - 1 },
    'messageCounters/atLimit': { messageCount: maxMessagesPerWindow },
  });
});

afterAll(() => environment.cleanup());

function buildMessage(senderId: string, peerId: string, overrides = {}) {
  return {
    id: randomUUID(),
    channelId: getMatchId(senderId, peerId),
    senderId,
    kind: 'text',
    text: 'Hello',
    createdAt: serverTimestamp(),
    ...overrides,
  };
}

/** Writes `messages` in one batch with one increment of the writer's counter. */
function canWriteMessages(writerId: string, ...messages) {
  const client = getClient(writerId);
  const batch = client.batch();
  for (const message of messages) batch.set(client.doc(`messages/${message.id}`), message);
  const counter = { messageCount: increment(1), lastMessageId: messages[0].id };
  batch.set(client.doc(`messageCounters/${writerId}`), counter, { merge: true });
  return isAllowed(batch.commit());
}

describe('a text message', () => {
  test.each([
    ['letters', 'a'.repeat(maxMessageLength)],
    ['right-to-left letters', 'ش'.repeat(maxMessageLength)],
    ['emoji', '🐝'.repeat(maxMessageLength / 2)],
  ])('is allowed with the maximum length in %s', async (_name, text) => {
    expect(await canWriteMessages('sam', buildMessage('sam', 'maya', { text }))).toBe(true);
  });

  test.each([
    ['text over the maximum length', { text: 'a'.repeat(maxMessageLength + 1) }],
    ['emoji over the maximum length', { text: '🐝'.repeat(maxMessageLength / 2 + 1) }],
    ['blank text', { text: ' \n ' }],
    ['text that is not a string', { text: { html: '<b>' } }],
    ['a client time', { createdAt: Timestamp.fromMillis(1000) }],
    ['another sender', { senderId: 'maya' }],
    ['the kind game', { kind: 'game' }],
    ['an extra field', { state: 'answered' }],
  ])('is denied with %s', async (_name, overrides) => {
    expect(await canWriteMessages('sam', buildMessage('sam', 'maya', overrides))).toBe(false);
  });

  test.each([
    ['stranger', 'sam'],
    ['exMatch', 'sam'],
    ['sam', 'exMatch'],
    ['suspended', 'sam'],
    ['sam', 'suspended'],
  ])('is denied from %s to %s', async (senderId, peerId) => {
    expect(await canWriteMessages(senderId, buildMessage(senderId, peerId))).toBe(false);
  });

  test("is denied in other members' conversations", async () => {
    const message = buildMessage('sam', 'maya', { senderId: 'stranger' });
    expect(await canWriteMessages('stranger', message)).toBe(false);
  });

  test('cannot be edited by its sender', async () => {
    const message = buildMessage('sam', 'maya');
    expect(await canWriteMessages('sam', message)).toBe(true);
    expect(await canWriteMessages('sam', { ...message, text: 'Edited' })).toBe(false);
  });
});

describe('the message counter', () => {
  test('admits the last message of the window and no more', async () => {
    expect(await canWriteMessages('nearLimit', buildMessage('nearLimit', 'sam'))).toBe(true);
    expect(await canWriteMessages('nearLimit', buildMessage('nearLimit', 'sam'))).toBe(false);
  });

  test('must be incremented with each message', async () => {
    const message = buildMessage('sam', 'maya');
    expect(await isAllowed(getClient('sam').doc(`messages/${message.id}`).set(message))).toBe(
      false,
    );
  });

  test('covers one message per increment', async () => {
    const messages = [buildMessage('sam', 'maya'), buildMessage('sam', 'maya')];
    expect(await canWriteMessages('sam', ...messages)).toBe(false);
  });

  test.each([
    ['reset by its owner', 'atLimit', 'atLimit', { messageCount: 1 }],
    ['given a reset time by its owner', 'sam', 'sam', { messageCount: increment(1), resetAt: 0 }],
    ['incremented by another member', 'maya', 'sam', { messageCount: increment(1) }],
  ])('cannot be %s', async (_name, writerId, ownerId, changes) => {
    const counter = getClient(writerId).doc(`messageCounters/${ownerId}`);
    const write = counter.set({ lastMessageId: 'A', ...changes }, { merge: true });
    expect(await isAllowed(write)).toBe(false);
  });
});

describe('a read marker', () => {
  function canWriteMarker(writerId: string, userId: string, peerId: string, overrides = {}) {
    const marker = getClient(writerId).doc(`readMarkers/${userId}_${peerId}`);
    return isAllowed(marker.set({ userId, peerId, readAt: 1000, ...overrides }));
  }

  test('moves only forward', async () => {
    expect(await canWriteMarker('reader', 'reader', 'sam', { readAt: 1000 })).toBe(true);
    expect(await canWriteMarker('reader', 'reader', 'sam', { readAt: 2000 })).toBe(true);
    expect(await canWriteMarker('reader', 'reader', 'sam', { readAt: 1999 })).toBe(false);
  });

  test('cannot be written by the peer', async () => {
    expect(await canWriteMarker('maya', 'sam', 'maya')).toBe(false);
  });

  test.each(['stranger', 'exMatch', 'suspended'])('is denied for %s', async (userId) => {
    expect(await canWriteMarker(userId, userId, 'sam')).toBe(false);
  });

  test.each([
    ['a time that is not an integer', { readAt: 'now' }],
    ['a peer other than the one in its id', { peerId: 'reader' }],
    ['an extra field', { note: 'Hello' }],
  ])('is denied with %s', async (_name, overrides) => {
    expect(await canWriteMarker('sam', 'sam', 'maya', overrides)).toBe(false);
  });
});
