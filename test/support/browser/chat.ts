import type { Page } from '@playwright/test';
import { pressButton } from './signUp';

export function openMatches(page: Page) {
  return page.getByRole('tab', { name: /^Matches/ }).click();
}

/** A conversation's row, or a new match's tile. */
export function getMatchEntry(page: Page, peerName: string) {
  return page.getByRole('button', { name: new RegExp(`^${peerName},`) });
}

export async function openChat(page: Page, peerName: string) {
  await openMatches(page);
  await getMatchEntry(page, peerName).click();
}

export function getMessageInput(page: Page) {
  return page.getByRole('textbox', { name: /^Message/ });
}

export function getMessageList(page: Page) {
  return page.getByRole('log', { name: 'Messages' });
}

/** Newest first. */
export function getBubbles(page: Page) {
  return getMessageList(page).getByRole('article');
}

export async function sendText(page: Page, text: string) {
  await getMessageInput(page).fill(text);
  await pressButton(page, 'Send');
}

export function getGameCard(page: Page, gameName: string) {
  return getMessageList(page).getByRole('group', { name: gameName });
}

export async function openGameComposer(page: Page, gameName: string) {
  await pressButton(page, 'Play a game');
  await pressButton(page, new RegExp(`^${gameName}`));
}

/** `textsByLabel` maps each field's label to its text. */
export async function fillFields(page: Page, textsByLabel: Record<string, string>) {
  for (const [name, text] of Object.entries(textsByLabel)) {
    await page.getByRole('textbox', { name }).fill(text);
  }
}
