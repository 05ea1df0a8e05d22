import type { accountOperations } from '@daylit/domain/contract/accounts';
import type { HandlerTable } from '../core/handlerTypes';
import { createProfile } from './createProfile';

export const accountHandlers: HandlerTable<typeof accountOperations> = { createProfile };
