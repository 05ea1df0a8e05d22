import { expect, type Locator, type Page } from '@playwright/test';
import { randomInt, randomUUID } from 'node:crypto';

export const createEmailAddress = () => `${randomUUID().slice(0, 8)}@example.test`;

export const createPhoneNumber = () => `+35191${randomInt(1e6, 1e7)}`;

export function pressButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true }).click();
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export function expectHeading(page: Page, name: string) {
  return expect(page.getByRole('heading', { name })).toBeVisible();
}

export async function requestEmailCode(page: Page, email: string) {
  await pressButton(page, 'Continue with e-mail');
  await getField(page, 'E-mail address').fill(email);
  await pressButton(page, 'Send code');
  await expectHeading(page, 'Enter your code');
}

export function enterCode(page: Page, code: string) {
  return getField(page, '6-digit code').fill(code);
}

export function enterWrongCode(page: Page, code: string) {
  return enterCode(page, code === '123456' ? '654321' : '123456');
}

export async function submitName(page: Page, name: string) {
  await getField(page, 'First name').fill(name);
  await pressButton(page, 'Continue');
}

export async function submitBirthDate(page: Page, day: string, month: string, year: string) {
  await getField(page, 'Day').fill(day);
  await getField(page, 'Month').fill(month);
  await getField(page, 'Year').fill(year);
  await pressButton(page, 'Continue');
}

/** Answers as a woman who seeks women, and stops at the location question. */
export async function answerProfileQuestions(page: Page, name: string) {
  await submitName(page, name);
  await submitBirthDate(page, '4', '7', '1996');
  await pressButton(page, 'Yes, that’s right');
  await page.getByRole('radio', { name: 'Woman' }).click();
  await pressButton(page, 'Continue');
  await page.getByRole('checkbox', { name: 'Women' }).click();
  await pressButton(page, 'Continue');
  await expectHeading(page, 'How old, and how far?');
  await pressButton(page, 'Continue');
  await page.getByRole('checkbox', { name: 'Outdoorsy' }).click();
  await pressButton(page, 'Continue with 1');
}

export async function completeOnboarding(page: Page, name: string) {
  await answerProfileQuestions(page, name);
  await pressButton(page, 'Use my location');
  await pressButton(page, 'I agree');
  await pressButton(page, 'Take a fresh photo');
  await pressButton(page, 'Open the camera');
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Save photo');
  await expect(page.getByRole('tab', { name: 'Discover' })).toBeVisible();
}
