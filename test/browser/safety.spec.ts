import { DAY_MS } from '@daylit/domain/time';
import { getReportQuotas } from '@daylit/functions/safety/collections';
import { getMatchEntry, openChat, openMatches } from '../support/browser/chat';
import { expectEmptyDeck, expectTopCard } from '../support/browser/deck';
import { setAirplaneMode } from '../support/browser/device';
import { expect, test } from '../support/browser/fixtures';
import {
  fillReportSheet,
  openBlockedMembers,
  readReportsAbout,
  sendReport,
} from '../support/browser/safety';
import { pressButton } from '../support/browser/signUp';

function createMembers(server, ...names) {
  return Promise.all(names.map((name) => server.createMember({ name })));
}

test('acceptance 10: a reported member leaves Discover and Matches, and an open report exists', async ({
  server,
  openPhone,
}) => {
  const [maya, declan, rory] = await createMembers(server, 'Maya', 'Declan', 'Rory');
  await server.createMatch(maya, rory);
  const page = await openPhone(maya);

  await pressButton(page, 'Report or block Declan');
  await sendReport(page, 'Scam', 'He asks for money.');
  await expectEmptyDeck(page);
  await openChat(page, 'Rory');
  await pressButton(page, 'Chat options');
  await sendReport(page, 'Harassment', '');
  await expect(page.getByRole('heading', { name: 'Matches', exact: true })).toBeVisible();
  await expect(getMatchEntry(page, 'Rory')).toBeHidden();

  const openReport = { reporterId: maya.id, state: 'open' };
  await expect
    .poll(() => readReportsAbout(server, rory))
    .toMatchObject([{ ...openReport, reason: 'harassment' }]);
  expect(await readReportsAbout(server, declan)).toMatchObject([
    { ...openReport, reason: 'scam', text: 'He asks for money.' },
  ]);
});

test('sends an offline report after a restart', async ({ server, openPhone }) => {
  const [maya, declan] = await createMembers(server, 'Maya', 'Declan');
  const page = await openPhone(maya);
  await expectTopCard(page, 'Declan');

  await setAirplaneMode(page, true);
  await pressButton(page, 'Report or block Declan');
  await sendReport(page, 'Threats', 'Written offline');
  await page.reload();
  await setAirplaneMode(page, false);

  await expectEmptyDeck(page);
  await expect
    .poll(() => readReportsAbout(server, declan))
    .toMatchObject([{ text: 'Written offline' }]);
});

test('sends a report that the daily limit refused once the limit ends', async ({
  server,
  openPhone,
  allowConsoleErrors,
}) => {
  allowConsoleErrors(/status of 400/);
  const [maya, declan] = await createMembers(server, 'Maya', 'Declan');
  const quotaRef = getReportQuotas(server.context).doc(maya.id);
  await quotaRef.set({ filingTimes: Array(20).fill(Date.now()) });
  const page = await openPhone(maya);

  await pressButton(page, 'Report or block Declan');
  await fillReportSheet(page, 'Scam', 'The 21st report');
  await pressButton(page, 'Report and block');
  await expect(page.getByText('We’ve saved your report')).toBeVisible();

  await quotaRef.delete();
  await page.clock.setSystemTime(Date.now() + DAY_MS);
  await page.reload();
  await expect
    .poll(() => readReportsAbout(server, declan))
    .toMatchObject([{ text: 'The 21st report' }]);
});

test('reports a conversation that the other member has ended', async ({ server, openPhone }) => {
  const [maya, declan] = await createMembers(server, 'Maya', 'Declan');
  await server.createMatch(maya, declan);
  await server.call(declan, 'blockMember', { userId: maya.id, name: 'Maya' });
  const page = await openPhone(maya);

  await openMatches(page);
  await pressButton(page, /ended/);
  await pressButton(page, 'Report');
  await pressButton(page, /^Harassment/);
  await pressButton(page, 'Report and block');

  await expect.poll(() => readReportsAbout(server, declan)).toMatchObject([{ state: 'open' }]);
});

test('unblocks a member from Settings', async ({ server, openPhone }) => {
  const [maya] = await createMembers(server, 'Maya', 'Declan');
  const readBlockList = async () => (await server.call(maya, 'listBlockedMembers')).members;
  const page = await openPhone(maya);
  await pressButton(page, 'Report or block Declan');
  await pressButton(page, /^Block/);
  await expect.poll(readBlockList).toMatchObject([{ name: 'Declan' }]);

  await openBlockedMembers(page);
  await pressButton(page, 'Unblock Declan');
  await pressButton(page, 'Unblock');

  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
  await expect.poll(readBlockList).toEqual([]);
});
