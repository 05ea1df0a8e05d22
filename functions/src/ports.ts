import type { PushMessage } from '@daylit/domain/push';
import type { VerifiedStoreEvent } from '@daylit/domain/storeEvents';

export interface Clock {
  /** Epoch milliseconds. */
  getTime(): number;
}

export interface Mail {
  /** Sends `body` as plain text. */
  send(to: string, subject: string, body: string): Promise<void>;
}

export interface Sms {
  /** `to` is in E.164 format. */
  send(to: string, body: string): Promise<void>;
}

export interface MediaFile {
  bytes: Uint8Array;
  contentType: string;
}

export interface MediaStore {
  put(path: string, file: MediaFile): Promise<void>;
  /** A signed URL that expires within `PHOTO_LIMITS.linkLifetimeMs`. */
  getUrl(path: string): Promise<string>;
  /** Succeeds when `path` does not exist. */
  remove(path: string): Promise<void>;
}

export interface PushSender {
  send(token: string, message: PushMessage): Promise<'sent' | 'invalidToken'>;
}

export interface BillingVerifier {
  /** Resolves to null when the signature is invalid; rejects when the store is unreachable. */
  verifyEvent(signedPayload: string): Promise<VerifiedStoreEvent | null>;
}

/** Operations that need a null port are refused as `unavailable`. */
export interface ServerPorts {
  clock: Clock;
  mail: Mail;
  sms: Sms | null;
  mediaStore: MediaStore | null;
  pushSender: PushSender | null;
  billingVerifier: BillingVerifier | null;
}

export interface ServerSettings {
  /** Secret HMAC key for sign-in codes, rate-limit keys and deleted sign-in identifiers. */
  hashKey: string;
  supportEmail: string;
  passkeyRelyingPartyId: string;
  passkeyOrigins: string[];
}
