import { isTransientRefusal, toRefusalData } from '@daylit/domain/contract/callableErrors';
import type { RefusalData } from '@daylit/domain/refusal';
import { createAction } from '@reduxjs/toolkit';
import type { Billing, StoreTransaction } from '../services/billingPort';
import { callOperation } from './callOperation';
import type { AppThunk } from './storeTypes';

export const transactionDelivered = createAction<{ productId: string }>('purchases/delivered');
/** The server has not answered; the store keeps the transaction until it is finished. */
export const transactionDelayed = createAction<{ productId: string }>('purchases/delayed');

export type DeliveryResult =
  { status: 'delivered' | 'delayed' | 'expired' } | { status: 'refused'; refusal: RefusalData };

/** Finishes a transaction only after the server has granted it, so a payment is never lost. */
export function deliverTransaction(
  billing: Billing,
  { transactionId, productId, signedPayload }: StoreTransaction,
): AppThunk<Promise<DeliveryResult>> {
  return async (dispatch, _getState, { ports }) => {
    let isGranted: boolean;
    try {
      ({ isGranted } = await dispatch(callOperation('redeemTransaction', { signedPayload })));
    } catch (error) {
      const refusal = toRefusalData(error);
      if (!isTransientRefusal(refusal) && refusal.code !== 'unavailable') {
        return { status: 'refused', refusal };
      }
      dispatch(transactionDelayed({ productId }));
      return { status: 'delayed' };
    }
    if (isGranted) dispatch(transactionDelivered({ productId }));
    await billing
      .finishTransaction(transactionId)
      .catch((error: unknown) => ports.crashReporter.reportError(error));
    return { status: isGranted ? 'delivered' : 'expired' };
  };
}
