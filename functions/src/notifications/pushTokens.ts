import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';

interface PushToken {
  userId: string;
  token: string;
}

export function getPushTokens(context: ServerContext) {
  return getCollection<PushToken>(context.firestore, 'pushTokens');
}
