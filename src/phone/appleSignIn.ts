import { appleAuth } from '@invertase/react-native-apple-authentication';
import type { Auth } from 'firebase/auth';
import { Platform } from 'react-native';
import appConfig from '../../app.json';
import type { AppleSignIn } from '../services/ports';

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === appleAuth.Error.CANCELED;
}

async function requestCredential(): ReturnType<AppleSignIn['requestCredential']> {
  try {
    // The library generates a secure nonce, sends its SHA-256 to Apple and returns the raw value.
    const { identityToken, nonce, authorizationCode } = await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.EMAIL],
    });
    if (!identityToken || !authorizationCode) {
      throw new Error('Apple returned no identityToken or no authorizationCode');
    }
    return { idToken: identityToken, rawNonce: nonce, authorizationCode };
  } catch (error) {
    if (isCancellation(error)) return null;
    throw error;
  }
}

/**
 * Calls the REST API, because the JavaScript SDK's `revokeAccessToken` always sends the token
 * type ACCESS_TOKEN and the native sheet yields only an authorization code.
 */
async function revokeAuthorizationCode(auth: Auth, authorizationCode: string): Promise<void> {
  if (!auth.currentUser) throw new Error('revokeToken requires a signed-in user');
  const { apiScheme, apiHost, apiKey } = auth.config;
  const response = await fetch(`${apiScheme}://${apiHost}/v2/accounts:revokeToken?key=${apiKey}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'X-Ios-Bundle-Identifier': appConfig.bundleId },
    body: JSON.stringify({
      providerId: 'apple.com',
      tokenType: 'CODE',
      token: authorizationCode,
      idToken: await auth.currentUser.getIdToken(),
    }),
  });
  if (!response.ok) throw new Error(`accounts:revokeToken failed with status ${response.status}`);
}

export function createAppleSignIn(auth: Auth): AppleSignIn | null {
  if (Platform.OS !== 'ios') return null;
  return { requestCredential, revokeToken: (code) => revokeAuthorizationCode(auth, code) };
}
