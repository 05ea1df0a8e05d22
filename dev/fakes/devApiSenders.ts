import type { PushSender, Sms } from '@daylit/functions/ports';
import type { DevApiClient } from '../services/devApi';

export function createFakeSms(callDevApi: DevApiClient): Sms {
  return { send: (to, body) => callDevApi('sendSms', to, body) };
}

export function createFakePushSender(callDevApi: DevApiClient): PushSender {
  return { send: (token, message) => callDevApi('sendPush', token, message) };
}
