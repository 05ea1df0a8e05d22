import { expect, test } from '@jest/globals';
import { NativeModules } from 'react-native';
import { createGoogleSignIn } from '../../../src/phone/googleSignIn';
import { createNativeError } from '../support/createNativeError';
import { VALID_SETTINGS } from '../support/validSettings';

const { signIn, signOut } = NativeModules.RNGoogleSignin;
const googleSignIn = createGoogleSignIn(VALID_SETTINGS.google);

test('returns the ID token', async () => {
  signIn.mockResolvedValue({ idToken: 'token' });
  expect(await googleSignIn.requestCredential()).toEqual({ idToken: 'token' });
});

test('leaves no Google session on the device', async () => {
  signIn.mockResolvedValue({ idToken: 'token' });
  await googleSignIn.requestCredential();
  expect(signOut).toHaveBeenCalled();
});

test('returns null when cancelled', async () => {
  signIn.mockRejectedValue(createNativeError('SIGN_IN_CANCELLED'));
  expect(await googleSignIn.requestCredential()).toBeNull();
});

test('rejects when Google denies the request', async () => {
  signIn.mockRejectedValue(createNativeError('DEVELOPER_ERROR'));
  await expect(googleSignIn.requestCredential()).rejects.toThrow('DEVELOPER_ERROR');
});

test('names the setting when the response has no token', async () => {
  signIn.mockResolvedValue({ idToken: null });
  await expect(googleSignIn.requestCredential()).rejects.toThrow('google.webClientId');
});
