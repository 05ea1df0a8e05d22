import type { moderationOperations } from '@daylit/domain/contract/moderation';
import type { HandlerTable } from '../core/handlerTypes';
import { listAuditLog } from './auditLog';
import { decideCase, reverseDecision } from './decisions';
import { countOpenCases, getCase, listCases } from './readCases';
import { removeCasePhoto } from './removeCasePhoto';

export const moderationHandlers: HandlerTable<typeof moderationOperations> = {
  countOpenCases,
  listCases,
  getCase,
  listAuditLog,
  decideCase,
  reverseDecision,
  removeCasePhoto,
};
