import { snapPosition } from '@daylit/domain/geo/position';
import type { Page } from '@playwright/test';
import { expectEmptyDeck, expectTopCard, pressDeckButton } from '../support/browser/deck';
import { addVirtualAuthenticator, setAirplaneMode, updateDevice } from '../support/browser/device';
import { expect, test } from '../support/browser/fixtures';
import { expectHeading, getField, pressButton } from '../support/browser/signUp';
import { pressSettingsRow } from '../support/browser/pressSettingsRow';

function listAccountStorageKeys(page: Page) {
  return page.evaluate(() => Object.keys(localStorage).filter((key) => key.includes('/accounts/')));
}

test('signs in with a passkey that was added in Settings', async ({ server, openPhone }) => {
  const page = await openPhone(await server.createMember());
  await addVirtualAuthenticator(page);
  await pressSettingsRow(page, 'Passkeys');
  await pressButton(page, 'Add a passkey');
  await expect(page.getByText('Not used yet')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Sign out');

  await pressButton(page, 'Use a passkey');

  await expectEmptyDeck(page);
});

test('warns of an unsent like at sign-out, then clears the account’s storage', async ({
  server,
  openPhone,
}) => {
  await server.createMember({ name: 'Maya' });
  const page = await openPhone(await server.createMember());
  await expectTopCard(page, 'Maya');
  await setAirplaneMode(page, true);
  await pressDeckButton(page, 'Like');

  await pressSettingsRow(page, 'Sign out');
  expect(await listAccountStorageKeys(page)).not.toEqual([]);
  await pressButton(page, 'Sign out anyway');

  await expectHeading(page, 'Meet people');
  expect(await listAccountStorageKeys(page)).toEqual([]);
});

test('sends a snapped position when the app returns to the foreground', async ({
  server,
  openPhone,
}) => {
  const page = await openPhone(await server.createMember());
  await expectEmptyDeck(page);
  const position = { lat: server.position.lat + 0.123456, lng: server.position.lng };
  await updateDevice(page, { position });

  const request = page.waitForRequest((candidate) =>
    Boolean(candidate.postData()?.includes('setLocation')),
  );
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

  const { lat, lng } = snapPosition(position.lat, position.lng);
  expect((await request).postDataJSON().data.input.location).toMatchObject({ lat, lng });
});

test('sets a city from Settings when location is denied', async ({ server, openPhone }) => {
  const page = await openPhone(await server.createMember(), { device: { location: 'denied' } });
  await pressSettingsRow(page, 'Location');

  await pressButton(page, 'Choose a city');
  await getField(page, 'City').fill('longyearbyen');
  await pressButton(page, /^Longyearbyen/);

  await expectHeading(page, 'Longyearbyen');
  await expect(page.getByText('Wrong city?')).toBeVisible();
});
