import { DAY_MS } from '@daylit/domain/time';
import { describe, expect, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { RootRouteParams } from '../../src/navigation/routeParams';
import { createMemberDocuments, USER_ID } from './support/memberDocuments';
import { renderApp, renderScreen } from './support/renderScreen';
import { SAMPLE_CONTENT, SAMPLE_MATCH } from './support/sampleContent';

const matchId = SAMPLE_MATCH.id;
const entitlement = {
  subscribed: true,
  willRenew: true,
  startedAt: Date.now(),
  expiresAt: Date.now() + 30 * DAY_MS,
  lastWeeklyBoostAt: null,
};

function extendSampleContent(documents: object) {
  return { ...SAMPLE_CONTENT, documents: { ...SAMPLE_CONTENT.documents, ...documents } };
}

const ACCOUNTS = {
  signedOut: { userId: null },
  loading: { documents: null },
  withoutProfile: { documents: {} },
  withoutPhoto: { documents: createMemberDocuments({ onboardedAt: null }) },
  suspended: { documents: createMemberDocuments({ status: 'suspended' }) },
  deleted: { documents: createMemberDocuments({ status: 'deleted' }) },
  free: SAMPLE_CONTENT,
  subscribed: extendSampleContent({ [`entitlements/${USER_ID}`]: entitlement }),
};

type ScreenCase<Params> = [
  account: keyof typeof ACCOUNTS,
  expectedText: string | RegExp,
  params?: Params,
];

const CASES_BY_ROUTE: { [Name in keyof RootRouteParams]: ScreenCase<RootRouteParams[Name]>[] } = {
  Welcome: [['signedOut', 'Continue with e-mail']],
  EmailSignIn: [['signedOut', 'What’s your e-mail?']],
  PhoneSignIn: [['signedOut', 'What’s your number?']],
  CodeEntry: [
    [
      'signedOut',
      'Enter your code',
      { destination: { channel: 'email', address: 'sam@daylit.test' }, resendAfterMs: 0 },
    ],
  ],
  Document: [['signedOut', 'Community standards', { documentId: 'standards' }]],
  AccountLoading: [['loading', 'Opening your account']],
  Onboarding: [['withoutProfile', 'What’s your name?']],
  OnboardingQuestion: [
    ['withoutProfile', 'When were you born?', { step: 'birthDate' }],
    ['withoutProfile', 'What’s your gender?', { step: 'gender' }],
    ['withoutProfile', 'Who do you want to see?', { step: 'seeking' }],
    ['withoutProfile', 'Age range', { step: 'preferences' }],
    ['withoutProfile', 'Outdoorsy', { step: 'badges' }],
    ['withoutProfile', 'Use my location', { step: 'location' }],
    ['withoutProfile', 'I agree', { step: 'standards' }],
  ],
  FirstPhoto: [['withoutPhoto', 'Last step: you, today']],
  Restricted: [['suspended', 'Your account is suspended']],
  AccountDeleted: [['deleted', 'Deleting your account']],
  Tabs: [
    ['free', 'Ines', { screen: 'Discover' }],
    ['free', 'Your turn', { screen: 'Matches' }],
    ['free', '1 person already likes you', { screen: 'Matches', params: { section: 'likedYou' } }],
    ['subscribed', 'Noor', { screen: 'Matches', params: { section: 'likedYou' } }],
    ['free', 'Cooks on Sundays.', { screen: 'MyProfile' }],
  ],
  Filters: [['free', '50 km']],
  ProfileView: [['free', 'Swims before breakfast.', { userId: 'maya' }]],
  Chat: [['free', 'You found the lie', { matchId }]],
  GameComposer: [
    ['free', /Maya gets one guess/, { matchId, game: 'guessStory', peerName: 'Maya' }],
  ],
  Camera: [
    ['withoutPhoto', 'A good fresh photo'],
    ['free', 'Timer off'],
  ],
  EditProfile: [
    ['free', 'Who you want to see'],
    ['free', /1 of 5 picked/, { tab: 'badges' }],
  ],
  Album: [['free', /Moments from their gallery/, { userId: 'maya', name: 'Maya' }]],
  AlbumViewer: [['free', '1 of 1', { userId: 'maya', initialIndex: 0 }]],
  Paywall: [
    ['free', 'Choose who gets to see you', { perk: 'incognito' }],
    ['subscribed', 'You have Daylit Plus'],
  ],
  Store: [['free', /Power-ups never expire/]],
  Travel: [['subscribed', 'Tokyo']],
  Settings: [['free', 'Version 1.0.0']],
  NotificationSettings: [['free', 'Photo reminders']],
  Location: [['free', 'Lisbon']],
  Passkeys: [['free', 'iCloud Keychain']],
  BlockedMembers: [['free', 'Rui']],
  DeleteAccount: [['free', 'Delete my account']],
};

describe.each(Object.entries(CASES_BY_ROUTE))('%s', (routeName, cases) => {
  for (const [account, expectedText, params] of cases) {
    test(`shows "${expectedText}" (${account})`, async () => {
      await renderScreen(routeName, params, ACCOUNTS[account]);
      expect(screen.getByText(expectedText)).toBeVisible();
    });
  }
});

test.each(Object.entries(ACCOUNTS))('every route has a case (%s)', async (_account, options) => {
  const { navigation } = await renderApp(options);
  const { routeNames } = navigation.getState();
  expect(Object.keys(CASES_BY_ROUTE)).toEqual(expect.arrayContaining(routeNames));
});

test.each([
  ['signedOut', 'Welcome'],
  ['withoutProfile', 'OnboardingQuestion'],
  ['withoutPhoto', 'FirstPhoto'],
  ['suspended', 'Restricted'],
  ['free', 'Tabs'],
])('a %s account starts on %s', async (account, expected) => {
  const { navigation } = await renderApp(ACCOUNTS[account]);
  expect(navigation.getState().routes).toMatchObject([{ name: expected }]);
});

test.each([
  ['Boost', 'Be seen sooner', 'Tabs', { screen: 'Discover' }],
  [/About this photo/, 'Dated by Daylit', 'Tabs', { screen: 'Discover' }],
  ['Report or block Ines', 'Block', 'Tabs', { screen: 'Discover' }],
  [/^Fresh photo 1/, 'Extend', 'Tabs', { screen: 'MyProfile' }],
  [/^Respectful/, 'Respectful badge', 'Tabs', { screen: 'MyProfile' }],
  ['Play a game', 'See where you agree', 'Chat', { matchId }],
  ['Chat options', 'Unmatch', 'Chat', { matchId }],
])('the button %s opens a sheet with "%s"', async (name, expectedText, routeName, params) => {
  await renderScreen(routeName, params, SAMPLE_CONTENT);
  fireEvent.press(screen.getByLabelText(name));
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('an unseen match opens the Match modal', async () => {
  await renderApp(
    extendSampleContent({ [`matches/${matchId}`]: { ...SAMPLE_MATCH, unseenBy: [USER_ID] } }),
  );
  expect(await screen.findByText('You and Maya matched')).toBeOnTheScreen();
});

test('pressing a tab selects it', async () => {
  await renderApp();
  fireEvent.press(screen.getByRole('tab', { name: 'Profile' }));
  expect(await screen.findByRole('tab', { name: 'Profile' })).toBeSelected();
});

describe('a confirmation', () => {
  test('appears when a back action would discard changes', async () => {
    const { navigation } = await renderScreen('Filters');
    fireEvent.press(screen.getByLabelText('Increase distance'));
    act(() => navigation.dispatch({ type: 'GO_BACK', source: undefined }));
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('closes when another screen opens', async () => {
    const { navigation } = await renderScreen('BlockedMembers', undefined, SAMPLE_CONTENT);
    fireEvent.press(screen.getByLabelText('Unblock Rui'));
    expect(screen.getByText('Unblock Rui?')).toBeOnTheScreen();
    await act(async () => navigation.navigate('Settings'));
    expect(screen.queryByText('Unblock Rui?')).toBeNull();
  });
});
