import { CHAT_LIMITS } from '@daylit/domain/limits/chat';
import { deleteChatData } from '@daylit/functions/chat/deleteChatData';
import { readQuery } from '@daylit/functions/core/documents';
import { expect, test } from 'vitest';
import { createTinyImage } from '../../../dev/seed/createMember';
import { captureFreshPhoto } from '../../../dev/seed/memberOperations';
import { buildGuessStory, startGame } from '../../support/chatFixtures';
import { expectRefusal } from '../../support/expectRefusal';
import { sendSwipe } from '../discovery/discoveryHelpers';
import { createChat } from './chatHelpers';
import { storeReadMarkers } from './storeReadMarkers';

const FULL_COUNTS = { matches: 1, messages: 2, gameSolutions: 1, readMarkers: 2 };

async function createUsedChat() {
  const chat = await createChat({ uploadCount: 1 });
  const { server, sam, maya, matchId } = chat;
  await chat.storeText(sam, 1000);
  const gameId = await startGame(server, maya, matchId, buildGuessStory(maya.uploadIds[0]));
  await storeReadMarkers(server, sam, maya);
  return { ...chat, gameId };
}

async function endAndPurge({ server, sam, maya }, delayMs = CHAT_LIMITS.endedMatchRetentionMs) {
  await server.call(sam, 'unmatchMember', { userId: maya.id });
  server.clock.advanceTime(delayMs);
  await server.runJob('purgeEndedConversations');
}

async function countDocuments(server) {
  const entries = Object.keys(FULL_COUNTS).map(async (name) => [
    name,
    (await readQuery(server.firestore.collection(name))).length,
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

test('keeps an ended conversation until the retention period is over', async () => {
  const chat = await createUsedChat();
  await endAndPurge(chat, CHAT_LIMITS.endedMatchRetentionMs - 1);
  expect(await countDocuments(chat.server)).toEqual(FULL_COUNTS);
});

test('deletes every document of an ended conversation after the retention period', async () => {
  const chat = await createUsedChat();
  await endAndPurge(chat);
  expect(await countDocuments(chat.server)).toEqual({
    matches: 0,
    messages: 0,
    gameSolutions: 0,
    readMarkers: 0,
  });
});

test('never purges an active conversation', async () => {
  const { server } = await createUsedChat();
  server.clock.advanceTime(2 * CHAT_LIMITS.endedMatchRetentionMs);
  await server.runJob('purgeEndedConversations');
  expect(await countDocuments(server)).toEqual(FULL_COUNTS);
});

test('removes a file that only a purged game held', async () => {
  const chat = await createUsedChat();
  const { server, maya } = chat;
  const { id, storagePath } = await server.readDocument(`uploads/${maya.uploadIds[0]}`);
  await server.call(maya, 'deleteOwnImage', { kind: 'upload', id });
  await endAndPurge(chat);
  expect(server.mediaStore.files.has(storagePath)).toBe(false);
});

test('does not let a repeated like re-create a purged match', async () => {
  const chat = await createChat();
  const { server, sam, maya } = chat;
  await endAndPurge(chat);
  for (const { id } of [sam, maya]) {
    await captureFreshPhoto(server.context, id, await createTinyImage());
  }
  await expectRefusal(sendSwipe(server, maya, sam, 'like'), 'memberUnavailable');
  expect(await chat.readMatch()).toBeUndefined();
});

test("keeps only the messages and the match when a member's chat data is deleted", async () => {
  const { server, maya } = await createUsedChat();
  await deleteChatData(server.context, maya.id);
  expect(await countDocuments(server)).toEqual({
    ...FULL_COUNTS,
    gameSolutions: 0,
    readMarkers: 0,
  });
});

test("removes the photo placeholder from a deleted member's games", async () => {
  const { server, maya, gameId, readMessage } = await createUsedChat();
  await deleteChatData(server.context, maya.id);
  expect((await readMessage(gameId)).payload.photo).toBeNull();
});
