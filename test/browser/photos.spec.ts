import { DAY_MS } from '@daylit/domain/time';
import { createTinyImage } from '../../dev/seed/createMember';
import {
  expectEmptyDeck,
  expectTopCard,
  openTopProfile,
  pressDeckButton,
} from '../support/browser/deck';
import { setAirplaneMode } from '../support/browser/device';
import { expect, test } from '../support/browser/fixtures';
import {
  expectLoadedPhoto,
  getButton,
  openCamera,
  openMyProfile,
  pickGalleryFiles,
} from '../support/browser/photos';

test('acceptance 2: the fresh photo camera offers no gallery', async ({ server, openPhone }) => {
  const page = await openCamera(await openPhone(await server.createMember()));
  const listButtonNames = () =>
    page.getByRole('button').evaluateAll((buttons) => buttons.map((button) => button.ariaLabel));

  await expect
    .poll(listButtonNames)
    .toEqual(['Photo tips', 'Close', 'Timer off', 'Take photo', 'Switch to the back camera']);
  await getButton(page, 'Take photo').click();
  await expect.poll(listButtonNames).toEqual(['Close', 'Retake', 'Save photo']);
});

test('acceptance 3: a photo captured 91 days ago expires and hides its member', async ({
  server,
  openPhone,
}) => {
  const maya = await server.createMember({ name: 'Maya' });
  const photoRef = server.collections.freshPhotos.doc(maya.photoIds[0]);
  const viewerPage = await openPhone(await server.createMember());
  await expectTopCard(viewerPage, 'Maya');

  await photoRef.update({ capturedAt: Date.now() - 91 * DAY_MS });
  await server.runJob('expirePhotos');

  expect((await photoRef.get()).data().state).toBe('expired');
  await viewerPage.reload();
  await expectEmptyDeck(viewerPage);
});

test('acceptance 4: Recover makes an expired photo live for 30 days', async ({
  server,
  openPhone,
  allowConsoleErrors,
}) => {
  // The first deck request is refused, because the member has no live photo.
  allowConsoleErrors(/status of 400/);
  const member = await server.createMember({ photoAgesInDays: [93] });
  await server.runJob('expirePhotos');
  await server.grantCredits(member, { recovers: 1 });
  const page = await openPhone(member);
  await expect(page.getByRole('heading', { name: 'Take a new photo' })).toBeVisible();
  await getButton(page, 'Recover an expired photo').click();

  const startedAt = Date.now();
  await getButton(page, 'Recover photo 1').click();
  await getButton(page, 'Use 1 recover').click();

  await expect(getButton(page, 'Fresh photo 1, 30 days left')).toBeVisible();
  const photo = await server.readDocument(`freshPhotos/${member.photoIds[0]}`);
  expect(photo.state).toBe('live');
  expect(photo.expiresAt).toBeGreaterThanOrEqual(startedAt + 30 * DAY_MS);
  expect(photo.expiresAt).toBeLessThanOrEqual(Date.now() + 30 * DAY_MS);
  expect((await server.readDocument(`balances/${member.id}`)).recovers).toBe(0);
});

test('acceptance 5: a mutual like shows both the Match modal and opens both albums', async ({
  server,
  openPhone,
}) => {
  const members = await Promise.all(
    ['Maya', 'Sam'].map((name) => server.createMember({ name, uploadCount: 1 })),
  );
  const pages = await Promise.all(members.map((member) => openPhone(member)));
  await openTopProfile(pages[0]);
  await expect(pages[0].getByText('Opens when you match')).toBeVisible();

  for (const page of pages) await pressDeckButton(page, 'Like');

  for (const page of pages) {
    await expect(page.getByText(/^You and \w+ matched$/)).toBeVisible();
    await getButton(page, 'Send message').click();
    await getButton(page, /album/i).click();
    await expectLoadedPhoto(getButton(page, 'Album photo 1 of 1'));
  }
});

test('closes an open album when its owner unmatches', async ({
  server,
  openPhone,
  allowConsoleErrors,
}) => {
  allowConsoleErrors(/status of 400/);
  const maya = await server.createMember({ name: 'Maya', uploadCount: 1 });
  const viewer = await server.createMember();
  await server.createMatch(maya, viewer, { isAcknowledged: false });
  const page = await openPhone(viewer);
  await getButton(page, 'Send message').click();
  await getButton(page, /album/i).click();
  await getButton(page, 'Album photo 1 of 1').click();
  await expect(getButton(page, 'Next photo')).toBeVisible();

  await server.call(maya, 'unmatchMember', { userId: viewer.id });

  await expect(page.getByRole('heading', { name: 'This album is closed' })).toBeVisible();
  await expect(page.locator('img[src*="/uploads/"]')).toHaveCount(0);
});

