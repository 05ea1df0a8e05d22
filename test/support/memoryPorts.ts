import { PHOTO_LIMITS } from '@daylit/domain/limits/photos';
import type { PushMessage } from '@daylit/domain/push';
import type { Clock, MediaFile } from '@daylit/functions/ports';

/** Stands still until it is set or advanced. */
export function createTestClock(startTime = Date.now()) {
  let time = startTime;
  return {
    getTime: () => time,
    setTime(newTime: number) {
      time = newTime;
    },
    advanceTime(durationMs: number) {
      time += durationMs;
    },
  };
}

function createFailureInjector<Method extends string>() {
  const callsBeforeFailure = new Map<Method, number>();
  return {
    /** Makes one call of `method` reject, after `afterCalls` successful ones. */
    failNext(method: Method, { afterCalls = 0 } = {}) {
      callsBeforeFailure.set(method, afterCalls);
    },
    throwIfInjected(method: Method) {
      const remainingCalls = callsBeforeFailure.get(method) ?? -1;
      callsBeforeFailure.set(method, remainingCalls - 1);
      if (remainingCalls === 0) throw new Error(`Injected failure in ${method}`);
    },
  };
}

export function createMemoryMail() {
  const { failNext, throwIfInjected } = createFailureInjector<'send'>();
  const sent: { to: string; subject: string; body: string }[] = [];
  return {
    sent,
    failNext,
    async send(to: string, subject: string, body: string) {
      throwIfInjected('send');
      sent.push({ to, subject, body });
    },
  };
}

export function createMemorySms() {
  const { failNext, throwIfInjected } = createFailureInjector<'send'>();
  const sent: { to: string; body: string }[] = [];
  return {
    sent,
    failNext,
    async send(to: string, body: string) {
      throwIfInjected('send');
      sent.push({ to, body });
    },
  };
}

export function createMemoryPushSender() {
  const { failNext, throwIfInjected } = createFailureInjector<'send'>();
  const sent: { token: string; message: PushMessage }[] = [];
  const invalidTokens = new Set<string>();
  return {
    sent,
    invalidTokens,
    failNext,
    async send(token: string, message: PushMessage) {
      throwIfInjected('send');
      if (invalidTokens.has(token)) return 'invalidToken' as const;
      sent.push({ token, message });
      return 'sent' as const;
    },
  };
}

export function createMemoryMediaStore(clock: Clock) {
  const { failNext, throwIfInjected } = createFailureInjector<'put' | 'getUrl' | 'remove'>();
  const files = new Map<string, MediaFile>();
  return {
    files,
    failNext,
    async put(path: string, file: MediaFile) {
      throwIfInjected('put');
      files.set(path, file);
    },
    async getUrl(path: string) {
      throwIfInjected('getUrl');
      return `memory:///${path}?expiresAt=${clock.getTime() + PHOTO_LIMITS.linkLifetimeMs}`;
    },
    async remove(path: string) {
      throwIfInjected('remove');
      files.delete(path);
    },
  };
}
