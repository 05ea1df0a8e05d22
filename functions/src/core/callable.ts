import type { RouterName } from '@daylit/domain/contract/operation';
import { MAX_REQUEST_BYTES } from '@daylit/domain/limits/requests';
import { Refusal } from '@daylit/domain/refusal';
import { HttpsError, onCall, type CallableOptions, type Request } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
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
      const caller = { userId: auth?.uid ?? null, ipAddress: getIpAddress(rawRequest), router };
      return await executeOperation(await getContext(), data, caller);
    } catch (error) {
      throw toHttpsError(error);
    }
  });
}

/** Google's front end appends the peer address; earlier entries are whatever the client sent. */
function getIpAddress(request: Request): string {
  const forwardedAddress = request.get('x-forwarded-for')?.split(',').at(-1)?.trim();
  return forwardedAddress ?? request.socket.remoteAddress ?? 'unknown';
}

/** The refusal travels in `details`, because hosted Firebase rewrites the message. */
function toHttpsError(error: unknown): HttpsError {
  if (error instanceof Refusal) {
    return new HttpsError('failed-precondition', error.data.code, error.data);
  }
  logger.error('Unhandled error in an operation handler', error);
  return new HttpsError('internal', 'serverError', new Refusal('serverError').data);
}
