import type { billingOperations } from '@daylit/domain/contract/billing';
import type { HandlerTable } from '../core/handlerTypes';
import { countBoostLikes, startBoost } from './boosts';
import { endTravel, setHardFilters, setIncognito, startTravel } from './perkSwitches';
import { redeemTransaction } from './redeemTransaction';

export const billingHandlers: HandlerTable<typeof billingOperations> = {
  redeemTransaction,
  startBoost,
  countBoostLikes,
  setHardFilters,
  setIncognito,
  startTravel,
  endTravel,
};
