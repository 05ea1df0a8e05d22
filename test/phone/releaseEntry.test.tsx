import { expect, jest, test } from '@jest/globals';
import { act, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { WelcomeScreen } from '../../src/screens/signIn/WelcomeScreen';

jest.mock('../../settings.json', () => require('./support/validSettings').VALID_SETTINGS, {
  virtual: true,
});
jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));
jest.useFakeTimers();

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');
const [name, getRoot] = registerComponent.mock.lastCall;

test('index.js registers Daylit, which opens on the welcome screen', async () => {
  const Root = getRoot();
  render(<Root />);
  await act(() => jest.advanceTimersByTimeAsync(0));

  expect(name).toBe('Daylit');
  expect(screen.UNSAFE_queryByType(WelcomeScreen)).not.toBeNull();
});
