import { expect, jest, test } from '@jest/globals';
import { NativeModules } from 'react-native';
import { createAppleSignIn } from '../../../src/phone/appleSignIn';
import { createNativeError } from '../support/createNativeError';

const { performRequest } = NativeModules.RNAppleAuthModule;
const fetchMock = jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response('{}'));
const appleSignIn = createAppleSignIn({
  config: { apiScheme: 'https', apiHost: 'auth.test', apiKey: 'test-key' },
  currentUser: { getIdToken: async () => 'firebase-token' },
});

test('returns the token with its raw nonce', async () => {
  performRequest.mockResolvedValue({
    identityToken: 'token',
    nonce: 'nonce',
    authorizationCode: 'code',
  });
  expect(await appleSignIn.requestCredential()).toEqual({
    idToken: 'token',
    rawNonce: 'nonce',
    authorizationCode: 'code',
  });
});

test('returns null when cancelled', async () => {
  performRequest.mockRejectedValue(createNativeError('1001'));
  expect(await appleSignIn.requestCredential()).toBeNull();
});

test('rejects when Apple denies the request', async () => {
  performRequest.mockRejectedValue(createNativeError('1004'));
  await expect(appleSignIn.requestCredential()).rejects.toThrow('1004');
});

test('rejects a response without a token', async () => {
  performRequest.mockResolvedValue({ identityToken: null });
  await expect(appleSignIn.requestCredential()).rejects.toThrow('identityToken');
});

test('revokes with the token type CODE', async () => {
  await appleSignIn.revokeToken('code');
  const [url, { body }] = fetchMock.mock.lastCall;
  expect(url).toBe('https://auth.test/v2/accounts:revokeToken?key=test-key');
  expect(JSON.parse(body)).toEqual({
    providerId: 'apple.com',
    tokenType: 'CODE',
    token: 'code',
    idToken: 'firebase-token',
  });
});

test('rejects when revocation is refused', async () => {
  fetchMock.mockResolvedValueOnce(new Response('{}', { status: 400 }));
  await expect(appleSignIn.revokeToken('code')).rejects.toThrow('400');
});
