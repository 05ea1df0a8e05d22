import type { Clock } from '@daylit/functions/ports';
import type { Stack } from '../launcher/stack';

/** RPC methods of the simulated app store, served at `getDevApiUrl(stack.ports)`. */
export function createStoreHandlers(_stack: Stack, _clock: Clock) {
  return {};
}
