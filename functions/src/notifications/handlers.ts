import type { notificationOperations } from '@daylit/domain/contract/notifications';
import type { HandlerTable } from '../core/handlerTypes';

export const notificationHandlers: HandlerTable<typeof notificationOperations> = {};
