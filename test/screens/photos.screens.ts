import { renderPortrait } from '../../dev/seed/seedImages';
import { captureScreen } from '../support/browser/captureScreen';
import { setAirplaneMode, updateDevice } from '../support/browser/device';
import { expect, test } from '../support/browser/fixtures';
import { getButton, openCamera, openMyProfile, pickGalleryFiles } from '../support/browser/photos';
import { purchasePack } from '../support/browser/purchases';

const SAM = {
  name: 'Sam',
  gender: 'man' as const,
  bio: 'I keep bees on a roof in Graça, and read on the tram.',
  identityBadgeIds: ['outdoorsy', 'bookworm'],
};

function scrollToHeading(page, name: string) {
  return page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

test('My Profile', async ({ server, openPhone }) => {
  const sam = await server.createMember({ ...SAM, photoAgesInDays: [93, 6, 84], uploadCount: 4 });
  await server.grantCredits(sam, { recovers: 1, superLikes: 3 });
  const page = await openMyProfile(await openPhone(sam));
  await expect(getButton(page, 'Extend photo 2')).toBeVisible();
  await captureScreen(page, 'photos-profile');

  await getButton(page, /^Fresh photo 2/).click();
  await captureScreen(page, 'photos-profile-menu');
  await getButton(page, 'Extend').click();
  await captureScreen(page, 'photos-profile-extend-no-credit');
  await getButton(page, 'Get extensions').click();
  await purchasePack(page);
  await expect(getButton(page, 'Fresh photo 2, 96 days left')).toBeVisible();
  await getButton(page, 'Recover photo 3').click();
  await captureScreen(page, 'photos-profile-recover');
  await getButton(page, 'Close').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await scrollToHeading(page, 'Album');
  await captureScreen(page, 'photos-profile-middle');
  await scrollToHeading(page, 'Power-ups');
  await captureScreen(page, 'photos-profile-end');
});

test('Edit profile', async ({ server, openPhone }) => {
  const page = await openMyProfile(await openPhone(await server.createMember(SAM)));
  await getButton(page, 'Edit identity badges').click();
  await captureScreen(page, 'photos-edit-badges');
  await page.getByRole('tab', { name: 'About you' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('');
  await getButton(page, 'Save changes').click();
  await captureScreen(page, 'photos-edit-invalid');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'photos-edit-discard');
});

test('the last photo', async ({ server, openPhone }) => {
  const name = 'Maria Alexandrina Vasconcelos e Bragança';
  const member = await server.createMember({ name, photoAgesInDays: [87] });
  await server.grantPlus(member);
  const page = await openMyProfile(await openPhone(member));
  await captureScreen(page, 'photos-last-nudge');
  await getButton(page, /^Fresh photo 1/).click();
  await getButton(page, 'Delete photo').click();
  await captureScreen(page, 'photos-last-warning');
  await getButton(page, 'Delete').click();
  await captureScreen(page, 'photos-last-deleted');
  await page.getByRole('tab', { name: 'Discover' }).click();
  await captureScreen(page, 'photos-last-discover');
});

test('the camera', async ({ server, openPhone, allowConsoleErrors }) => {
  allowConsoleErrors(/Simulated camera failure/);
  const sam = await server.createMember({ ...SAM, photoAgesInDays: [80, 60, 40, 20, 9, 1] });
  const page = await openCamera(await openPhone(sam, { device: { camera: 'denied' } }));
  await captureScreen(page, 'photos-camera-denied');
  await updateDevice(page, { camera: 'blocked' });
  await getButton(page, 'Allow the camera').click();
  await captureScreen(page, 'photos-camera-blocked');
  await updateDevice(page, { camera: 'failing' });
  await getButton(page, 'Check again').click();
  await captureScreen(page, 'photos-camera-failed');
  await updateDevice(page, { camera: 'portrait' });
  await getButton(page, 'Photo tips').click();
  await captureScreen(page, 'photos-camera-guide');
  await getButton(page, 'Open the camera').click();
  await setAirplaneMode(page, true);
  await captureScreen(page, 'photos-camera-offline');
  await setAirplaneMode(page, false);

  await getButton(page, 'Timer off').click();
  await getButton(page, 'Timer 3 s').click();
  await getButton(page, 'Take photo').click();
  await captureScreen(page, 'photos-camera-timer', { waitsForNetwork: false });
  await page.getByRole('radio', { name: /^Photo 1/ }).click();
  await captureScreen(page, 'photos-camera-replace');
  await server.call(sam, 'deleteOwnImage', { kind: 'freshPhoto', id: sam.photoIds[1] });
  await expect(getButton(page, 'Save photo')).toBeVisible();
  await captureScreen(page, 'photos-camera-preview');
});

test('uploads in progress', async ({ server, openPhone, allowConsoleErrors }) => {
  allowConsoleErrors(/status of 400/);
  const page = await openMyProfile(await openPhone(await server.createMember(SAM)));
  let requestCount = 0;
  await page.route('**/photos', (route) => (++requestCount <= 2 ? route.fallback() : undefined));
  const image = await renderPortrait({ seed: SAM.name });
  await pickGalleryFiles(page, [image, Buffer.from('Shopping list'), image, image]);
  await expect(page.getByRole('alert')).toBeVisible();
  await scrollToHeading(page, 'Album');
  await captureScreen(page, 'photos-uploads-progress', { waitsForNetwork: false });
});

test("a match's album and a photo's date", async ({ server, openPhone }) => {
  const sam = await server.createMember(SAM);
  const maya = await server.createMember({ name: 'Maya', uploadCount: 7 });
  await server.createMember({ name: 'Inês', photoAgesInDays: [12] });
  await server.createMatch(sam, maya, { isAcknowledged: false });
  const page = await openPhone(sam);
  await getButton(page, 'Send message').click();
  await getButton(page, 'Chat options').click();
  await getButton(page, 'Open album').click();
  await captureScreen(page, 'photos-album');
  await getButton(page, 'Album photo 3 of 7').click();
  await getButton(page, 'Next photo').click();
  await expect(page.getByText('4 of 7')).toBeVisible();
  await captureScreen(page, 'photos-album-viewer');

  await page.reload();
  await getButton(page, /About this photo/).click();
  await captureScreen(page, 'photos-date');
});
