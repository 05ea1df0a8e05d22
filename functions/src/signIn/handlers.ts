import type { signInOperations } from '@daylit/domain/contract/signIn';
import type { HandlerTable } from '../core/handlerTypes';

export const signInHandlers: HandlerTable<typeof signInOperations> = {};
