import type {
  OperationInput,
  OperationName,
  OperationOutput,
} from '@daylit/domain/contract/operations';
import type { Entitlement } from '@daylit/domain/model/billing';
import { DAY_MS } from '@daylit/domain/time';
import type { ServerContext } from '@daylit/functions/core/context';
import { executeOperation } from '@daylit/functions/core/router';
import { syncMemberIndex } from '@daylit/functions/discovery/syncMemberIndex';
import { runJob, type JobName } from '@daylit/functions/jobs';
import { randomUUID } from 'node:crypto';
import { grantCredits, type Credits } from '../../dev/functions/grantCredits';
import { createMember, type MemberOptions } from '../../dev/seed/createMember';
import { createIpAddress } from './createIpAddress';

type MemberReference = string | { id: string };

const getUserId = (member: MemberReference) => (typeof member === 'string' ? member : member.id);

/** Set-up and calls that run the server's code in the test's own process. */
export function createServerHelpers(
  context: ServerContext,
  position: { lat: number; lng: number },
) {
  const { firestore, auth, collections } = context;

  /** Runs the whole router path. A null `member` is a signed-out caller. */
  async function call<Name extends OperationName>(
    member: MemberReference | null,
    operation: Name,
    input: OperationInput<Name> | object = {},
    options: { operationId?: string; ipAddress?: string } = {},
  ) {
    const { operationId = randomUUID(), ipAddress = createIpAddress() } = options;
    const caller = { userId: member === null ? null : getUserId(member), ipAddress };
    const { result } = await executeOperation(context, { operation, input, operationId }, caller);
    return result as OperationOutput<Name>;
  }

  /** Spends one like of each member and returns the match id. */
  async function createMatch(
    first: MemberReference,
    second: MemberReference,
    { isAcknowledged = true } = {},
  ) {
    await call(first, 'sendSwipe', { toId: getUserId(second), kind: 'like' });
    const { matchId } = await call(second, 'sendSwipe', { toId: getUserId(first), kind: 'like' });
    if (matchId === null) throw new Error('Mutual likes did not create a match');
    if (isAcknowledged) await collections.matches.doc(matchId).update({ unseenBy: [] });
    return matchId;
  }

  /** Writes a 30-day entitlement without a store event. */
  async function grantPlus(member: MemberReference, overrides: Partial<Entitlement> = {}) {
    const userId = getUserId(member);
    const now = context.ports.clock.getTime();
    await collections.entitlements.doc(userId).set({
      userId,
      subscribed: true,
      productId: 'daylit.plus.monthly',
      startedAt: now,
      expiresAt: now + 30 * DAY_MS,
      willRenew: true,
      lastWeeklyBoostAt: null,
      ...overrides,
    });
    await syncMemberIndex(context, userId);
  }

  /** A sign-in that has no profile yet. */
  async function createAccount() {
    const id = randomUUID();
    const email = `${id}@example.test`;
    await auth.createUser({ uid: id, email, emailVerified: true });
    return { id, email };
  }

  return {
    context,
    firestore,
    auth,
    collections,
    position,
    call,
    createAccount,
    createMember: (overrides: MemberOptions = {}) =>
      createMember(context, { position, ...overrides }),
    createMatch,
    grantPlus,
    grantCredits: (member: MemberReference, credits: Credits) =>
      grantCredits(context, getUserId(member), credits),
    readDocument: async (path: string) => (await firestore.doc(path).get()).data(),
    runJob: (name: JobName) => runJob(context, name),
  };
}
