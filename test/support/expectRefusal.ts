import type { RefusalCode } from '@daylit/domain/contract/refusalMessages';
import { Refusal } from '@daylit/domain/refusal';
import { expect } from 'vitest';

/** Asserts that `operation` is refused with `expectedCode`, and returns the refusal's data. */
export async function expectRefusal(operation: Promise<unknown>, expectedCode: RefusalCode) {
  const error = await operation.then(
    (result) => new Error(`Expected refusal ${expectedCode}, received ${JSON.stringify(result)}`),
    (reason: unknown) => reason,
  );
  if (!(error instanceof Refusal)) throw error;
  expect(error.data.code, error.message).toBe(expectedCode);
  return error.data;
}
