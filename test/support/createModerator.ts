import type { ServerContext } from '@daylit/functions/core/context';

interface ModeratorHost extends Pick<ServerContext, 'collections'> {
  createAccount(): Promise<{ id: string; email: string }>;
}

export async function grantModeratorRole({ collections }: ModeratorHost, userId: string) {
  await collections.roles.doc(userId).set({ userId, role: 'moderator', grantedAt: 0 });
}

/** An account that has the moderator role and no profile. */
export async function createModerator(server: ModeratorHost) {
  const account = await server.createAccount();
  await grantModeratorRole(server, account.id);
  return account;
}
