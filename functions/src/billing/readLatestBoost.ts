import type { ServerContext } from '../core/context';
import { readQuery } from '../core/documents';

export async function readLatestBoost({ collections }: ServerContext, userId: string) {
  const [boost] = await readQuery(
    collections.boosts.where('userId', '==', userId).orderBy('endsAt', 'desc').limit(1),
  );
  return boost;
}
