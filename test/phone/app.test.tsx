import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { createMemberDocuments } from './support/memberDocuments';
import { renderApp } from './support/renderScreen';

test.each([
  ['a visitor', 'Welcome', { userId: null }],
  ['an account without a profile', 'OnboardingQuestion', { documents: {} }],
  ['a member', 'Tabs', {}],
  [
    'a suspended member',
    'Restricted',
    { documents: createMemberDocuments({ status: 'suspended' }) },
  ],
])('%s starts on %s', async (_account, expected, options) => {
  const { getRouteName } = await renderApp(options);
  expect(getRouteName()).toBe(expected);
});

test('pressing a tab selects it', async () => {
  await renderApp();
  fireEvent.press(screen.getByRole('tab', { name: 'Profile' }));
  expect(await screen.findByRole('tab', { name: 'Profile' })).toBeSelected();
});
