import type { privacyOperations } from '@daylit/domain/contract/privacy';
import type { HandlerTable } from '../core/handlerTypes';

export const privacyHandlers: HandlerTable<typeof privacyOperations> = {};
