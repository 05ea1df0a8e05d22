import { fillFields, getGameCard, openChat, openGameComposer } from '../support/browser/chat';
import { expect, test } from '../support/browser/fixtures';
import { purchasePack } from '../support/browser/purchases';
import { pressButton } from '../support/browser/signUp';
import { createMatchedPair, startGame } from '../support/chatFixtures';

const STATEMENTS = {
  'First truth': 'I have run a night marathon',
  'Second truth': 'I keep bees',
  'The lie': 'I grew up on a houseboat',
};

/** Maya is in the composer of `gameName`, and Sam is in their chat. */
async function openBothPhones(server, openPhone, gameName: string) {
  const { sam, maya, matchId } = await createMatchedPair(server, { uploadCount: 1 });
  const [mayaPage, samPage] = await Promise.all([openPhone(maya), openPhone(sam)]);
  await Promise.all([openChat(mayaPage, 'Sam'), openChat(samPage, 'Maya')]);
  await openGameComposer(mayaPage, gameName);

  const messages = server.firestore.collection('messages').where('channelId', '==', matchId);
  return {
    mayaPage,
    mayaCard: getGameCard(mayaPage, gameName),
    samCard: getGameCard(samPage, gameName),
    readGameStates: async () => (await messages.get()).docs.map((message) => message.get('state')),
  };
}

async function pickOptions(scope, optionIndexes: number[]) {
  for (const [pairIndex, optionIndex] of optionIndexes.entries()) {
    await scope.getByRole('radiogroup').nth(pairIndex).getByRole('radio').nth(optionIndex).click();
  }
}

test('acceptance 9: Two Truths is answered in the chat, and both see the reveal', async ({
  server,
  openPhone,
}) => {
  const game = await openBothPhones(server, openPhone, 'Two Truths');
  await fillFields(game.mayaPage, STATEMENTS);
  await pressButton(game.mayaPage, 'Send game');
  await expect(game.mayaCard).toContainText('Waiting for Sam');

  await game.samCard.getByRole('radio', { name: 'I grew up on a houseboat' }).click();
  expect(await game.readGameStates()).toEqual(['open']);
  await pressButton(game.samCard, 'Lock in my answer');

  await expect(game.samCard).toContainText('You found the lie');
  await expect(game.samCard).toContainText('I grew up on a houseboatYour guessLIE');
  await expect(game.mayaCard).toContainText('Sam found the lie');
  await expect(game.mayaCard).toContainText('I grew up on a houseboatSam’s guessLIE');
  expect(await game.readGameStates()).toEqual(['answered']);
});

test('This or That is answered in the chat, and both see where they agree', async ({
  server,
  openPhone,
}) => {
  const game = await openBothPhones(server, openPhone, 'This or That');
  await pickOptions(game.mayaPage, [0, 0, 1, 1, 0]);
  await pressButton(game.mayaPage, 'Send game');
  await pickOptions(game.samCard, [0, 1, 1, 0, 0]);
  await pressButton(game.samCard, 'Lock in my answer');

  for (const card of [game.samCard, game.mayaCard]) {
    await expect(card).toContainText('You agree on 3 of 5');
    await expect(card.getByText('Both of you')).toHaveCount(3);
  }
  expect(await game.readGameStates()).toEqual(['answered']);
});

test('Guess the Story is answered in the chat, and both see the true story', async ({
  server,
  openPhone,
}) => {
  const game = await openBothPhones(server, openPhone, 'Guess the Story');
  await game.mayaPage.getByRole('radio', { name: /^Photo 1/ }).click();
  await fillFields(game.mayaPage, {
    'The true story': 'I missed the last bus',
    'First made-up story': 'I won a raffle',
    'Second made-up story': 'My aunt lives here',
  });
  await pressButton(game.mayaPage, 'Send game');

  await expect(game.samCard.locator('img[src^="http"]')).toHaveJSProperty('complete', true);
  await game.samCard.getByRole('radio', { name: 'I won a raffle' }).click();
  await pressButton(game.samCard, 'Lock in my answer');

  for (const card of [game.samCard, game.mayaCard]) {
    await expect(card).toContainText('missed the true story');
    await expect(card).toContainText('I missed the last busTRUE');
  }
  expect(await game.readGameStates()).toEqual(['answered']);
});

test('a second round without a credit is sent after a purchase', async ({ server, openPhone }) => {
  const { sam, matchId } = await createMatchedPair(server);
  await startGame(server, sam, matchId);
  const page = await openPhone(sam);
  await openChat(page, 'Maya');
  await pressButton(page, 'Play a game');
  await pressButton(page, /^Two Truths.*1 credit$/);
  await fillFields(page, STATEMENTS);
  await pressButton(page, 'Get credits and send');
  await purchasePack(page);

  await expect(getGameCard(page, 'Two Truths')).toHaveCount(2);
  await expect(page.getByText('Sent', { exact: true })).toBeVisible();
});