test('saves one photo when a lost reply is retried', async ({
  server,
  openPhone,
  allowConsoleErrors,
}) => {
  allowConsoleErrors(/ERR_FAILED/);
  const member = await server.createMember({ photoAgesInDays: [5, 4, 3, 2, 1] });
  const page = await openCamera(await openPhone(member));
  const dropReply = async (route) => {
    await route.fetch();
    await route.abort();
  };
  await page.route('**/photos', dropReply, { times: 1 });
  await getButton(page, 'Take photo').click();
  await getButton(page, 'Save photo').click();
  await expect(page.getByRole('alert')).toContainText('cannot be reached');

  await getButton(page, 'Save photo').click();

  await expectLoadedPhoto(getButton(page, 'Fresh photo 6, 90 days left'));
  const photos = await server.collections.freshPhotos.where('userId', '==', member.id).get();
  expect(photos.size).toBe(6);
});

test('sends a drag made offline after reconnecting', async ({ server, openPhone }) => {
  const member = await server.createMember({ photoAgesInDays: [20, 10] });
  const page = await openMyProfile(await openPhone(member));
  await expectLoadedPhoto(getButton(page, /^Fresh photo 2/));
  await setAirplaneMode(page, true);

  await getButton(page, /^Fresh photo 2/).hover();
  const target = await getButton(page, /^Fresh photo 1/).boundingBox();
  await page.mouse.down();
  // The held tile grows once the drag is active.
  await expect
    .poll(async () => (await getButton(page, /^Fresh photo 2/).boundingBox()).width)
    .toBeGreaterThan(target.width + 1);
  await page.mouse.move(target.x + 10, target.y + target.height / 2, { steps: 8 });
  await page.mouse.up();
  await expect(getButton(page, 'Fresh photo 1, 80 days left')).toBeVisible();
  await setAirplaneMode(page, false);

  const readMainPhotoId = async () =>
    (await server.readDocument(`cards/${member.id}`)).photos[0].id;
  await expect.poll(readMainPhotoId).toBe(member.photoIds[1]);
});

test('adds the other gallery files when one is not an image', async ({
  server,
  openPhone,
  allowConsoleErrors,
}) => {
  allowConsoleErrors(/status of 400/);
  const page = await openMyProfile(await openPhone(await server.createMember()));

  await pickGalleryFiles(page, [Buffer.from('Shopping list'), await createTinyImage()]);

  await expect(page.getByRole('alert')).toHaveText('That file is not a JPEG, PNG or WebP picture.');
  await expectLoadedPhoto(getButton(page, 'Album photo 1 of 1'));
});

test('renews a link that the media store rejects', async ({
  server,
  openPhone,
  allowConsoleErrors,
}) => {
  allowConsoleErrors(/status of 403/);
  const page = await openPhone(await server.createMember({ uploadCount: 1 }));
  await page.route('**/media/uploads/**', (route) => route.fulfill({ status: 403 }), { times: 1 });

  await openMyProfile(page);

  await expectLoadedPhoto(getButton(page, 'Album photo 1 of 1'));
});

test('keeps a profile edit through a validation error and saves it', async ({
  server,
  openPhone,
}) => {
  const member = await server.createMember();
  const page = await openMyProfile(await openPhone(member));
  await getButton(page, 'Edit bio').click();
  await page.getByRole('textbox', { name: 'Bio' }).fill('I keep bees.');
  await page.getByRole('textbox', { name: 'Name' }).fill(' ');
  await getButton(page, 'Save changes').click();
  await expect(page.getByRole('alert')).toHaveText('Enter your name.');

  await page.getByRole('textbox', { name: 'Name' }).fill(' Inês ');
  await getButton(page, 'Save changes').click();

  await expect(page.getByText('Inês, 30')).toBeVisible();
  await expect
    .poll(() => server.readDocument(`users/${member.id}`))
    .toMatchObject({ name: 'Inês', bio: 'I keep bees.' });
});
