import type { PushMessage } from '@daylit/domain/push';
import { randomUUID } from 'node:crypto';

export const DELIVERY_POLL_OPTIONS = { timeout: 30_000 };

export function createPushMessage(): PushMessage {
  return {
    id: randomUUID(),
    recipientId: 'contract-member',
    kind: 'message',
    title: 'Inês',
    body: 'Sent you a message',
    matchId: 'contract-match',
  };
}
