import { delay, pick } from 'es-toolkit';
import { readAccountValue, writeAccountValues } from '../services/accountStorage';
import type { CrashReporter } from '../services/ports';
import { trimConversations } from './conversations/trimConversations';
import { PERSISTED_SLICES } from './rootReducer';
import type { AppStore, RootState } from './storeTypes';

/** A slice that cannot be read starts empty, without costing the member the other slices. */
export async function loadPersistedState(
  userId: string,
  crashReporter: CrashReporter,
): Promise<Partial<RootState>> {
  const entries = PERSISTED_SLICES.map(async (slice) => {
    const storedState = await readAccountValue(userId, slice.name).catch((error: unknown) => {
      crashReporter.reportError(error);
      return null;
    });
    return [slice.name, { ...slice.getInitialState(), ...storedState }] as const;
  });
  return Object.fromEntries(await Promise.all(entries));
}

/** Saves each persisted slice when it changes. Writes are serialized, and bursts coalesce. */
export function startPersistence(store: AppStore, userId: string, crashReporter: CrashReporter) {
  let savedState = store.getState();
  let lastWrite = Promise.resolve();
  let isStopped = false;

  async function saveChangedSlices() {
    const state = store.getState();
    const names = PERSISTED_SLICES.map((slice) => slice.name).filter(
      (name) => state[name] !== savedState[name],
    );
    if (names.length === 0) return;
    const storedState = { ...state, conversations: trimConversations(state.conversations) };
    await writeAccountValues(userId, pick(storedState, names));
    savedState = state;
  }

  /** Resolves once the current state is in storage. */
  function flush(): Promise<void> {
    if (isStopped) return lastWrite;
    // Yields first, so that a gesture is drawn before its state is serialized and sent.
    lastWrite = Promise.all([lastWrite, delay(0)])
      .then(saveChangedSlices)
      .catch((error: unknown) => crashReporter.reportError(error));
    return lastWrite;
  }

  const unsubscribe = store.subscribe(() => void flush());

  function stop(): Promise<void> {
    isStopped = true;
    unsubscribe();
    return lastWrite;
  }

  return { flush, stop };
}
