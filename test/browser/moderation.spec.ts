import { writeMemberHistory } from '../../dev/seed/memberHistory';
import { expectTopCard, getTopCard } from '../support/browser/deck';
import { expect, test } from '../support/browser/fixtures';
import {
  confirmCaseAction,
  readReportsAbout,
  sendReport,
  signInToConsole,
} from '../support/browser/safety';
import { pressButton } from '../support/browser/signUp';
import { createModerator } from '../support/createModerator';

const MARKUP = '<img src="data:," alt="injected"> <b>rude</b>';

async function openConsole(server, openDesktop) {
  const moderator = await createModerator(server);
  const consolePage = await openDesktop('console');
  await signInToConsole(consolePage, server, moderator.email);
  await expect(consolePage.getByRole('heading', { name: 'Queue' })).toBeVisible();
  return { moderator, consolePage };
}

test('a report goes through the console to a warning and a lost Respectful badge', async ({
  server,
  openPhone,
  openDesktop,
}) => {
  const maya = await server.createMember({ name: 'Maya' });
  const fergal = await server.createMember({ name: 'Fergal', gender: 'man' });
  const earnedLevels = { active: 1, respectful: 1, engaged: 0 };
  await writeMemberHistory(server.context, fergal.id, 'UTC', { idleDays: 0, earnedLevels });
  const { consolePage } = await openConsole(server, openDesktop);

  const mayaPage = await openPhone(maya);
  await expect(getTopCard(mayaPage).getByLabel('Earned badges: Active, Respectful')).toBeVisible();
  await pressButton(mayaPage, 'Report or block Fergal');
  await sendReport(mayaPage, 'Harassment', MARKUP);

  await consolePage.getByRole('link', { name: /Fergal/ }).click();
  await expect(consolePage.getByRole('region', { name: 'What the reporter said' })).toContainText(
    MARKUP,
  );
  await consolePage.keyboard.press('w');
  await confirmCaseAction(consolePage, 'Rude in his bio.');

  await expect(mayaPage.getByText('Your report was reviewed')).toBeVisible();
  const fergalPage = await openPhone(fergal);
  await expect(fergalPage.getByText('Reason: Harassment')).toBeVisible();
  await pressButton(fergalPage, 'I understand');
  await fergalPage.getByRole('tab', { name: /^Profile/ }).click();
  await expect(fergalPage.getByText('Lost after a report.')).toBeVisible();
});

test('a ban locks the member’s open app, and its reversal unlocks it', async ({
  server,
  openPhone,
  openDesktop,
}) => {
  const [maya, declan] = await Promise.all(
    ['Maya', 'Declan', 'Rory'].map((name) => server.createMember({ name })),
  );
  await server.call(maya, 'reportMember', {
    userId: declan.id,
    name: 'Declan',
    reason: 'threats',
    text: '',
  });
  const [report] = await readReportsAbout(server, declan);
  const declanPage = await openPhone(declan);
  const { consolePage } = await openConsole(server, openDesktop);
  await consolePage.goto(new URL(`/cases/${report.id}`, consolePage.url()).href);

  await pressButton(consolePage, 'Ban');
  await confirmCaseAction(consolePage, 'A credible threat.');
  await expect(declanPage.getByText('Your account is banned')).toBeVisible();
  await expect(declanPage.getByText('Reason: Threats')).toBeVisible();
  expect(await server.readInbox(declan.email)).toMatchObject([
    { subject: 'Your Daylit account has been banned' },
  ]);

  await pressButton(consolePage, 'Reverse');
  await confirmCaseAction(consolePage, 'Appeal upheld.');
  await expect(declanPage.getByText('We’ve reversed our decision')).toBeVisible();
  await pressButton(declanPage, 'OK');
  await expectTopCard(declanPage, 'Rory');
});

test('the console turns away a moderator whose role was revoked after sign-in', async ({
  server,
  openDesktop,
  allowConsoleErrors,
}) => {
  allowConsoleErrors(/status of 400/);
  const { moderator, consolePage } = await openConsole(server, openDesktop);

  await server.collections.roles.doc(moderator.id).delete();
  await consolePage.keyboard.press('a');

  await expect(consolePage.getByText('This account is not a moderator.')).toBeVisible();
});
