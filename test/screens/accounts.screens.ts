import { DAY_MS } from '@daylit/domain/time';
import { captureScreen } from '../support/browser/captureScreen';
import { addVirtualAuthenticator, setAirplaneMode, updateDevice } from '../support/browser/device';
import { expect, test } from '../support/browser/fixtures';
import { pressSettingsRow } from '../support/browser/pressSettingsRow';
import {
  createEmailAddress,
  enterCode,
  enterWrongCode,
  expectHeading,
  getField,
  pressButton,
  submitBirthDate,
} from '../support/browser/signUp';

test('sign-in', async ({ server, openPhone, allowConsoleErrors }) => {
  allowConsoleErrors(/status of 400/);
  const page = await openPhone();
  await expectHeading(page, 'Meet people');
  await captureScreen(page, 'accounts-welcome');

  await setAirplaneMode(page, true);
  await pressButton(page, 'Use a passkey');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'accounts-welcome-offline');
  await setAirplaneMode(page, false);

  await pressButton(page, 'Continue with phone');
  await getField(page, 'Phone number').fill('555 01');
  await pressButton(page, 'Send code');
  await captureScreen(page, 'accounts-phone-invalid');
  await pressButton(page, 'Back');

  const email = createEmailAddress();
  await pressButton(page, 'Continue with e-mail');
  await getField(page, 'E-mail address').fill(email);
  await captureScreen(page, 'accounts-email');
  await pressButton(page, 'Send code');
  await enterCode(page, '482');
  await captureScreen(page, 'accounts-code');
  await enterWrongCode(page, await server.waitForSignInCode(email));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'accounts-code-wrong');
});

test('onboarding', async ({ server, openPhone }) => {
  const page = await openPhone(await server.createAccount(), { device: { location: 'blocked' } });
  await getField(page, 'First name').fill('Maya');
  await captureScreen(page, 'accounts-name');
  await pressButton(page, 'Account options');
  await captureScreen(page, 'accounts-onboarding-menu');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Continue');

  await submitBirthDate(page, '31', '2', '1998');
  await captureScreen(page, 'accounts-birth-date-invalid');
  await submitBirthDate(page, '21', '2', '1998');
  await captureScreen(page, 'accounts-birth-date-confirmation');
  await pressButton(page, 'Yes, that’s right');

  await page.getByRole('radio', { name: 'Woman' }).click();
  await captureScreen(page, 'accounts-gender');
  await pressButton(page, 'Continue');
  await page.getByRole('checkbox', { name: 'Women' }).click();
  await captureScreen(page, 'accounts-seeking');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'accounts-preferences');
  await pressButton(page, 'Continue');
  await page.getByRole('checkbox', { name: 'Bookworm' }).click();
  await page.getByRole('checkbox', { name: 'Outdoorsy' }).click();
  await captureScreen(page, 'accounts-badges');
  await pressButton(page, 'Continue with 2');

  await captureScreen(page, 'accounts-location-question');
  await pressButton(page, 'Use my location');
  await captureScreen(page, 'accounts-location-blocked');
  await pressButton(page, 'Choose a city');
  await getField(page, 'City').fill('qqzz');
  await expect(page.getByText('No city found')).toBeVisible();
  await captureScreen(page, 'accounts-city-search-empty');
  await getField(page, 'City').fill('sao paulo');
  const firstResult = page.getByRole('button', { name: 'São Paulo' }).first();
  await expect(firstResult).toBeVisible();
  await captureScreen(page, 'accounts-city-search');
  await firstResult.click();
  await captureScreen(page, 'accounts-city-chosen');
  await pressButton(page, 'Continue');

  await captureScreen(page, 'accounts-standards');
  await setAirplaneMode(page, true);
  await pressButton(page, 'I agree');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'accounts-standards-offline');
  await setAirplaneMode(page, false);
  await pressButton(page, 'I agree');
  await expectHeading(page, 'Last step');
  await captureScreen(page, 'accounts-first-photo');
});

test('passkeys', async ({ server, openPhone }) => {
  const page = await openPhone(await server.createMember());
  await addVirtualAuthenticator(page);
  await expect(page.getByRole('tab', { name: 'Discover' })).toBeVisible();
  await setAirplaneMode(page, true);
  await pressSettingsRow(page, 'Passkeys');
  await expectHeading(page, 'That didn’t load');
  await captureScreen(page, 'accounts-passkeys-offline');

  await setAirplaneMode(page, false);
  await expectHeading(page, 'No passkeys yet');
  await captureScreen(page, 'accounts-passkeys-empty');
  await pressButton(page, 'Add a passkey');
  await expect(page.getByText('Not used yet')).toBeVisible();
  await captureScreen(page, 'accounts-passkeys');
  await pressButton(page, /^Remove Passkey/);
  await captureScreen(page, 'accounts-passkeys-removal');
  await pressButton(page, 'Remove');
  await expectHeading(page, 'No passkeys yet');
});

test('location', async ({ server, openPhone }) => {
  const member = await server.createMember();
  await server.collections.users
    .doc(member.id)
    .update({ locationSource: 'city', cityName: 'Porto', manualCitySetAt: Date.now() - DAY_MS });
  const page = await openPhone(member, { device: { location: 'slow' } });
  await pressSettingsRow(page, 'Location');
  await captureScreen(page, 'accounts-location-city');

  await pressButton(page, 'Use my location');
  await expect(page.getByText('Your phone couldn’t find you')).toBeVisible();
  await captureScreen(page, 'accounts-location-unavailable');

  await updateDevice(page, { location: 'available' });
  await pressButton(page, 'Use my location');
  await expect(page.getByText('It updates each time you open Daylit')).toBeVisible();
  await captureScreen(page, 'accounts-location-device');
});
