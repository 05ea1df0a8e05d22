import { Image } from 'expo-image';
import { signOut } from 'firebase/auth';
import { useCallback } from 'react';
import { clearAccountValues } from '../../services/accountStorage';
import { useAccountSession, useOwnUserId } from '../useAccountSession';
import { usePorts } from '../usePorts';

/** Removes everything that the phone holds of the account, then signs out. Asks nothing. */
export function useClearAccount(): () => Promise<void> {
  const session = useAccountSession();
  const userId = useOwnUserId();
  const { firebase, notifications, crashReporter } = usePorts();

  return useCallback(async () => {
    await session.close();
    const cleanups = [
      clearAccountValues(userId),
      Image.clearMemoryCache(),
      Image.clearDiskCache(),
      notifications.dismissAll(),
    ];
    // The session is closed, so a failed cleanup must not prevent the sign-out.
    for (const outcome of await Promise.allSettled(cleanups)) {
      if (outcome.status === 'rejected') crashReporter.reportError(outcome.reason);
    }
    const { auth } = firebase;
    await auth.authStateReady();
    // A deletion's reply can arrive after another account has signed in.
    if (auth.currentUser?.uid === userId) await signOut(auth);
  }, [session, userId, firebase, notifications, crashReporter]);
}
