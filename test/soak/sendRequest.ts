import type { OperationRequest } from '@daylit/domain/contract/common';
import type {
  OperationInput,
  OperationName,
  OperationOutput,
} from '@daylit/domain/contract/operations';
import { Refusal } from '@daylit/domain/refusal';
import type { ServerContext } from '@daylit/functions/core/context';
import { executeOperation } from '@daylit/functions/core/router';
import { randomUUID } from 'node:crypto';
import { createIpAddress } from '../support/createIpAddress';
import type { ActionContext } from './simulation';

const DELIVERY_FAULT_RATE = 0.3;
const DELIVERY_FAULTS = ['droppedReply', 'simultaneousDuplicate', 'interruption'] as const;
const MAX_BATCHES_BEFORE_INTERRUPTION = 2;
const INJECTED_FAILURE_PREFIX = 'Injected failure';
/** Operations that spend or create, whose replay must change nothing however late it arrives. */
const REPLAYABLE_OPERATIONS: readonly OperationName[] = [
  'sendSwipe',
  'rewindSwipe',
  'saveFreshPhoto',
  'saveUpload',
  'extendPhoto',
  'recoverPhoto',
  'redeemTransaction',
  'startBoost',
  'startGame',
  'blockMember',
  'unblockMember',
  'reportMember',
];

/** Sends one operation over an unreliable connection, as `context.member` by default. */
export async function sendRequest<Name extends OperationName>(
  context: ActionContext,
  operation: Name,
  input: OperationInput<Name>,
  userId = context.member.id,
) {
  const request = { operation, input, operationId: randomUUID() };
  const result = await deliverWithFaults(context, userId, request);
  if (REPLAYABLE_OPERATIONS.includes(operation)) context.member.replayableRequests.push(request);
  return result as OperationOutput<Name>;
}

async function deliverWithFaults(
  { server, random }: ActionContext,
  userId: string,
  request: OperationRequest,
) {
  const deliverOnce = () => deliverRequest(server.context, userId, request);
  if (random.drawFraction() >= DELIVERY_FAULT_RATE) return deliverOnce();
  switch (random.drawItem(DELIVERY_FAULTS)) {
    case 'droppedReply':
      await deliverOnce();
      return deliverOnce().catch((cause: unknown) => {
        throw new Error(`The retry of a successful ${request.operation} failed`, { cause });
      });
    case 'simultaneousDuplicate':
      return settleRace([deliverOnce(), deliverOnce()]);
    case 'interruption': {
      const batchIndex = random.drawInteger(0, MAX_BATCHES_BEFORE_INTERRUPTION);
      return deliverRequest(injectBatchFailure(server.context, batchIndex), userId, request);
    }
  }
}

/** Retries after an injected failure, as the app's outbox does. Each injection fails only once. */
export async function deliverRequest(
  server: ServerContext,
  userId: string,
  request: OperationRequest,
): Promise<unknown> {
  try {
    return (await executeOperation(server, request, { userId, ipAddress: createIpAddress() }))
      .result;
  } catch (error) {
    const isInjected = error instanceof Error && error.message.startsWith(INJECTED_FAILURE_PREFIX);
    if (!isInjected) throw error;
    return deliverRequest(server, userId, request);
  }
}

/** Stops a handler before its batch number `batchIndex`, with the earlier batches committed. */
function injectBatchFailure(server: ServerContext, batchIndex: number): ServerContext {
  let batchCount = 0;
  const firestore = Object.create(server.firestore) as ServerContext['firestore'];
  firestore.batch = () => {
    if (batchCount++ === batchIndex) throw new Error(`${INJECTED_FAILURE_PREFIX} in batch`);
    return server.firestore.batch();
  };
  return { ...server, firestore };
}

/** Waits for every call. Rejects if one failed with a fault, or if all were refused. */
export async function settleRace<Result>(calls: Promise<Result>[]): Promise<Result> {
  const outcomes = await Promise.allSettled(calls);
  const errors = outcomes.flatMap((outcome) =>
    outcome.status === 'rejected' ? [outcome.reason] : [],
  );
  const fault = errors.find((error) => !(error instanceof Refusal));
  const success = outcomes.find((outcome) => outcome.status === 'fulfilled');
  if (fault || !success) throw fault ?? errors[0];
  return success.value;
}
