import {
  createRankedMembers,
  expectEmptyDeck,
  expectTopCard,
  getTopCard,
  pressDeckButton,
} from '../support/browser/deck';
import { expect, test } from '../support/browser/fixtures';
import { getSubscribeButton, openLikedYou, purchasePlus } from '../support/browser/purchases';

/** North of every position that the fixtures allocate. */
const MURMANSK = { lat: 68.97, lng: 33.08 };

async function createLikedMember(server, likerNames: string[]) {
  const [sam, ...likers] = await createRankedMembers(server, 'Sam', ...likerNames);
  for (const liker of likers) await server.call(liker, 'sendSwipe', { toId: sam.id, kind: 'like' });
  return { sam, likers };
}

test('acceptance 8: Liked you is blurred for a free member and opens the Paywall', async ({
  server,
  openPhone,
}) => {
  const { sam } = await createLikedMember(server, ['Maya', 'Noor']);
  const page = await openPhone(sam);
  await openLikedYou(page);
  const grid = page.getByRole('button', { name: 'Blurred likes' });
  await expect(page.getByText('2 people already like you')).toBeVisible();
  await expect(grid.locator('[style*="blur("]')).toHaveCount(4);
  await expect(grid.locator('img[src*="/media/"]')).toHaveCount(0);
  await expect(page.getByRole('button', { name: /Maya|Noor/ })).toHaveCount(0);

  await grid.click();
  await expect(page.getByText('See the 2 people who like you')).toBeVisible();
  await expect(getSubscribeButton(page)).toBeVisible();
});

test('Liked you, from the Paywall, lets a member like back and match', async ({
  server,
  openPhone,
}) => {
  const { sam, likers } = await createLikedMember(server, ['Maya', 'Noor']);
  const [page, mayaPage] = await Promise.all([openPhone(sam), openPhone(likers[0])]);
  await openLikedYou(page);
  await page.getByRole('button', { name: 'See who with Daylit Plus' }).click();
  await purchasePlus(page);

  await page.getByRole('button', { name: 'Pass on Noor' }).click();
  await expect(page.getByRole('tab', { name: /Liked you\D+1/ })).toBeVisible();
  await page.getByRole('button', { name: 'Like Maya back' }).click();
  await expect(page.getByText('You and Maya matched')).toBeVisible();
  await expect(mayaPage.getByText('You and Sam matched')).toBeVisible();
});

test('Liked you loads the next page on scrolling', async ({ server, openPhone }) => {
  const { sam } = await createLikedMember(server, ['Maya', ...Array(20).fill('Noor')]);
  await server.grantPlus(sam);
  const page = await openPhone(sam);
  await openLikedYou(page);
  await page.getByRole('button', { name: 'Like Noor back' }).first().hover();
  await expect
    .poll(async () => {
      await page.mouse.wheel(0, 2000);
      return page.getByRole('button', { name: 'Like Maya back' }).count();
    })
    .toBe(1);
});

test('incognito, from the Paywall, shows a member only to someone they like', async ({
  server,
  openPhone,
}) => {
  const [sam, maya] = await createRankedMembers(server, 'Sam', 'Maya');
  const page = await openPhone(sam);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: 'Incognito' }).click();
  await purchasePlus(page);
  await expect(page.getByRole('switch', { name: 'Incognito', disabled: false })).toBeChecked();
  const mayaPage = await openPhone(maya);
  await expectEmptyDeck(mayaPage);

  await page.reload();
  await expect(page.getByRole('button', { name: 'Incognito is on' })).toBeVisible();
  await expectTopCard(page, 'Maya');
  await pressDeckButton(page, 'Like');
  await expect.poll(() => server.readDocument(`swipes/${sam.id}_${maya.id}`)).toBeDefined();
  await mayaPage.reload();
  await expectTopCard(mayaPage, 'Sam');
});

test('a lapsed incognito member can switch it off from Discover', async ({ server, openPhone }) => {
  const sam = await server.createMember();
  await server.grantPlus(sam);
  await server.call(sam, 'setIncognito', { enabled: true });
  await server.grantPlus(sam, { subscribed: false });
  const page = await openPhone(sam);
  await page.getByRole('button', { name: 'Still hidden' }).click();
  await page.getByRole('button', { name: 'Turn incognito off' }).click();
  await expect
    .poll(() => server.readDocument(`users/${sam.id}`))
    .toMatchObject({ incognito: false });
});

test('travel, from the Paywall, shows a visitor at the destination until they go home', async ({
  server,
  openPhone,
}) => {
  const [sam, maya] = await createRankedMembers(server, 'Sam', {
    name: 'Maya',
    position: MURMANSK,
  });
  const page = await openPhone(sam);
  await page.getByRole('button', { name: 'Try travel mode' }).click();
  await purchasePlus(page);
  await page.getByRole('textbox', { name: 'City' }).fill('murmansk');
  await page
    .getByRole('button', { name: /^Murmansk/ })
    .first()
    .click();
  await expectTopCard(page, 'Maya');

  const mayaPage = await openPhone(maya, { device: { position: MURMANSK } });
  await expectTopCard(mayaPage, 'Sam');
  await expect(getTopCard(mayaPage).getByText('Visiting')).toBeVisible();

  await page.getByRole('button', { name: 'Back home' }).click();
  await expectEmptyDeck(page);
});
