import { MINUTE_MS } from '@daylit/domain/time';
import { buildMatch } from '@daylit/functions/matches/createMatch';
import { range } from 'es-toolkit';
import { writeMessages } from '../../dev/seed/seedMessages';
import {
  getBubbles,
  getGameCard,
  getMatchEntry,
  getMessageInput,
  getMessageList,
  openChat,
  openMatches,
  sendText,
} from '../support/browser/chat';
import { setAirplaneMode } from '../support/browser/device';
import { expect, test } from '../support/browser/fixtures';
import { pressButton } from '../support/browser/signUp';
import {
  createMatchedPair,
  setMemberStatus,
  startGame,
  storeConversation,
} from '../support/chatFixtures';

function readDeviceStorage(page): Promise<string> {
  return page.evaluate(() => Object.values(localStorage).join());
}

async function readStoredTexts(server, matchId: string) {
  const conversation = server.firestore.collection('messages').where('channelId', '==', matchId);
  return (await conversation.orderBy('createdAt').get()).docs.map((message) => message.get('text'));
}

function scrollUntilRendered(page, target, deltaY: number) {
  return expect(async () => {
    await page.mouse.wheel(0, deltaY);
    expect(await target.count()).toBe(1);
  }).toPass({ intervals: [100] });
}

/** Sam's phone, showing a chat in which Maya has written once. */
async function openStartedChat(server, openPhone) {
  const pair = await createMatchedPair(server);
  await storeConversation(server, pair.matchId, [[pair.maya, 'Hello Sam']]);
  const page = await openPhone(pair.sam);
  await openChat(page, 'Maya');
  await expect(getBubbles(page)).toHaveText(['Hello Sam']);
  return { ...pair, page };
}

test('a new message is unread in the list and on the tab until it is opened', async ({
  server,
  openPhone,
}) => {
  const { page, maya, matchId } = await openStartedChat(server, openPhone);
  const unreadTab = page.getByRole('tab', { name: 'Matches, new activity' });
  await pressButton(page, 'Back');
  await expect(getMatchEntry(page, 'Maya')).toHaveAccessibleName(/^Maya, your turn, Hello Sam/);

  await storeConversation(server, matchId, [[maya, 'Coffee?']]);
  await expect(getMatchEntry(page, 'Maya')).toHaveAccessibleName(/unread, your turn, Coffee\?/);
  await expect(unreadTab).toBeVisible();

  await getMatchEntry(page, 'Maya').click();
  await expect(getBubbles(page)).toHaveCount(2);
  await pressButton(page, 'Back');
  await expect(page.getByRole('tab', { name: 'Matches', exact: true })).toBeVisible();
});

test('messages sent offline, with a restart between, arrive once and in order', async ({
  server,
  openPhone,
}) => {
  const { page, matchId } = await openStartedChat(server, openPhone);
  await setAirplaneMode(page, true);
  await sendText(page, 'A');
  await sendText(page, 'B');
  await page.reload();
  await openChat(page, 'Maya');
  await sendText(page, 'C');
  await expect(page.getByText('Sending…')).toBeVisible();

  await setAirplaneMode(page, false);
  await expect(page.getByText('Sent', { exact: true })).toBeVisible();
  await expect(getBubbles(page)).toHaveText(['C', 'B', 'A', 'Hello Sam']);
  expect(await readStoredTexts(server, matchId)).toEqual(['Hello Sam', 'A', 'B', 'C']);
});

test('a message whose acknowledgement was lost does not show as failed', async ({
  server,
  openPhone,
}) => {
  const { page, sam, matchId } = await openStartedChat(server, openPhone);
  await setAirplaneMode(page, true);
  await sendText(page, 'A');
  await sendText(page, 'B');
  const [, id] = /"text":"A"},"id":"([\w-]+)"/.exec(await readDeviceStorage(page));
  await writeMessages(server.context, [
    { id, channelId: matchId, senderId: sam.id, text: 'A', sentAt: Date.now() },
  ]);

  await setAirplaneMode(page, false);
  await expect(page.getByText('Sent', { exact: true })).toBeVisible();
  await expect(getBubbles(page)).toHaveText(['B', 'A', 'Hello Sam']);
  await expect(page.getByText('Not sent')).toHaveCount(0);
});

test('a refused message says why, keeps its text and can be sent again', async ({
  server,
  openPhone,
  allowConsoleErrors,
}) => {
  allowConsoleErrors(/status of 400/);
  const { page, maya, matchId } = await openStartedChat(server, openPhone);
  await setAirplaneMode(page, true);
  await sendText(page, 'Still there?');
  await setMemberStatus(server, maya, 'suspended');
  await setAirplaneMode(page, false);
  await expect(
    page.getByText('Not sent. This person cannot get messages right now.'),
  ).toBeVisible();

  await setMemberStatus(server, maya, 'active');
  await pressButton(page, 'Send again');
  await expect.poll(() => readStoredTexts(server, matchId)).toEqual(['Hello Sam', 'Still there?']);
  await expect(getMessageInput(page)).toBeVisible();
});

