import { once } from 'es-toolkit';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { watchAccountDocuments } from '../services/accountDocuments';
import type { AppPorts, Unsubscribe } from '../services/ports';
import { createAppStore } from './createAppStore';
import { deliverOutboxItem } from './outbox/deliverOutboxItem';
import { startOutbox } from './outbox/startOutbox';
import { loadPersistedState, startPersistence } from './persistence';
import { serverApi } from './serverApi';
import { accountDocumentsChanged } from './slices/accountSlice';
import { connectivityChanged } from './slices/connectionSlice';
import type { AppStore } from './storeTypes';

/** Each account has a store of its own, so no queue, draft or cache can reach another account. */
export interface AccountSession {
  userId: string | null;
  store: AppStore;
  /** Stops the listeners and the outbox. Resolves once the last storage write has finished. */
  close(): Promise<void>;
}

export async function openAccountSession(
  ports: AppPorts,
  userId: string | null,
): Promise<AccountSession> {
  if (userId === null) {
    const store = createAppStore({ ports, userId });
    const stopConnectivity = watchConnectivity(store, ports);
    return { userId, store, close: () => Promise.resolve().then(stopConnectivity) };
  }

  const store = createAppStore(
    { ports, userId },
    await loadPersistedState(userId, ports.crashReporter),
  );
  const persistence = startPersistence(store, userId, ports.crashReporter);
  const subscriptions = [
    watchConnectivity(store, ports),
    watchAccountDocuments(ports.firebase.firestore, userId, (documents) => {
      store.dispatch(accountDocumentsChanged(documents));
    }),
    startOutbox(store, async (item) => {
      await persistence.flush();
      return store.dispatch(deliverOutboxItem(item));
    }),
  ];
  const close = once(() => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    return persistence.stop();
  });
  return { userId, store, close };
}

function watchConnectivity(store: AppStore, { connectivity, firebase }: AppPorts): Unsubscribe {
  return connectivity.onChange((isOnline) => {
    if (isOnline === store.getState().connection.isOnline) return;
    store.dispatch(connectivityChanged(isOnline));
    if (!isOnline) return;
    store.dispatch(serverApi.internalActions.onOnline());
    // On a phone Firestore does not notice a new connection, and would wait out its own backoff.
    void disableNetwork(firebase.firestore).then(() => enableNetwork(firebase.firestore));
  });
}
