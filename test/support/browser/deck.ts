import { expect, type Page } from '@playwright/test';
import { mapAsync } from 'es-toolkit';
import { sortBy } from 'es-toolkit';

type DeckButtonName = 'Like' | 'Pass' | 'Super like' | 'Rewind' | 'Filters';

/** The card beneath the top one is in the DOM too, so assertions on names use this locator. */
export function getTopCard(page: Page) {
  return page.getByTestId('top-card');
}

export function expectTopCard(page: Page, name: string) {
  return expect(getTopCard(page).getByText(name, { exact: true })).toBeVisible();
}

export function expectEmptyDeck(page: Page) {
  return expect(page.getByText('No one new nearby')).toBeVisible();
}

export function pressDeckButton(page: Page, name: DeckButtonName) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openTopProfile(page: Page) {
  return getTopCard(page)
    .getByRole('button', { name: /km away/ })
    .click();
}

/** Leaves the mouse button down; `page.mouse.up()` releases the card. */
export async function dragTopCard(page: Page, offsetX: number, offsetY = 0) {
  await getTopCard(page).hover();
  const { x, y, width, height } = await getTopCard(page).boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + offsetX, y + height / 2 + offsetY, { steps: 8 });
}

/** Creates members at increasing distances, so that equal profiles rank in the order given. */
export function createRankedMembers(server, ...profiles: (string | object)[]) {
  return mapAsync(
    profiles,
    (profile, index) =>
      server.createMember({
        position: { ...server.position, lat: server.position.lat + 0.02 * (index + 1) },
        ...(typeof profile === 'string' ? { name: profile } : profile),
      }),
    // They share an index page, and the emulator times out when many writers wait for one lock.
    { concurrency: 3 },
  );
}

export function getLikesCounter(page: Page) {
  return page.getByRole('button', { name: /left of today’s likes/ });
}

/** Waits until the member's swipes, oldest first and without rewound ones, equal `expected`. */
export function expectStoredSwipes(server, member: { id: string }, expected: string[][]) {
  async function readSwipes() {
    const { docs } = await server.collections.swipes.where('fromId', '==', member.id).get();
    const swipes = docs.map((document) => document.data()).filter((swipe) => !swipe.rewound);
    return sortBy(swipes, ['createdAt']).map(({ toId, kind }) => [toId, kind]);
  }
  return expect.poll(readSwipes).toEqual(expected);
}
