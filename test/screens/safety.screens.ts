import { captureScreen } from '../support/browser/captureScreen';
import { expect, test } from '../support/browser/fixtures';
import { openBlockedMembers, readReportsAbout } from '../support/browser/safety';
import { pressButton } from '../support/browser/signUp';
import { createModerator } from '../support/createModerator';

async function decideOpenReport(server, member, verdict) {
  const report = (await readReportsAbout(server, member)).find(({ state }) => state === 'open');
  const input = { reportId: report.id, verdict, note: 'Upheld.' };
  await server.call(await createModerator(server), 'decideCase', input);
}

test('reporting', async ({ server, openPhone }) => {
  const declan = await server.createMember({ name: 'Declan', gender: 'man' });
  const page = await openPhone(await server.createMember({ name: 'Maya' }));
  await pressButton(page, 'Report or block Declan');
  await captureScreen(page, 'safety-menu');
  await pressButton(page, /^Report.+moderator/);
  await captureScreen(page, 'safety-report-reasons');

  await pressButton(page, /^Threats/);
  const textField = page.getByRole('textbox', { name: 'What happened?' });
  await textField.fill('He will not stop. '.repeat(30));
  await captureScreen(page, 'safety-report-too-long');
  await textField.fill('He says he knows where I work.');
  await pressButton(page, 'Close');
  await pressButton(page, 'Keep writing');
  await captureScreen(page, 'safety-report-details');
  await pressButton(page, 'Report and block');
  await captureScreen(page, 'safety-report-sent');
  await pressButton(page, 'Done');

  await expect.poll(() => readReportsAbout(server, declan)).toHaveLength(1);
  await decideOpenReport(server, declan, { action: 'ban', reason: 'threats' });
  await expect(page.getByText('Your report was reviewed')).toBeVisible();
  await captureScreen(page, 'safety-report-reviewed');
});

test('blocked members', async ({ server, openPhone }) => {
  const maya = await server.createMember({ name: 'Maya' });
  const page = await openPhone(maya);
  await openBlockedMembers(page);
  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
  await captureScreen(page, 'safety-blocked-empty');

  for (const name of ['Maximiliano Alexandre Bartholomew', 'Vanessa', 'Declan']) {
    await server.call(maya, 'blockMember', { userId: (await server.createAccount()).id, name });
  }
  await pressButton(page, 'Back');
  await pressButton(page, /^Blocked members/);
  await expect(page.getByText('Vanessa')).toBeVisible();
  await captureScreen(page, 'safety-blocked');
});

test('sanctions', async ({ server, openPhone }) => {
  const maya = await server.createMember({ name: 'Maya' });
  const declan = await server.createMember({ name: 'Declan', gender: 'man' });
  const page = await openPhone(declan);
  for (const [title, verdict] of Object.entries({
    'You’ve received a warning': { action: 'warn', reason: 'harassment' },
    'Your account is suspended': { action: 'suspend', reason: 'sexualContent', days: 7 },
    'Your account is banned': { action: 'ban', reason: 'threats' },
  })) {
    const input = { userId: declan.id, name: 'Declan', reason: verdict.reason, text: '' };
    await server.call(maya, 'reportMember', input);
    await decideOpenReport(server, declan, verdict);
    await expect(page.getByText(title)).toBeVisible();
    await captureScreen(page, `safety-${verdict.action}`);
  }
});
