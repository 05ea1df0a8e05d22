import type {
  OperationInput,
  OperationName,
  OperationOutput,
} from '@daylit/domain/contract/operations';
import { Refusal } from '@daylit/domain/refusal';
import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import { sendRequest } from '../services/apiClient';
import { createId } from '../utils/createId';
import { serverTimeSampled } from './slices/clockSlice';
import type { StoreServices } from './storeTypes';

/** Waits for the stored session, and stops one account's request from using another's token. */
export async function requireSignedInUserId({ ports, userId }: StoreServices): Promise<string> {
  const { auth } = ports.firebase;
  await auth.authStateReady();
  if (userId === null || auth.currentUser?.uid !== userId) throw new Refusal('signInRequired');
  return userId;
}

/** Calls the API. Rejects only with `Refusal`. Pass the same `operationId` when retrying. */
export function callOperation<Name extends OperationName>(
  operation: Name,
  input: OperationInput<Name>,
  operationId = createId(),
): ThunkAction<Promise<OperationOutput<Name>>, unknown, StoreServices, UnknownAction> {
  return async (dispatch, _getState, services) => {
    if (services.userId !== null) await requireSignedInUserId(services);
    const sentAt = Date.now();
    const { result, serverTime } = await sendRequest(services.ports.firebase.functions, {
      operation,
      operationId,
      input,
    });
    dispatch(serverTimeSampled({ serverTime, sentAt, receivedAt: Date.now() }));
    return result;
  };
}
