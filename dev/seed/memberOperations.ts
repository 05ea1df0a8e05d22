import type {
  OperationInput,
  OperationName,
  OperationOutput,
} from '@daylit/domain/contract/operations';
import type { ServerContext } from '@daylit/functions/core/context';
import { executeOperation } from '@daylit/functions/core/router';
import { randomUUID } from 'node:crypto';

/** Returns a context whose clock runs `offsetMs` behind that of `context`. */
export function backdateContext(context: ServerContext, offsetMs: number): ServerContext {
  const clock = { getTime: () => context.ports.clock.getTime() - Math.round(offsetMs) };
  return { ...context, ports: { ...context.ports, clock } };
}

/** Runs an operation in process, with the router's authorization and validation. */
export async function callAsMember<Name extends OperationName>(
  context: ServerContext,
  userId: string,
  operation: Name,
  input: OperationInput<Name>,
): Promise<OperationOutput<Name>> {
  const request = { operation, operationId: randomUUID(), input };
  const { result } = await executeOperation(context, request, { userId, ipAddress: '127.0.0.1' });
  return result as OperationOutput<Name>;
}

/** Returns the new photo's id. */
export async function captureFreshPhoto(
  context: ServerContext,
  userId: string,
  image: Buffer,
): Promise<string> {
  const { ticketId } = await callAsMember(context, userId, 'issueCaptureTicket', {});
  const input = { ticketId, imageBase64: image.toString('base64') };
  const { photoId } = await callAsMember(context, userId, 'saveFreshPhoto', input);
  return photoId;
}

/** Returns the new upload's id. */
export async function saveUpload(
  context: ServerContext,
  userId: string,
  image: Buffer,
): Promise<string> {
  const input = { imageBase64: image.toString('base64') };
  const { uploadId } = await callAsMember(context, userId, 'saveUpload', input);
  return uploadId;
}
