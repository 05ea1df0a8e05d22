import { expectTopCard } from '../support/browser/deck';
import { expect, test } from '../support/browser/fixtures';
import {
  answerProfileQuestions,
  completeOnboarding,
  expectHeading,
  getField,
  pressButton,
  submitBirthDate,
  submitName,
} from '../support/browser/signUp';

test('acceptance 1: a new member with one camera photo appears in a nearby deck', async ({
  server,
  openPhone,
}) => {
  await completeOnboarding(await openPhone(await server.createAccount()), 'Maya');

  const viewerPage = await openPhone(await server.createMember({ name: 'Sam' }));

  await expectTopCard(viewerPage, 'Maya');
});

test('names the cause of an invalid answer and keeps what was typed', async ({
  server,
  openPhone,
}) => {
  const page = await openPhone(await server.createAccount());
  const longName = 'a'.repeat(200);

  await submitName(page, '');
  await expect(page.getByRole('alert')).toHaveText('Enter your name.');
  await submitName(page, longName);
  await expect(page.getByRole('alert')).toContainText('40 characters');
  await expect(getField(page, 'First name')).toHaveValue(longName);

  await submitName(page, 'Maya');
  await submitBirthDate(page, '31', '2', '1999');
  await expect(page.getByRole('alert')).toContainText('not in the calendar');
  await expect(getField(page, 'Day')).toHaveValue('31');
  await submitBirthDate(page, '1', '2', String(new Date().getFullYear() - 16));
  await expect(page.getByRole('alert')).toContainText('18 or older');
});

test('resumes at the same question after a restart, with the earlier answers', async ({
  server,
  openPhone,
}) => {
  const page = await openPhone(await server.createAccount());
  await submitName(page, 'Maya');
  await getField(page, 'Day').fill('4');

  await page.reload();

  await expect(getField(page, 'Day')).toHaveValue('4');
  await pressButton(page, 'Back');
  await expect(getField(page, 'First name')).toHaveValue('Maya');
});

test('offers a city search when location is denied', async ({ server, openPhone }) => {
  const account = await server.createAccount();
  const page = await openPhone(account, { device: { location: 'denied' } });
  await answerProfileQuestions(page, 'Maya');

  await pressButton(page, 'Use my location');
  await expect(page.getByText('Daylit can’t use your location')).toBeVisible();
  await pressButton(page, 'Choose a city');
  await getField(page, 'City').fill('paris, texas');
  await page.getByRole('button', { name: /^Paris\s*Texas/ }).click();
  await pressButton(page, 'Continue');
  await pressButton(page, 'I agree');

  await expectHeading(page, 'Last step');
  expect(await server.readDocument(`users/${account.id}`)).toMatchObject({
    cityName: 'Paris',
    locationSource: 'city',
  });
});
