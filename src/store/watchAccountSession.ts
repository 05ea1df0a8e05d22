import { onAuthStateChanged } from 'firebase/auth';
import { clearAccountValues, readLastUserId, writeLastUserId } from '../services/accountStorage';
import type { AppPorts, Unsubscribe } from '../services/ports';
import { openAccountSession, type AccountSession } from './accountSession';

/** After a deletion on another device, Auth ends the session without a sign-out on this one. */
async function closeSession(session: AccountSession): Promise<void> {
  await session.close();
  const { user } = session.store.getState().account;
  if (user?.status === 'deleted') await clearAccountValues(user.id);
}

/** Keeps one open session that follows the signed-in account. */
export function watchAccountSession(
  ports: AppPorts,
  onChange: (session: AccountSession) => void,
): Unsubscribe {
  let session: AccountSession | undefined;
  let lastTask = Promise.resolve();

  function enqueueTask(task: () => Promise<void>) {
    lastTask = lastTask
      .then(task)
      .catch((error: unknown) => ports.crashReporter.reportError(error));
  }

  async function switchAccount(userId: string | null) {
    if (session?.userId === userId) return;
    if (session) await closeSession(session);
    session = await openAccountSession(ports, userId);
    onChange(session);
    await writeLastUserId(userId);
  }

  // Firebase Auth waits for the network before it reports a stored session. Opening the last
  // account first shows its cached screens at once.
  enqueueTask(async () => {
    const lastUserId = await readLastUserId();
    if (lastUserId !== null) await switchAccount(lastUserId);
  });
  const unsubscribe = onAuthStateChanged(ports.firebase.auth, (user) => {
    enqueueTask(() => switchAccount(user?.uid ?? null));
  });

  return () => {
    unsubscribe();
    enqueueTask(async () => session?.close());
  };
}
