import { expect, test } from '@jest/globals';
import { trigger } from 'react-native-haptic-feedback';
import { haptics } from '../../../src/phone/haptics';

test.each([
  ['playLight', 'impactLight'],
  ['playSuccess', 'notificationSuccess'],
])('%s triggers %s', (methodName, expected) => {
  haptics[methodName]();
  expect(trigger).toHaveBeenCalledWith(expected);
});
