import type { RouterName } from '@daylit/domain/contract/operation';
import { MAX_REQUEST_BYTES } from '@daylit/domain/limits/requests';
import { Refusal } from '@daylit/domain/refusal';
import { HttpsError, onCall, type CallableOptions } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { getClientAddress } from './clientAddress';
import type { ContextProvider } from './context';
import { executeOperation } from './router';

export function createRouterCallable(
  router: RouterName,
  options: CallableOptions,
  getContext: ContextProvider,
) {
  return onCall<unknown>(options, async ({ data, auth, rawRequest }) => {
    try {
      if (rawRequest.rawBody.length > MAX_REQUEST_BYTES[router]) {
        throw new Refusal('requestTooLarge');
      }
      const ipAddress = getClientAddress(rawRequest.get('x-forwarded-for'));
      const caller = { userId: auth?.uid ?? null, ipAddress, router };
      return await executeOperation(await getContext(), data, caller);
    } catch (error) {
      throw toHttpsError(error);
    }
  });
}

/** The refusal travels in `details`, because hosted Firebase rewrites the message. */
function toHttpsError(error: unknown): HttpsError {
  if (error instanceof Refusal) {
    return new HttpsError('failed-precondition', error.data.code, error.data);
  }
  logger.error('Unhandled error in an operation handler', error);
  return new HttpsError('internal', 'serverError', new Refusal('serverError').data);
}
