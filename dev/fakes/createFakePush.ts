import type { PushMessage } from '@daylit/domain/push';
import { delay, randomInt } from 'es-toolkit';
import type { PermissionResult, Push } from '../../src/services/ports';
import { PUSH_TOKEN_PREFIX, type DevApiClient } from '../services/devApi';

const TOKEN_KEY = 'dev-device/push-token';
const CURSOR_KEY = 'dev-device/push-cursor';
const RETRY_DELAY_MS = 500;

interface FakePushOptions {
  callDevApi: DevApiClient;
  /** Satisfied by AsyncStorage. */
  storage: {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
  };
  promptForPermission: () => Promise<PermissionResult>;
}

/** Receives pushes by long-polling the dev API. Runs in a browser, on a phone and in Node. */
export function createFakePush({
  callDevApi,
  storage,
  promptForPermission,
}: FakePushOptions): Push {
  /** Resolves to null while the device has no token or no connection. */
  async function fetchPendingPushes() {
    const token = await storage.getItem(TOKEN_KEY);
    if (token === null) return null;
    const cursor = Number(await storage.getItem(CURSOR_KEY));
    return callDevApi('waitForPushes', token, cursor).catch(() => null);
  }

  async function pollPushes(listener: (message: PushMessage) => void, signal: AbortSignal) {
    for (;;) {
      const records = await fetchPendingPushes();
      if (records === null) await delay(RETRY_DELAY_MS);
      if (signal.aborted) return;
      for (const record of records ?? []) {
        await storage.setItem(CURSOR_KEY, String(record.sentAt));
        listener(record.message);
      }
    }
  }

  return {
    async requestPermission() {
      const permission = await promptForPermission();
      if (permission === 'granted' && (await storage.getItem(TOKEN_KEY)) === null) {
        await storage.setItem(TOKEN_KEY, `${PUSH_TOKEN_PREFIX}${randomInt(2 ** 48)}`);
      }
      return permission;
    },
    getToken: () => storage.getItem(TOKEN_KEY),
    onMessage(listener) {
      const subscription = new AbortController();
      void pollPushes(listener, subscription.signal);
      return () => subscription.abort();
    },
  };
}
