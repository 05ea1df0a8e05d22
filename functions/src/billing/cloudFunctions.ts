import { BILLING_LIMITS } from '@daylit/domain/limits/billing';
import { Refusal } from '@daylit/domain/refusal';
import { onRequest, type Request } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import type { ContextProvider } from '../core/context';
import { applyStoreEvent } from './applyStoreEvent';

export function createBillingFunctions(getContext: ContextProvider) {
  return {
    storeWebhook: onRequest(async (request, response) => {
      response.sendStatus(await handleStoreRequest(getContext, request));
    }),
  };
}

/** The body is the signed payload. Returns the HTTP status; stores resend after a failure. */
export async function handleStoreRequest(
  getContext: ContextProvider,
  request: Pick<Request, 'method' | 'rawBody'>,
): Promise<number> {
  if (request.method !== 'POST') return 405;
  const signedPayload = String(request.rawBody);
  if (signedPayload.length > BILLING_LIMITS.maxSignedPayloadLength) return 413;
  try {
    await applyStoreEvent(await getContext(), signedPayload, null);
    return 204;
  } catch (error) {
    if (error instanceof Refusal && error.data.code === 'purchaseNotVerified') return 400;
    logger.error('Could not apply a store event', error);
    return 503;
  }
}
