import { seedCases } from '../../dev/seed/seedCases';
import { captureScreen } from '../support/browser/captureScreen';
import { expect, test } from '../support/browser/fixtures';
import { confirmCaseAction, signInToConsole } from '../support/browser/safety';
import { pressButton } from '../support/browser/signUp';
import { createModerator } from '../support/createModerator';

test('signing in', async ({ server, openDesktop, allowConsoleErrors }) => {
  allowConsoleErrors(/status of 400/);
  const page = await openDesktop('console');
  await pressButton(page, 'Send code');
  await expect(page.getByText('Enter your e-mail address.')).toBeVisible();
  await captureScreen(page, 'console-sign-in');

  await signInToConsole(page, server, (await server.createAccount()).email);
  await expect(page.getByText('Moderators only')).toBeVisible();
  await captureScreen(page, 'console-no-access');
});

test('working through the queue', async ({ server, openDesktop }) => {
  const moderator = await createModerator(server);
  await seedCases(server.context, moderator.id);
  const page = await openDesktop('console');
  await signInToConsole(page, server, moderator.email);
  const threatRow = page.getByRole('link', { name: /where I swim/ });
  await expect(threatRow).toBeVisible();
  await page.keyboard.press('j');
  await captureScreen(page, 'console-queue');

  await page.keyboard.press('Shift+?');
  await expect(page.getByRole('dialog', { name: 'Keyboard shortcuts' })).toBeVisible();
  await captureScreen(page, 'console-shortcuts');
  await page.keyboard.press('Escape');

  await threatRow.click();
  await expect(page.getByText('Flagged by the word filter')).toBeVisible();
  await captureScreen(page, 'console-case');

  await page.getByRole('button', { name: 'Upload' }).first().click();
  await captureScreen(page, 'console-photo');
  await pressButton(page, 'Remove photo');
  await confirmCaseAction(page, 'Shows where the reporter swims.');

  await page.keyboard.press('s');
  await pressButton(page, '30 days');
  await captureScreen(page, 'console-suspend');
  await confirmCaseAction(page, 'A threat after an earlier warning.');
  await expect(page.getByText('Account suspended')).toBeVisible();
  await captureScreen(page, 'console-case-decided');

  await page.keyboard.press('a');
  await expect(page.getByRole('link', { name: /earlier warning/ })).toBeVisible();
  await captureScreen(page, 'console-audit-log');

  await page.keyboard.press('q');
  await pressButton(page, 'Under 18');
  await expect(page.getByText('No cases here')).toBeVisible();
  await captureScreen(page, 'console-queue-empty');
});
