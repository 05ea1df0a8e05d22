import { expect, jest, test } from '@jest/globals';
import NetInfo from '@react-native-community/netinfo';
import { connectivity } from '../../../src/phone/connectivity';

test.each([
  [true, true],
  [false, false],
  [null, true],
])('maps isConnected %s to isOnline %s', (isConnected, expected) => {
  const listener = jest.fn();
  connectivity.onChange(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  emitState({ isConnected, isInternetReachable: false });
  expect(listener).toHaveBeenCalledWith(expected);
});
