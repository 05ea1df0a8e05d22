import { expect, test } from '@jest/globals';
import { renderScreen } from './support/renderScreen';

test.each([
  ['Tabs', { screen: 'Matches' }],
  ['Camera', undefined],
  ['Paywall', { perk: 'incognito' }],
  ['Store', undefined],
  ['Filters', undefined],
  ['EditProfile', undefined],
  ['Settings', undefined],
  ['Location', undefined],
  ['Passkeys', undefined],
  ['BlockedMembers', undefined],
  ['DeleteAccount', undefined],
])('%s renders without an error', async (name, params) => {
  const { getRouteName } = await renderScreen(name, params);
  expect(getRouteName()).toBe(name);
});
