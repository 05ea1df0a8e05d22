import type { PushMessage } from '@daylit/domain/push';
import type { PushSender } from '@daylit/functions/ports';
import { describe, expect, test } from 'vitest';
import { createPushMessage, DELIVERY_POLL_OPTIONS } from './delivery';

interface PushSenderHarness {
  pushSender: PushSender;
  validToken: string;
  invalidToken: string;
  /** The messages delivered to the device that holds `validToken`. */
  listDeliveredMessages: () => Promise<PushMessage[]>;
}

export function describePushSenderContract(name: string, harness: PushSenderHarness) {
  const { pushSender, validToken, invalidToken, listDeliveredMessages } = harness;

  describe(`PushSender contract: ${name}`, () => {
    test('reports a message to a valid token as sent', async () => {
      expect(await pushSender.send(validToken, createPushMessage())).toBe('sent');
    });

    test('delivers every field of the message', async () => {
      const message = createPushMessage();
      await pushSender.send(validToken, message);
      await expect.poll(listDeliveredMessages, DELIVERY_POLL_OPTIONS).toContainEqual(message);
    });

    test('reports an invalid token instead of rejecting', async () => {
      expect(await pushSender.send(invalidToken, createPushMessage())).toBe('invalidToken');
    });
  });
}
