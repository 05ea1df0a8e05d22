import type { Page } from '@playwright/test';
import { openMyProfile } from './photos';
import { pressButton } from './signUp';

/** Starts from any tab. */
export async function pressSettingsRow(page: Page, title: string) {
  await openMyProfile(page);
  await pressButton(page, 'Settings');
  await pressButton(page, new RegExp(`^${title}`));
}
