import type { moderationOperations } from '@daylit/domain/contract/moderation';
import type { HandlerTable } from '../core/handlerTypes';

export const moderationHandlers: HandlerTable<typeof moderationOperations> = {};