test('markup, emoji and right-to-left text stay text', async ({ server, openPhone }) => {
  const { page, matchId } = await openStartedChat(server, openPhone);
  const texts = ['<img src=x><b>bold</b> **stars** &amp;', '👩🏽‍🚀 🇵🇹', 'مرحبا، كيف حالك؟'];
  for (const text of texts) await sendText(page, text);

  await expect.poll(() => readStoredTexts(server, matchId)).toEqual(['Hello Sam', ...texts]);
  await expect(getBubbles(page)).toHaveText([...texts.toReversed(), 'Hello Sam']);
});

test('a prompt fills the composer, and the draft survives a restart', async ({
  server,
  openPhone,
}) => {
  const { page } = await openStartedChat(server, openPhone);
  await page.getByRole('toolbar', { name: 'Prompts' }).getByRole('button').first().click();
  await expect(getMessageInput(page)).toHaveValue(/\?$/);
  const question = await getMessageInput(page).inputValue();

  await pressButton(page, 'Back');
  await expect(getMatchEntry(page, 'Maya')).toContainText('Draft:');
  await page.reload();
  await openChat(page, 'Maya');
  await expect(getMessageInput(page)).toHaveValue(question);
});

test('scrolling back loads an older game, which stays live', async ({ server, openPhone }) => {
  const { sam, maya, matchId } = await createMatchedPair(server);
  const messageId = await startGame(server, sam, matchId);
  await storeConversation(
    server,
    matchId,
    range(1, 41).map((number) => [maya, `Message ${number}`]),
    Date.now() + MINUTE_MS,
  );
  const page = await openPhone(sam);
  await openChat(page, 'Maya');
  const oldestGame = getGameCard(page, 'Two Truths');
  await expect(getBubbles(page).first()).toHaveText('Message 40');
  await expect(oldestGame).toHaveCount(0);

  await getMessageList(page).hover();
  await scrollUntilRendered(page, oldestGame, -1200);
  await server.call(maya, 'answerGame', { messageId, choices: [0] });
  await expect(oldestGame).toContainText('Maya missed the lie');
});

test('an unmatch removes the chat for one member and ends it for the other', async ({
  server,
  openPhone,
}) => {
  const { page: samPage, maya } = await openStartedChat(server, openPhone);
  const mayaPage = await openPhone(maya);
  await openChat(mayaPage, 'Sam');
  await pressButton(mayaPage, 'Chat options');
  await pressButton(mayaPage, 'Unmatch');
  await pressButton(mayaPage.getByLabel('Unmatch Sam?'), 'Unmatch');

  await expect(mayaPage.getByText('No matches yet')).toBeVisible();
  await expect(samPage.getByRole('heading', { name: 'This conversation has ended' })).toBeVisible();
  for (const page of [samPage, mayaPage]) {
    await expect.poll(() => readDeviceStorage(page)).not.toContain('Hello Sam');
  }
});

test('the Match modal opens the chat', async ({ server, openPhone }) => {
  const sam = await server.createMember({ name: 'Sam' });
  await server.createMatch(sam, await server.createMember({ name: 'Maya' }), {
    isAcknowledged: false,
  });
  const page = await openPhone(sam);
  await pressButton(page, 'Send message');
  await expect(page.getByText('Say hello to Maya')).toBeVisible();
  await sendText(page, 'Hello Maya');

  await pressButton(page, 'Back');
  await openMatches(page);
  await expect(getMatchEntry(page, 'Maya')).toContainText('You: Hello Maya');
});

test('scrolling the Matches list loads an older conversation', async ({ server, openPhone }) => {
  const { sam, maya, matchId } = await createMatchedPair(server);
  await storeConversation(server, matchId, [[maya, 'Hello Sam']], Date.now() - MINUTE_MS);
  const endedMatches = range(25).map((index) => ({
    ...buildMatch(sam.id, `former${index}`, Date.now()),
    state: 'unmatched',
    unseenBy: [],
  }));
  await Promise.all(
    endedMatches.map((match) => server.collections.matches.doc(match.id).set(match)),
  );
  const page = await openPhone(sam);
  await openMatches(page);

  await getMatchEntry(page, 'Former match').first().hover();
  await scrollUntilRendered(page, getMatchEntry(page, 'Maya'), 1200);
  await expect(getMatchEntry(page, 'Maya')).toHaveAccessibleName(/unread/);
});
