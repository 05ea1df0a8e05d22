import { throttle } from 'es-toolkit';
import { signInWithCustomToken, signOut } from 'firebase/auth';
import { doc } from 'firebase/firestore';
import { watchDocument } from '../../../src/services/firestoreWatch';
import { consoleApi } from './consoleApi';
import type { ConsoleThunk } from './createConsoleStore';

const RELOAD_INTERVAL_MS = 1000;

export function startSession(customToken: string): ConsoleThunk<Promise<unknown>> {
  return (_dispatch, _getState, { auth }) => signInWithCustomToken(auth, customToken);
}

export function endSession(): ConsoleThunk<Promise<void>> {
  return (_dispatch, _getState, { auth }) => signOut(auth);
}

/** Reloads what is on screen whenever a case changes. Returns the function that stops it. */
export function watchCaseChanges(): ConsoleThunk<() => void> {
  return (dispatch, _getState, { firestore }) => {
    const reloadCases = throttle(
      () => dispatch(consoleApi.util.invalidateTags(['cases'])),
      RELOAD_INTERVAL_MS,
    );
    // A denial reloads too, because the server's refusal then says why access has ended.
    const signalRef = doc(firestore, 'moderationSignals', 'cases');
    const unsubscribe = watchDocument(signalRef, reloadCases, reloadCases);
    return () => {
      reloadCases.cancel();
      unsubscribe();
    };
  };
}
