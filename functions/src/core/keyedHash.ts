import { createHmac } from 'node:crypto';
import type { ServerContext } from './context';

/** Keyed, so a leaked hash of an e-mail address, IP address or code cannot be brute-forced. */
export function createKeyedHash(context: ServerContext, value: string): string {
  return createHmac('sha256', context.settings.hashKey).update(value).digest('hex');
}
