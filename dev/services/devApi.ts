import type { PushMessage } from '@daylit/domain/push';
import { getLoopbackUrl, type StackPorts } from '../stackPorts';
import { createRpcClient, type RpcClient } from './rpc';

/** The push service reports a token without this prefix as invalid. */
export const PUSH_TOKEN_PREFIX = 'dev-push-';

export interface InboxMessage {
  id: string;
  channel: 'mail' | 'sms';
  to: string;
  subject: string;
  body: string;
  receivedAt: number;
}

export interface PushRecord {
  token: string;
  message: PushMessage;
  /** Epoch milliseconds, strictly increasing, so it also serves as a delivery cursor. */
  sentAt: number;
}

/** The simulated external services. Lists are ordered oldest first. */
export interface DevApi {
  listInboxMessages: () => InboxMessage[];
  sendSms: (to: string, body: string) => void;
  listPushes: () => PushRecord[];
  sendPush: (token: string, message: PushMessage) => 'sent' | 'invalidToken';
  /** Long poll: resolves with the pushes sent after `cursor`, or with none at its timeout. */
  waitForPushes: (token: string, cursor: number) => Promise<PushRecord[]>;
}

export type DevApiClient = RpcClient<DevApi>;

export function getDevApiUrl(ports: Pick<StackPorts, 'devApi'>): string {
  return `${getLoopbackUrl(ports.devApi)}/rpc`;
}

export function createDevApiClient(ports: Pick<StackPorts, 'devApi'>): DevApiClient {
  return createRpcClient<DevApi>(getDevApiUrl(ports));
}
