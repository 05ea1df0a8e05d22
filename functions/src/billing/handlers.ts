import type { billingOperations } from '@daylit/domain/contract/billing';
import type { HandlerTable } from '../core/handlerTypes';

export const billingHandlers: HandlerTable<typeof billingOperations> = {};
