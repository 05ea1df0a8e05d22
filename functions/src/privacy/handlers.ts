import type { privacyOperations } from '@daylit/domain/contract/privacy';
import type { HandlerTable } from '../core/handlerTypes';
import { deleteAccount } from './deleteAccount';
import { exportAccount } from './exportAccount';
import { exportHistory } from './exportHistory';

export const privacyHandlers: HandlerTable<typeof privacyOperations> = {
  exportAccount,
  exportHistory,
  deleteAccount,
};
