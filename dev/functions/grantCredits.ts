import type { PowerUp } from '@daylit/domain/model/billing';
import type { ServerContext } from '@daylit/functions/core/context';
import { mapValues } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';

export type Credits = Partial<Record<PowerUp, number>>;

export async function grantCredits(context: ServerContext, userId: string, credits: Credits) {
  const increments = mapValues(credits, (count = 0) => FieldValue.increment(count));
  await context.collections.balances.doc(userId).update(increments);
}
