import type { billingOperations } from '@daylit/domain/contract/billing';
import type { HandlerTable } from '../core/handlerTypes';
import { applyStoreEvent } from './applyStoreEvent';
import { countBoostLikes, startBoost } from './boosts';
import { endTravel, setHardFilters, setIncognito, startTravel } from './perkSwitches';

export const billingHandlers: HandlerTable<typeof billingOperations> = {
  async redeemTransaction(context, { signedPayload }) {
    await applyStoreEvent(context, signedPayload, context.userId);
    return {};
  },
  startBoost,
  countBoostLikes,
  setHardFilters,
  setIncognito,
  startTravel,
  endTravel,
};
