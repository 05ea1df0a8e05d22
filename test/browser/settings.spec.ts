import { strFromU8, unzipSync } from 'fflate';
import { readFile } from 'node:fs/promises';
import { writeMemberHistory } from '../../dev/seed/memberHistory';
import { expect, test } from '../support/browser/fixtures';
import { openMyProfile } from '../support/browser/photos';
import { pressSettingsRow } from '../support/browser/pressSettingsRow';
import { pressButton } from '../support/browser/signUp';

test('downloads the records and photos as one file', async ({ server, openPhone }) => {
  const sam = await server.createMember({ name: 'Sam' });
  const page = await openPhone(sam);

  const download = page.waitForEvent('download');
  await pressSettingsRow(page, 'Download my data');

  const files = unzipSync(await readFile(await (await download).path()));
  expect(Object.keys(files)).toEqual(['data.json', `freshPhotos/${sam.photoIds[0]}.jpg`]);
  expect(JSON.parse(strFromU8(files['data.json'])).profile.name).toBe('Sam');
});

test('deleting the account leaves nothing of it on the phone', async ({ server, openPhone }) => {
  const sam = await server.createMember({ name: 'Sam' });
  const page = await openPhone(sam);

  await pressSettingsRow(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');

  await expect(page.getByRole('button', { name: 'Continue with e-mail' })).toBeVisible();
  expect(await server.readDocument(`users/${sam.id}`)).toBeUndefined();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(sam.id);
});

test('a new badge level is celebrated', async ({ server, openPhone }) => {
  const sam = await server.createMember({ name: 'Sam' });
  const writeActiveLevel = (active) =>
    writeMemberHistory(server.context, sam.id, 'UTC', {
      idleDays: 0,
      earnedLevels: { active, respectful: 0, engaged: 0 },
    });
  await writeActiveLevel(1);
  const page = await openPhone(sam);
  await openMyProfile(page);
  await expect(page.getByText('Active · Level 1')).toBeVisible();

  await writeActiveLevel(2);

  await expect(page.getByRole('dialog', { name: 'Active, level 2' })).toContainText(
    'Every game for free',
  );
});
