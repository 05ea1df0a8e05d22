import { EventEmitter, once } from 'node:events';
import { PUSH_TOKEN_PREFIX, type DevApi, type PushRecord } from './devApi';

const LONG_POLL_TIMEOUT_MS = 20_000;

export function createPushService(): Pick<DevApi, 'listPushes' | 'sendPush' | 'waitForPushes'> {
  const records: PushRecord[] = [];
  const tokenEvents = new EventEmitter().setMaxListeners(0);

  const findPushes = (token: string, cursor: number) =>
    records.filter((record) => record.token === token && record.sentAt > cursor);

  return {
    listPushes: () => records,

    sendPush(token, message) {
      if (!token.startsWith(PUSH_TOKEN_PREFIX)) return 'invalidToken';
      const sentAt = Math.max(Date.now(), (records.at(-1)?.sentAt ?? 0) + 1);
      records.push({ token, message, sentAt });
      tokenEvents.emit(token);
      return 'sent';
    },

    async waitForPushes(token, cursor) {
      if (findPushes(token, cursor).length === 0) {
        const signal = AbortSignal.timeout(LONG_POLL_TIMEOUT_MS);
        await once(tokenEvents, token, { signal }).catch(() => undefined);
      }
      return findPushes(token, cursor);
    },
  };
}
