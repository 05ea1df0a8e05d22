import type { safetyOperations } from '@daylit/domain/contract/safety';
import type { HandlerTable } from '../core/handlerTypes';

export const safetyHandlers: HandlerTable<typeof safetyOperations> = {};
