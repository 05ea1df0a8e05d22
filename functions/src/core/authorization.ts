import type { AccessLevel } from '@daylit/domain/contract/operation';
import type { User } from '@daylit/domain/model/user';
import { Refusal } from '@daylit/domain/refusal';
import type { AccountContext, MemberContext } from './context';

/** Status and role come from the database, because an ID token outlives a ban by up to an hour. */
export async function authorizeAccount(
  context: AccountContext,
  access: Exclude<AccessLevel, 'public'>,
  user: User | undefined,
): Promise<AccountContext | MemberContext> {
  if (access === 'account') return context;

  if (access === 'moderator') {
    const role = await context.collections.roles.doc(context.userId).get();
    if (role.data()?.role !== 'moderator') throw new Refusal('moderatorRequired');
    if (user) assertActive(user);
    return context;
  }

  if (!user) throw new Refusal('profileRequired');
  if (access === 'active' || user.status === 'deleted') assertActive(user);
  return { ...context, user };
}

export function assertActive({ status }: Pick<User, 'status'>): void {
  if (status === 'suspended') throw new Refusal('accountSuspended');
  if (status === 'banned') throw new Refusal('accountBanned');
  if (status === 'deleted') throw new Refusal('profileRequired');
}
