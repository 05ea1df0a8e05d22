import type { VerifiedStoreEvent } from '@daylit/domain/storeEvents';
import { createHmac } from 'node:crypto';

const SIGNING_KEY = 'dev-store-signing-key';

/** Returns `<body>.<signature>`, both in base64url. */
export function appendSignature(body: string): string {
  return `${body}.${createHmac('sha256', SIGNING_KEY).update(body).digest('base64url')}`;
}

export function signStoreEvent(event: VerifiedStoreEvent): string {
  return appendSignature(Buffer.from(JSON.stringify(event)).toString('base64url'));
}
