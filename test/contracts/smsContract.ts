import type { Sms } from '@daylit/functions/ports';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { DELIVERY_POLL_OPTIONS } from './delivery';

interface SmsHarness {
  sms: Sms;
  /** An E.164 number whose messages `listReceivedBodies` can read. */
  phoneNumber: string;
  listReceivedBodies: () => Promise<string[]>;
}

export function describeSmsContract(name: string, harness: SmsHarness) {
  describe(`Sms contract: ${name}`, () => {
    test.each([
      ['ASCII', 'Your code is 204816'],
      ['non-ASCII', 'Olá, 東京 – it’s 204816'],
    ])('delivers %s text unchanged', async (_characterSet, text) => {
      const body = `${text} ${randomUUID()}`;
      await harness.sms.send(harness.phoneNumber, body);
      await expect.poll(harness.listReceivedBodies, DELIVERY_POLL_OPTIONS).toContain(body);
    });
  });
}
