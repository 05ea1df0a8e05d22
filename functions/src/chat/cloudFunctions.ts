import type { ContextProvider } from '../core/context';

export function createChatFunctions(_getContext: ContextProvider) {
  return {};
}
