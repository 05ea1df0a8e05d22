import type { VerifiedStoreEvent } from '@daylit/domain/storeEvents';
import type { BillingVerifier } from '@daylit/functions/ports';
import { appendSignature } from './signStoreEvent';

export function createFakeVerifier(): BillingVerifier {
  return {
    verifyEvent(signedPayload) {
      const [body = ''] = signedPayload.split('.');
      if (appendSignature(body) !== signedPayload) return Promise.resolve(null);
      const event = JSON.parse(Buffer.from(body, 'base64url').toString()) as VerifiedStoreEvent;
      return Promise.resolve(event);
    },
  };
}
