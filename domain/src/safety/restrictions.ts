import { maxBy } from 'es-toolkit';
import type { Decision, Notice, Restriction } from '../model/safety';
import type { MemberStatus } from '../model/user';

/** The restriction in force at `now`: a ban, or else the suspension that ends last. */
export function findRestriction(decisions: readonly Decision[], now: number): Restriction | null {
  const standingDecisions = decisions.filter((decision) => !decision.isReversed);
  const ban = standingDecisions.find((decision) => decision.action === 'ban');
  if (ban) return { kind: 'ban', reason: ban.reason };

  const suspensions = standingDecisions.flatMap(({ reason, suspensionEndsAt: endsAt }) =>
    endsAt !== null && endsAt > now ? [{ kind: 'suspension' as const, reason, endsAt }] : [],
  );
  return maxBy(suspensions, (suspension) => suspension.endsAt) ?? null;
}

export function getMemberStatus(restriction: Restriction | null): MemberStatus {
  if (restriction === null) return 'active';
  return restriction.kind === 'ban' ? 'banned' : 'suspended';
}

export function isRestrictionNotice(notice: Notice): notice is Notice<Restriction> {
  return notice.kind === 'suspension' || notice.kind === 'ban';
}
