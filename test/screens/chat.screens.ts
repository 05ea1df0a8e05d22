import { DAY_MS, HOUR_MS } from '@daylit/domain/time';
import { captureScreen } from '../support/browser/captureScreen';
import {
  fillFields,
  getBubbles,
  getGameCard,
  getMatchEntry,
  getMessageInput,
  openChat,
  openGameComposer,
  openMatches,
  sendText,
} from '../support/browser/chat';
import { setAirplaneMode } from '../support/browser/device';
import { expect, test } from '../support/browser/fixtures';
import { pressButton } from '../support/browser/signUp';
import {
  buildGuessStory,
  createMatchedPair,
  setMemberStatus,
  startGame,
  storeConversation,
  THIS_OR_THAT,
} from '../support/chatFixtures';

const LONG_NAME = 'Maria Alexandrina da Conceição Fernandes';

async function addMatch(server, member, peerOptions) {
  const peer = await server.createMember(peerOptions);
  return { peer, matchId: await server.createMatch(member, peer) };
}

test('the Matches list and an ended conversation', async ({ server, openPhone }) => {
  const sam = await server.createMember({ name: 'Sam', gender: 'man' });
  const page = await openPhone(sam);
  await openMatches(page);
  await expect(page.getByText('No matches yet')).toBeVisible();
  await captureScreen(page, 'chat-matches-empty');

  for (const name of ['Inês', 'Sol', 'Guilhermina']) await addMatch(server, sam, { name });
  await expect(getMatchEntry(page, 'Guilhermina')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'chat-matches-new');
  await pressButton(page, 'No thanks');

  const maya = await addMatch(server, sam, { name: 'Maya' });
  const amara = await addMatch(server, sam, { name: 'Amara' });
  const maria = await addMatch(server, sam, { name: LONG_NAME });
  const rita = await addMatch(server, sam, { name: 'Rita' });
  const now = Date.now();
  await storeConversation(server, maya.matchId, [
    [maya.peer, 'No spoilers. Is there cake at the end?'],
  ]);
  await storeConversation(
    server,
    amara.matchId,
    [[sam, 'Am I allowed to enter on Sunday?']],
    now - DAY_MS,
  );
  await storeConversation(
    server,
    maria.matchId,
    [[maria.peer, 'Coffee on Saturday, so I can explain why it’s wrong?']],
    now - 3 * DAY_MS,
  );
  await storeConversation(server, rita.matchId, [[rita.peer, 'Hello']], now - 20 * DAY_MS);
  await expect(getMatchEntry(page, 'Rita')).toContainText('Hello');
  await server.call(rita.peer, 'unmatchMember', { userId: sam.id });
  await expect(getMatchEntry(page, 'Rita')).toContainText('ended');
  await captureScreen(page, 'chat-matches-list');

  await getMatchEntry(page, 'Rita').click();
  await expect(page.getByRole('heading', { name: 'This conversation has ended' })).toBeVisible();
  await captureScreen(page, 'chat-matches-ended');
  await pressButton(page, 'Back');

  await getMatchEntry(page, LONG_NAME).click();
  await expect(getBubbles(page)).toHaveCount(1);
  await getMessageInput(page).fill('A message that goes on and on. '.repeat(66));
  await captureScreen(page, 'chat-thread-too-long');
  await pressButton(page, 'Back');

  await setAirplaneMode(page, true);
  await expect(page.getByText('New messages arrive when you reconnect')).toBeVisible();
  await captureScreen(page, 'chat-matches-offline');
});

test('a conversation', async ({ server, openPhone, allowConsoleErrors }) => {
  allowConsoleErrors(/status of 400/);
  const { sam, maya, matchId } = await createMatchedPair(server);
  const page = await openPhone(sam);
  await openChat(page, 'Maya');
  await expect(page.getByText('Say hello to Maya')).toBeVisible();
  await captureScreen(page, 'chat-thread-empty');

  const opening = [
    [maya, 'A fellow bookworm!'],
    [maya, 'What’s on the bedside table at the moment?'],
    [sam, 'Three half-read novels and a trail map'],
  ];
  await storeConversation(server, matchId, opening, Date.now() - 26 * HOUR_MS);
  await startGame(server, maya, matchId);
  await page.getByRole('radio', { name: 'I grew up on a houseboat' }).click();
  await captureScreen(page, 'chat-thread-answering');
  await pressButton(page, 'Lock in my answer');
  await expect(page.getByText('You found the lie')).toBeVisible();

  await pressButton(page, 'Chat options');
  await captureScreen(page, 'chat-thread-menu');
  await pressButton(page, 'Unmatch');
  await expect(page.getByText('Unmatch Maya?')).toBeVisible();
  await captureScreen(page, 'chat-thread-unmatch');
  await pressButton(page, 'Cancel');

  await setAirplaneMode(page, true);
  await sendText(page, 'Wait. You keep bees?');
  await captureScreen(page, 'chat-thread-sending');
  await setMemberStatus(server, maya, 'suspended');
  await setAirplaneMode(page, false);
  await expect(page.getByRole('button', { name: 'Send again' })).toBeVisible();
  await captureScreen(page, 'chat-thread-failed');
});

test('the games', async ({ server, openPhone }) => {
  const { sam, maya, matchId } = await createMatchedPair(server, { uploadCount: 3 });
  const page = await openPhone(maya);
  await openChat(page, 'Sam');

  await startGame(server, sam, matchId, THIS_OR_THAT);
  for (const name of ['Sunrise', 'Sea', 'Coffee', 'Sweet', 'Dogs']) {
    await page.getByRole('radio', { name, exact: true }).click();
  }
  await captureScreen(page, 'chat-game-pairs-answering');
  await pressButton(page, 'Lock in my answer');
  await expect(page.getByText('You agree on 3 of 5')).toBeVisible();
  await expect(getGameCard(page, 'This or That').getByText('Dogs')).toBeVisible();
  await captureScreen(page, 'chat-game-pairs-reveal');

  const messageId = await startGame(server, maya, matchId, buildGuessStory(maya.uploadIds[0]));
  await server.call(sam, 'answerGame', { messageId, choices: [2] });
  await expect(page.getByText('Sam’s guess')).toBeVisible();
  await captureScreen(page, 'chat-game-story-reveal');

  await pressButton(page, 'Play a game');
  await captureScreen(page, 'chat-game-sheet');
  await pressButton(page, /^Two Truths/);
  await captureScreen(page, 'chat-game-truths-composer');
  await pressButton(page, 'Send game');
  await captureScreen(page, 'chat-game-truths-errors');
  await pressButton(page, 'Back');

  await openGameComposer(page, 'This or That');
  await page.getByRole('radio').first().click();
  await captureScreen(page, 'chat-game-pairs-composer');
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');

  await openGameComposer(page, 'Guess the Story');
  await page.getByRole('radio', { name: /^Photo 2/ }).click();
  await fillFields(page, { 'The true story': 'I missed the last bus to take this' });
  await captureScreen(page, 'chat-game-story-composer');
});
