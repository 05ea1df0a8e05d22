import { describeRefusal, isRefusalCode } from '@daylit/domain/contract/refusalMessages';
import type { RefusalData } from '@daylit/domain/refusal';
import type { SerializedError } from '@reduxjs/toolkit';

export type RequestError = RefusalData | SerializedError;

export function describeError(error: RequestError): string {
  const { code = '' } = error;
  return describeRefusal({ ...error, code: isRefusalCode(code) ? code : 'serverError' });
}
