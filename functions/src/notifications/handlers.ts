import type { notificationOperations } from '@daylit/domain/contract/notifications';
import type { HandlerTable } from '../core/handlerTypes';
import { registerPushToken, unregisterPushToken } from './pushTokens';

export const notificationHandlers: HandlerTable<typeof notificationOperations> = {
  registerPushToken,
  unregisterPushToken,
};
