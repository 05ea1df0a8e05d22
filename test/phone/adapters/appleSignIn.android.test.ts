import { expect, test } from '@jest/globals';
import { createAppleSignIn } from '../../../src/phone/appleSignIn';

test('Apple sign-in is unavailable', () => {
  expect(createAppleSignIn({})).toBeNull();
});
