import type { ContextProvider } from '../core/context';

export function createBillingFunctions(_getContext: ContextProvider) {
  return {};
}
