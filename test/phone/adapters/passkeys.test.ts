import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { NativeModules } from 'react-native';
import { Passkey } from 'react-native-passkey';
import { createPasskeys } from '../../../src/phone/passkeys';
import { createNativeError } from '../support/createNativeError';

const isSupported = jest.spyOn(Passkey, 'isSupported');
const options = { challenge: 'Y2hhbGxlbmdl' };

beforeEach(() => {
  isSupported.mockReturnValue(true);
});

test('is unavailable on an unsupported system', () => {
  isSupported.mockReturnValue(false);
  expect(createPasskeys()).toBeNull();
});

describe.each([
  ['createCredential', NativeModules.Passkey.create],
  ['getAssertion', NativeModules.Passkey.get],
])('%s', (methodName, nativeMethod) => {
  test('returns a complete WebAuthn response', async () => {
    nativeMethod.mockResolvedValue(JSON.stringify({ id: 'key', response: {} }));
    expect(await createPasskeys()[methodName](options)).toEqual({
      id: 'key',
      rawId: 'key',
      type: 'public-key',
      response: {},
      clientExtensionResults: {},
    });
  });

  test('returns null when cancelled', async () => {
    nativeMethod.mockRejectedValue(createNativeError('UserCancelled'));
    expect(await createPasskeys()[methodName](options)).toBeNull();
  });

  test('rejects with an Error when the system denies the request', async () => {
    nativeMethod.mockRejectedValue(createNativeError('RequestFailed'));
    await expect(createPasskeys()[methodName](options)).rejects.toThrow(
      'failed with RequestFailed',
    );
  });
});
