import type { PushMessage } from '@daylit/domain/push';
import type { PushSender } from '@daylit/functions/ports';
import { assert, describe, expect, onTestFinished, test } from 'vitest';
import type { Push } from '../../src/services/ports';
import { createPushMessage, DELIVERY_POLL_OPTIONS } from './delivery';

interface PushHarness {
  /** A new installation whose user answers the permission prompt with `promptAnswer`. */
  createPush: (promptAnswer: 'granted' | 'denied') => Push;
  pushSender: PushSender;
}

function recordMessages(push: Push) {
  const messages: PushMessage[] = [];
  const unsubscribe = push.onMessage((message) => messages.push(message));
  onTestFinished(unsubscribe);
  return { messages, unsubscribe };
}

export function describePushContract(name: string, { createPush, pushSender }: PushHarness) {
  async function registerAndSend(push: Push) {
    await push.requestPermission();
    const token = await push.getToken();
    assert(token);
    const message = createPushMessage();
    await pushSender.send(token, message);
    return message;
  }

  describe(`Push contract: ${name}`, () => {
    test('has no token before permission is requested', async () => {
      expect(await createPush('granted').getToken()).toBeNull();
    });

    test('has no token after permission is denied', async () => {
      const push = createPush('denied');
      expect(await push.requestPermission()).toBe('denied');
      expect(await push.getToken()).toBeNull();
    });

    test('keeps its token when permission is requested again', async () => {
      const push = createPush('granted');
      await push.requestPermission();
      const token = await push.getToken();
      await push.requestPermission();
      expect(token).toEqual(expect.any(String));
      expect(await push.getToken()).toBe(token);
    });

    test('receives only the messages sent to its own token', async () => {
      const push = createPush('granted');
      const { messages } = recordMessages(push);
      await registerAndSend(createPush('granted'));
      const ownMessage = await registerAndSend(push);
      await expect.poll(() => messages, DELIVERY_POLL_OPTIONS).toEqual([ownMessage]);
    });

    test('does not call a listener that has unsubscribed', async () => {
      const push = createPush('granted');
      const unsubscribed = recordMessages(push);
      unsubscribed.unsubscribe();
      const subscribed = recordMessages(push);
      await registerAndSend(push);
      await expect.poll(() => subscribed.messages, DELIVERY_POLL_OPTIONS).toHaveLength(1);
      expect(unsubscribed.messages).toEqual([]);
    });
  });
}
