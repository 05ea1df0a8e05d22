import type { Page } from '@playwright/test';
import { setAirplaneMode } from '../support/browser/device';
import { expect, test } from '../support/browser/fixtures';
import {
  createEmailAddress,
  createPhoneNumber,
  enterCode,
  enterWrongCode,
  expectHeading,
  getField,
  pressButton,
  requestEmailCode,
} from '../support/browser/signUp';

function expectSignedIn(page: Page) {
  return expect(page.getByRole('tab', { name: 'Discover' })).toBeVisible();
}

test('keeps a session from an e-mail code across a restart', async ({ server, openPhone }) => {
  const { email } = await server.createMember();
  const page = await openPhone();
  await requestEmailCode(page, email.toUpperCase());
  await enterCode(page, await server.waitForSignInCode(email));
  await expectSignedIn(page);

  await page.reload();

  await expectSignedIn(page);
});

test('names a wrong code and keeps it in the field', async ({
  server,
  openPhone,
  allowConsoleErrors,
}) => {
  allowConsoleErrors(/status of 400/);
  const email = createEmailAddress();
  const page = await openPhone();
  await requestEmailCode(page, email);

  await enterWrongCode(page, await server.waitForSignInCode(email));

  await expect(page.getByRole('alert')).toHaveText('That code isn’t right. You have 4 tries left.');
  await expect(getField(page, '6-digit code')).toHaveValue(/^\d{6}$/);
});

test('starts onboarding after a phone code', async ({ server, openPhone }) => {
  const phoneNumber = createPhoneNumber();
  const page = await openPhone();
  await pressButton(page, 'Continue with phone');
  await getField(page, 'Country code').fill('+351');
  await getField(page, 'Phone number').fill(phoneNumber.replace('+351', ''));
  await pressButton(page, 'Send code');

  await getField(page, '6-digit code').pressSequentially(
    await server.waitForSignInCode(phoneNumber),
  );

  await expectHeading(page, 'What’s your name?');
});

for (const provider of ['Apple', 'Google']) {
  test(`opens the account of the same e-mail address through ${provider}`, async ({
    server,
    openPhone,
  }) => {
    const { email } = await server.createMember();
    const page = await openPhone();

    await pressButton(page, `Continue with ${provider}`);
    await page.getByLabel('Another address').fill(email);
    await pressButton(page, 'Use this address');

    await expectSignedIn(page);
  });
}

test('shows no error when a provider’s sheet is cancelled', async ({ openPhone }) => {
  const page = await openPhone();

  await pressButton(page, 'Continue with Google');
  await pressButton(page, 'Cancel');

  await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('lets a code be retried after the server was unreachable', async ({ server, openPhone }) => {
  const email = createEmailAddress();
  const page = await openPhone();
  await requestEmailCode(page, email);
  await setAirplaneMode(page, true);
  await enterCode(page, await server.waitForSignInCode(email));
  await expect(page.getByRole('alert')).toContainText('Check your connection and try again');

  await setAirplaneMode(page, false);
  await pressButton(page, 'Sign in');

  await expectHeading(page, 'What’s your name?');
});
