import { expect, type Page } from '@playwright/test';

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
  return Promise.all(
    profiles.map((profile, index) =>
      server.createMember({
        position: { ...server.position, lat: server.position.lat + 0.02 * (index + 1) },
        ...(typeof profile === 'string' ? { name: profile } : profile),
      }),
    ),
  );
}
