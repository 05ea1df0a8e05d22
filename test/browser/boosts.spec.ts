import { createRankedMembers, expectTopCard } from '../support/browser/deck';
import { expect, test } from '../support/browser/fixtures';
import {
  finishBoost,
  openBoostSheet,
  purchasePack,
  purchasePlus,
} from '../support/browser/purchases';

test('acceptance 11: a second boost cannot start until 30 minutes have passed', async ({
  server,
  openPhone,
}) => {
  const [sam, maya] = await createRankedMembers(server, 'Sam', 'Maya');
  await server.grantCredits(sam, { boosts: 2 });
  const page = await openPhone(sam);
  const startButton = page.getByRole('button', { name: 'Start boost' });
  await openBoostSheet(page);
  await startButton.click();
  await expect(page.getByRole('timer')).toBeVisible();

  await page.reload();
  await page.getByRole('button', { name: 'Boost running, 30 minutes left' }).click();
  await expect(page.getByRole('timer')).toHaveText(/^29:\d\d$/);
  await expect(startButton).toBeHidden();
  await expect(server.call(sam, 'startBoost')).rejects.toThrow('boostRunning');

  await server.call(maya, 'sendSwipe', { toId: sam.id, kind: 'like' });
  await finishBoost(server, sam);
  const result = page.getByRole('dialog', { name: 'Your boost has finished' });
  await expect(result.getByText('You got 1 like while it ran.')).toBeVisible();
  await result.getByRole('button', { name: 'Done' }).click();
  await startButton.click();
  await expect(page.getByRole('timer')).toBeVisible();
  await expect(page.getByText('0 left', { exact: true })).toBeVisible();
});

test('the weekly boost, from the Paywall, moves a member to the top of a deck', async ({
  server,
  openPhone,
}) => {
  const [maya, , sam] = await createRankedMembers(server, 'Maya', 'Noor', 'Sam');
  const page = await openPhone(sam);
  await openBoostSheet(page);
  await page.getByRole('button', { name: 'Free weekly boost' }).click();
  await purchasePlus(page);
  await page.getByRole('button', { name: 'Start free boost' }).click();
  await expect(page.getByText(/Used this week\. Next on/)).toBeVisible();

  await expectTopCard(await openPhone(maya), 'Sam');
});

test('a boost without a credit opens the Store at boosts and returns', async ({
  server,
  openPhone,
}) => {
  const page = await openPhone(await server.createMember());
  await openBoostSheet(page);
  await page.getByRole('button', { name: 'Get boosts' }).click();
  await purchasePack(page);
  await expect(page.getByRole('button', { name: 'Start boost' })).toBeVisible();
});
