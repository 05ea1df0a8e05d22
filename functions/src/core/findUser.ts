import type { ServerContext } from './context';

/** Undefined for an unknown `userId`, and from the moment that its deletion is accepted. */
export async function findUser(context: ServerContext, userId: string | null) {
  if (userId === null) return undefined;
  const snapshot = await context.collections.users.doc(userId).get();
  return snapshot.exists && snapshot.data()?.status !== 'deleted' ? snapshot : undefined;
}
