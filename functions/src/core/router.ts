import { requestSchema, type OperationResponse } from '@daylit/domain/contract/common';
import type { OperationDefinition, RouterName } from '@daylit/domain/contract/operation';
import { isOperationName, OPERATIONS } from '@daylit/domain/contract/operations';
import { Refusal } from '@daylit/domain/refusal';
import { cloneDeepWith } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';
import type { z } from 'zod';
import { HANDLERS } from '../handlers';
import { authorizeAccount } from './authorization';
import type { RequestContext, ServerContext } from './context';
import { readDocuments } from './documents';
import { assertBelowRateLimit, countCall, getRateWindow } from './rateLimit';

interface Caller {
  userId: string | null;
  ipAddress: string;
  /** The callable that received the request; absent for an in-process call. */
  router?: RouterName;
}

type UntypedHandler = (context: RequestContext, input: unknown) => Promise<unknown>;

/** Authorizes, rate-limits, validates and runs one request. Throws `Refusal` when it is refused. */
export async function executeOperation(
  server: ServerContext,
  rawRequest: unknown,
  caller: Caller,
): Promise<OperationResponse> {
  const { operation, operationId, input } = parseInput(requestSchema, rawRequest);
  if (!isOperationName(operation)) throw new Refusal('unknownOperation');
  const definition: OperationDefinition = OPERATIONS[operation];
  if (caller.router && caller.router !== definition.router) throw new Refusal('unknownOperation');

  const now = server.ports.clock.getTime();
  const request = { ...server, now, operation, operationId, ipAddress: caller.ipAddress };
  const { context, rateWindow } = await admitRequest(request, definition, caller.userId);

  // Runs beside the handler to save a round trip; its failure must not hide the handler's result.
  const counting = countCall(rateWindow).catch((error: unknown) => {
    logger.warn(`Could not count a call to ${operation}`, error);
  });
  try {
    // HandlerTable ties each handler to its definition; TypeScript cannot follow that for a union.
    const handler = HANDLERS[operation] as UntypedHandler;
    const result = await handler(
      context,
      parseInput(definition.input, removeLoneSurrogates(input)),
    );
    return { result: definition.output.parse(result), serverTime: server.ports.clock.getTime() };
  } finally {
    await counting;
  }
}

async function admitRequest(
  request: RequestContext,
  { access, rateLimit }: OperationDefinition,
  userId: string | null,
) {
  if (access === 'public') {
    const rateWindow = getRateWindow(request, request.ipAddress, rateLimit);
    assertBelowRateLimit(rateWindow, (await rateWindow.counterRef.get()).data(), request.now);
    return { context: request, rateWindow };
  }

  if (userId === null) throw new Refusal('signInRequired');
  const rateWindow = getRateWindow(request, userId, rateLimit);
  const [user, counter] = await readDocuments(request, [
    request.collections.users.doc(userId),
    rateWindow.counterRef,
  ]);
  const context = await authorizeAccount({ ...request, userId }, access, user.data());
  assertBelowRateLimit(rateWindow, counter.data(), request.now);
  return { context, rateWindow };
}

/** A text field's length limit can split an emoji, and Firestore rejects the resulting string. */
function removeLoneSurrogates(input: unknown): unknown {
  return cloneDeepWith(input, (value) =>
    typeof value === 'string' ? value.replace(/\p{Surrogate}/gu, '') : undefined,
  );
}

function parseInput<Schema extends z.ZodType>(schema: Schema, value: unknown): z.output<Schema> {
  const parsed = schema.safeParse(value);
  if (parsed.success) return parsed.data;
  throw new Refusal('invalidInput', { reason: parsed.error.issues[0]?.message });
}
