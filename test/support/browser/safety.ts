import { readQuery } from '@daylit/functions/core/documents';
import { getReports } from '@daylit/functions/safety/collections';
import { expect, type Page } from '@playwright/test';
import { pressButton } from './signUp';

export async function signInToConsole(page: Page, server, email: string) {
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('Code').fill(await server.waitForSignInCode(email));
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** Completes the open action dialog of the console. */
export async function confirmCaseAction(page: Page, note: string) {
  await page.getByLabel('Note for the audit log').fill(note);
  await page.keyboard.press('ControlOrMeta+Enter');
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Starts from an open menu that offers Report. */
export async function fillReportSheet(page: Page, reasonLabel: string, text: string) {
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Report/ })
    .click();
  await pressButton(page, new RegExp(`^${reasonLabel}`));
  await page.getByRole('textbox', { name: 'What happened?' }).fill(text);
}

export async function sendReport(page: Page, reasonLabel: string, text: string) {
  await fillReportSheet(page, reasonLabel, text);
  await pressButton(page, 'Report and block');
  await pressButton(page, 'Done');
}

export async function openBlockedMembers(page: Page) {
  await page.getByRole('tab', { name: /^Profile/ }).click();
  await pressButton(page, 'Settings');
  await pressButton(page, /^Blocked members/);
}

export function readReportsAbout(server, member) {
  return readQuery(getReports(server.context).where('reportedId', '==', member.id));
}
