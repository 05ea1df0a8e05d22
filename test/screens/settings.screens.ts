import { writeMemberHistory } from '../../dev/seed/memberHistory';
import { DOCUMENTS } from '../../src/config/documents/documents';
import { captureScreen } from '../support/browser/captureScreen';
import { expect, test } from '../support/browser/fixtures';
import { openMyProfile } from '../support/browser/photos';
import { pressButton } from '../support/browser/signUp';

test('settings', async ({ server, openPhone }) => {
  const sam = await server.createMember({ name: 'Sam', gender: 'man' });
  await server.grantPlus(sam);
  const page = await openPhone(sam);
  await openMyProfile(page);
  await pressButton(page, 'Settings');
  await captureScreen(page, 'settings-top');

  await pressButton(page, /^Notifications/);
  await captureScreen(page, 'settings-notifications');
  await pressButton(page, 'Back');

  for (const [documentId, { title }] of Object.entries(DOCUMENTS)) {
    await pressButton(page, new RegExp(`^${title}`));
    await captureScreen(page, `settings-document-${documentId}`);
    await pressButton(page, 'Back');
  }
  await page.getByText(/^Version/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-bottom');

  await pressButton(page, /^Delete account/);
  await captureScreen(page, 'settings-delete');
  await pressButton(page, 'Delete my account');
  await captureScreen(page, 'settings-delete-confirm');
});

test('earned badges', async ({ server, openPhone }) => {
  const sam = await server.createMember({ name: 'Sam', gender: 'man', accountAgeInDays: 60 });
  const writeActiveLevel = (active) =>
    writeMemberHistory(server.context, sam.id, 'UTC', {
      idleDays: 0,
      earnedLevels: { active, respectful: 1, engaged: 0 },
    });
  await writeActiveLevel(1);
  const page = await openPhone(sam);
  await openMyProfile(page);
  await page.getByText('No new chats to count yet').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-badges');

  await pressButton(page, /^Respectful · Level 1/);
  await captureScreen(page, 'settings-badge-detail');
  await pressButton(page, 'Got it');

  await writeActiveLevel(2);
  await expect(page.getByText('Active, level 2')).toBeVisible();
  await captureScreen(page, 'settings-badge-celebration');
});
