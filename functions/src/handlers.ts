import type { OPERATIONS } from '@daylit/domain/contract/operations';
import type { HandlerTable } from './core/handlerTypes';
import { accountHandlers } from './accounts/handlers';
import { earnedBadgeHandlers } from './badges/handlers';
import { billingHandlers } from './billing/handlers';
import { chatHandlers } from './chat/handlers';
import { discoveryHandlers } from './discovery/handlers';
import { moderationHandlers } from './moderation/handlers';
import { notificationHandlers } from './notifications/handlers';
import { photoHandlers } from './photos/handlers';
import { privacyHandlers } from './privacy/handlers';
import { safetyHandlers } from './safety/handlers';
import { signInHandlers } from './signIn/handlers';

export const HANDLERS: HandlerTable<typeof OPERATIONS> = {
  ...accountHandlers,
  ...earnedBadgeHandlers,
  ...billingHandlers,
  ...chatHandlers,
  ...discoveryHandlers,
  ...moderationHandlers,
  ...notificationHandlers,
  ...photoHandlers,
  ...privacyHandlers,
  ...safetyHandlers,
  ...signInHandlers,
};
