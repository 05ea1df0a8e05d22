import type { chatOperations } from '@daylit/domain/contract/chat';
import type { HandlerTable } from '../core/handlerTypes';

export const chatHandlers: HandlerTable<typeof chatOperations> = {};
