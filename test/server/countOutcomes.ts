import { Refusal } from '@daylit/domain/refusal';
import { countBy } from 'es-toolkit';

/** Counts `calls` by refusal code, or as `accepted`. Any other failure is rethrown. */
export async function countOutcomes(calls: Promise<unknown>[]) {
  return countBy(await Promise.allSettled(calls), (outcome) => {
    if (outcome.status === 'fulfilled') return 'accepted';
    if (outcome.reason instanceof Refusal) return outcome.reason.data.code;
    throw outcome.reason;
  });
}
