import {
  Passkey,
  type PasskeyCreateRequest,
  type PasskeyError,
  type PasskeyGetRequest,
} from 'react-native-passkey';
import type { Passkeys, WebAuthnJson } from '../services/ports';

async function resolveCredential(request: Promise<{ id: string }>): Promise<WebAuthnJson | null> {
  try {
    const credential = await request;
    // WebAuthn's JSON form requires these three members, which the library may omit.
    return { type: 'public-key', rawId: credential.id, clientExtensionResults: {}, ...credential };
  } catch (cause) {
    // The library rejects with a plain object, not an Error.
    const { error, message } = cause as PasskeyError;
    if (error === 'UserCancelled') return null;
    throw new Error(`Passkey request failed with ${error}: ${message}`, { cause });
  }
}

/** Returns null before Android 9, which has no passkeys. */
export function createPasskeys(): Passkeys | null {
  if (!Passkey.isSupported()) return null;
  return {
    createCredential: (options) =>
      resolveCredential(Passkey.create(options as unknown as PasskeyCreateRequest)),
    getAssertion: (options) =>
      resolveCredential(Passkey.get(options as unknown as PasskeyGetRequest)),
  };
}
