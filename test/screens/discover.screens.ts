import { syncMemberIndex } from '@daylit/functions/discovery/syncMemberIndex';
import { captureScreen } from '../support/browser/captureScreen';
import {
  createRankedMembers,
  dragTopCard,
  expectEmptyDeck,
  expectTopCard,
  openTopProfile,
  pressDeckButton,
} from '../support/browser/deck';
import { setAirplaneMode } from '../support/browser/device';
import { expect, test } from '../support/browser/fixtures';

const SAM = {
  name: 'Sam',
  gender: 'man',
  identityBadgeIds: ['outdoorsy', 'bookworm', 'calm'],
  prefs: { ageMin: 25, ageMax: 35 },
};
const MAYA = {
  name: 'Maya',
  age: 28,
  bio: 'Three half-read novels and a trail map on the nightstand. Ask me about the bees.',
  identityBadgeIds: ['playful', 'outdoorsy', 'bookworm'],
  photoAgesInDays: [3, 20, 61],
  uploadCount: 3,
};
const LONG_NAME = 'Maria Alexandrina da Conceição Fernandes';

async function grantEarnedBadges(server, member, types) {
  for (const type of types) {
    const id = `${member.id}_${type}`;
    const badge = { id, userId: member.id, type, level: 2, earnedAt: 0, revokedAt: null };
    await server.firestore.doc(`earnedBadges/${id}`).set(badge);
  }
  await syncMemberIndex(server.context, member.id);
}

function scrollToHeading(page, name) {
  return page.getByRole('heading', { name, exact: true }).evaluate((node) => node.scrollIntoView());
}

test('deck, profile and match', async ({ server, openPhone }) => {
  const sam = await server.createMember(SAM);
  const [maya] = await createRankedMembers(server, MAYA, 'Inês');
  await server.collections.users.doc(maya.id).update({ lastActiveAt: Date.now() });
  await grantEarnedBadges(server, maya, ['active', 'respectful']);
  await server.call(maya, 'sendSwipe', { toId: sam.id, kind: 'like' });
  const page = await openPhone(sam);
  await expectTopCard(page, 'Maya');
  await captureScreen(page, 'discover-card');

  await openTopProfile(page);
  await captureScreen(page, 'discover-profile');
  await scrollToHeading(page, 'Badges');
  await captureScreen(page, 'discover-profile-badges');
  await scrollToHeading(page, 'Why you’re seeing Maya');
  await captureScreen(page, 'discover-profile-reasons');
  await page.getByRole('button', { name: 'Back' }).click();

  await dragTopCard(page, 140, -10);
  await captureScreen(page, 'discover-drag');
  await page.mouse.up();
  await expect(page.getByText('You and Maya matched')).toBeVisible();
  await captureScreen(page, 'discover-match');
  await page.getByRole('button', { name: 'Send message' }).click();
  await page.getByRole('button', { name: 'Chat options' }).click();
  await page.getByRole('button', { name: 'View profile' }).click();
  await expect(page.getByRole('button', { name: 'Send message' })).toBeVisible();
  await scrollToHeading(page, 'Album');
  await captureScreen(page, 'discover-profile-matched');
  await page.reload();
  await expectTopCard(page, 'Inês');

  await pressDeckButton(page, 'Pass');
  await expectEmptyDeck(page);
  await captureScreen(page, 'discover-empty');
});

test('labels, offline and filters', async ({ server, openPhone }) => {
  const sam = await server.createMember(SAM);
  const [superLiker] = await createRankedMembers(
    server,
    {
      name: LONG_NAME,
      age: 41,
      identityBadgeIds: ['homeCook', 'adventurous', 'calm', 'optimist', 'planner'],
    },
    'Noor',
  );
  await grantEarnedBadges(server, superLiker, ['active', 'respectful', 'engaged']);
  await server.call(superLiker, 'sendSwipe', { toId: sam.id, kind: 'super' });
  const { location } = await server.readDocument(`users/${sam.id}`);
  await server.collections.users.doc(superLiker.id).update({ travelLocation: location });
  await server.grantPlus(superLiker);
  const page = await openPhone(sam);
  await expectTopCard(page, LONG_NAME);
  await captureScreen(page, 'discover-labels');

  await pressDeckButton(page, 'Filters');
  await captureScreen(page, 'discover-filters');
  await page.getByRole('button', { name: /Preferred badges/ }).click();
  await page.getByRole('checkbox', { name: 'Bookworm' }).click();
  await page.getByRole('checkbox', { name: 'Outdoorsy' }).click();
  await captureScreen(page, 'discover-filters-badges');
  await page.getByRole('button', { name: 'Show meanings of Lifestyle badges' }).click();
  await captureScreen(page, 'discover-filters-meanings');
  await page.getByRole('button', { name: 'Done' }).click();
  await captureScreen(page, 'discover-filters-chosen');
  await page.getByRole('button', { name: 'Save filters' }).click();

  await setAirplaneMode(page, true);
  await pressDeckButton(page, 'Pass');
  await expectTopCard(page, 'Noor');
  await captureScreen(page, 'discover-offline');
});

test('loading and failure', async ({ server, openPhone, allowConsoleErrors }) => {
  allowConsoleErrors(/ERR_FAILED/);
  const page = await openPhone(await server.createMember(SAM));
  await expectEmptyDeck(page);
  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  await page.route('**/api', (route) => failure.then(() => route.abort()));

  await page.getByRole('button', { name: 'Widen filters' }).click();
  await expect(page.getByText('Finding people near you')).toBeVisible();
  await captureScreen(page, 'discover-loading');
  failRequests();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'discover-error');
  await setAirplaneMode(page, true);
  await expect(page.getByText('You’re offline')).toBeVisible();
  await captureScreen(page, 'discover-offline-empty');
});

test('unavailable and own profile', async ({ server, openPhone, allowConsoleErrors }) => {
  allowConsoleErrors(/status of 400/);
  const sam = await server.createMember(SAM);
  const [noor] = await createRankedMembers(server, 'Noor');
  const page = await openPhone(sam);
  await expectTopCard(page, 'Noor');
  await server.call(noor, 'blockMember', { userId: sam.id, name: sam.name });

  await openTopProfile(page);
  await expect(page.getByText('Profile unavailable')).toBeVisible();
  await captureScreen(page, 'discover-profile-unavailable');
  await page.getByRole('button', { name: 'Go back' }).click();
  await expectEmptyDeck(page);

  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'See my card' }).click();
  await expect(page.getByText('People see only how far away you are')).toBeVisible();
  await captureScreen(page, 'discover-profile-own');
});
