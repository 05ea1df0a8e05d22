import type { earnedBadgeOperations } from '@daylit/domain/contract/earnedBadges';
import type { HandlerTable } from '../core/handlerTypes';

export const earnedBadgeHandlers: HandlerTable<typeof earnedBadgeOperations> = {};
