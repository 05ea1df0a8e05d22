import type { safetyOperations } from '@daylit/domain/contract/safety';
import type { HandlerTable } from '../core/handlerTypes';
import { blockMember, readBlockedMembers, unblockMember } from './blocks';
import { acknowledgeNotice } from './notices';
import { reportMember } from './reportMember';

export const safetyHandlers: HandlerTable<typeof safetyOperations> = {
  blockMember,
  unblockMember,
  listBlockedMembers: async (context) => ({
    members: await readBlockedMembers(context, context.userId),
  }),
  reportMember,
  acknowledgeNotice,
};
