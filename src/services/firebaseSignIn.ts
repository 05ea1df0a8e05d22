import type { RefusalCode } from '@daylit/domain/contract/refusalMessages';
import { Refusal } from '@daylit/domain/refusal';
import { FirebaseError } from 'firebase/app';
import {
  AuthErrorCodes,
  GoogleAuthProvider,
  OAuthProvider,
  signInWithCredential,
  signInWithCustomToken,
  type Auth,
} from 'firebase/auth';
import type { AppleSignIn, GoogleSignIn } from './ports';

const REFUSAL_CODES_BY_AUTH_ERROR: Partial<Record<string, RefusalCode>> = {
  [AuthErrorCodes.NETWORK_REQUEST_FAILED]: 'unreachable',
  // The address has an account, and Firebase does not trust this provider to have verified it.
  [AuthErrorCodes.NEED_CONFIRMATION]: 'emailCodeRequired',
  [AuthErrorCodes.USER_DISABLED]: 'signInFailed',
  [AuthErrorCodes.TOO_MANY_ATTEMPTS_TRY_LATER]: 'signInFailed',
};

/** Rethrows an expected Auth error as a `Refusal`, and any other error unchanged. */
function rethrowAuthError(error: unknown): never {
  const refusalCode = error instanceof FirebaseError && REFUSAL_CODES_BY_AUTH_ERROR[error.code];
  throw refusalCode ? new Refusal(refusalCode) : error;
}

export async function signInWithToken(auth: Auth, customToken: string): Promise<void> {
  await signInWithCustomToken(auth, customToken).catch(rethrowAuthError);
}

/** Resolves without a session when the provider's sheet is cancelled. */
export async function signInWithApple(auth: Auth, appleSignIn: AppleSignIn): Promise<void> {
  const tokens = await appleSignIn.requestCredential();
  if (!tokens) return;
  const { idToken, rawNonce } = tokens;
  const credential = new OAuthProvider('apple.com').credential({ idToken, rawNonce });
  await signInWithCredential(auth, credential).catch(rethrowAuthError);
}

/** Resolves without a session when the provider's sheet is cancelled. */
export async function signInWithGoogle(auth: Auth, googleSignIn: GoogleSignIn): Promise<void> {
  const tokens = await googleSignIn.requestCredential();
  if (!tokens) return;
  const credential = GoogleAuthProvider.credential(tokens.idToken);
  await signInWithCredential(auth, credential).catch(rethrowAuthError);
}
