import { toRefusalData } from '@daylit/domain/contract/callableErrors';
import type { OperationRequest, OperationResponse } from '@daylit/domain/contract/common';
import {
  OPERATIONS,
  type OperationInput,
  type OperationName,
  type OperationOutput,
} from '@daylit/domain/contract/operations';
import { Refusal } from '@daylit/domain/refusal';
import { httpsCallable, type Functions } from 'firebase/functions';

const TIMEOUT_MS = 30_000;
const PHOTO_TIMEOUT_MS = 70_000;

/** Rejects only with `Refusal`. */
export async function sendRequest<Name extends OperationName>(
  functions: Functions,
  request: { operation: Name; operationId: string; input: OperationInput<Name> },
): Promise<OperationResponse<OperationOutput<Name>>> {
  const router: string = OPERATIONS[request.operation].router;
  const callable = httpsCallable<OperationRequest, OperationResponse<OperationOutput<Name>>>(
    functions,
    router,
    { timeout: router === 'photos' ? PHOTO_TIMEOUT_MS : TIMEOUT_MS },
  );
  try {
    return (await callable(request)).data;
  } catch (error) {
    const { code, ...details } = toRefusalData(error);
    throw new Refusal(code, details);
  }
}
