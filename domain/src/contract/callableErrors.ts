import { z } from 'zod';
import { Refusal, type RefusalData } from '../refusal';
import { refusalDetailsSchema } from './operation';
import { isRefusalCode, type RefusalCode } from './refusalMessages';

const callableErrorSchema = z.object({
  details: refusalDetailsSchema.extend({ code: z.string() }),
});

const TRANSIENT_CODES: readonly RefusalCode[] = [
  'unreachable',
  'serverError',
  'rateLimited',
  // The Functions SDK sends the request without a token when it cannot refresh the token.
  'signInRequired',
];

/** The router attaches `details` to every error, so an error without them got no reply from it. */
export function toRefusalData(error: unknown): RefusalData {
  if (error instanceof Refusal) return error.data;
  const details = callableErrorSchema.safeParse(error).data?.details;
  if (!details) return { code: 'unreachable' };
  // A code that this client does not know comes from a newer server.
  return { ...details, code: isRefusalCode(details.code) ? details.code : 'unknownOperation' };
}

/** True when repeating the request with the same operation id can succeed. */
export function isTransientRefusal(refusal: RefusalData): boolean {
  return TRANSIENT_CODES.includes(refusal.code);
}
