import { Refusal } from '@daylit/domain/refusal';
import { signInWithApple, signInWithGoogle, signInWithToken } from '../../services/firebaseSignIn';
import type { Passkeys } from '../../services/ports';
import { callOperation } from '../../store/callOperation';
import { useAppDispatch } from '../../store/hooks';
import { usePorts } from '../usePorts';
import { useSignInAttempt } from './useSignInAttempt';

type ProviderName = 'apple' | 'google' | 'passkey';

/** The methods that use a system sheet. A method that the device lacks is null. */
export function useProviderSignIn() {
  const dispatch = useAppDispatch();
  const { firebase, appleSignIn, googleSignIn, passkeys } = usePorts();
  const { startAttempt, pendingName, error } = useSignInAttempt<ProviderName>();

  async function signInWithPasskey(port: Passkeys) {
    const { options } = await dispatch(callOperation('startPasskeySignIn', {}));
    const credential = await port.getAssertion(options).catch(() => {
      throw new Refusal('passkeyNotOffered');
    });
    if (!credential) return;
    const answer = { challenge: options.challenge, credential };
    const { customToken } = await dispatch(callOperation('finishPasskeySignIn', answer));
    await signInWithToken(firebase.auth, customToken);
  }

  function createButtonState(name: ProviderName, signIn: () => Promise<void>) {
    return { busy: pendingName === name, onPress: () => startAttempt(name, signIn) };
  }

  return {
    apple:
      appleSignIn && createButtonState('apple', () => signInWithApple(firebase.auth, appleSignIn)),
    google:
      googleSignIn &&
      createButtonState('google', () => signInWithGoogle(firebase.auth, googleSignIn)),
    passkey: passkeys && createButtonState('passkey', () => signInWithPasskey(passkeys)),
    error,
  };
}
