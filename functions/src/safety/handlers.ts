import type { safetyOperations } from '@daylit/domain/contract/safety';
import type { HandlerTable } from '../core/handlerTypes';
import { blockMember, listBlockedMembers, unblockMember } from './blocks';
import { acknowledgeNotice } from './notices';
import { reportMember } from './reportMember';

export const safetyHandlers: HandlerTable<typeof safetyOperations> = {
  blockMember,
  unblockMember,
  listBlockedMembers,
  reportMember,
  acknowledgeNotice,
};
