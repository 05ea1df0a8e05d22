import { HOUR_MS } from '@daylit/domain/time';
import type { ServerContext } from '@daylit/functions/core/context';
import { CASE_MEMBERS, SEED_CASES, type CaseMember, type SeedCase } from './caseData';
import { createIllustratedMember } from './createIllustratedMember';
import { backdateContext, callAsMember } from './memberOperations';
import { seedMatch } from './seedRelationships';

/** Out of range of every seed city, so that a decision changes no test account's deck. */
const DUBLIN = { position: { lat: 53.3498, lng: -6.2603 }, timeZone: 'Europe/Dublin' };

function getCaseMemberId(name: string): string {
  return `case-${name.toLowerCase()}`;
}

function createCaseMember(context: ServerContext, member: CaseMember): Promise<void> {
  return createIllustratedMember(context, {
    ...member,
    ...DUBLIN,
    id: getCaseMemberId(member.name),
    email: `${member.name.toLowerCase()}@example.test`,
    appearance: {},
    photoAgesInDays: [8, 30],
    history: { idleDays: 0, earnedLevels: { active: 1, respectful: 1, engaged: 0 } },
  });
}

async function seedCase(context: ServerContext, moderatorId: string, seed: SeedCase) {
  const { reportedName: name, reason, text, ageInHours, messages, decision } = seed;
  const reporterId = getCaseMemberId(seed.reporterName);
  const userId = getCaseMemberId(name);
  if (messages.length > 0) {
    await seedMatch(context, {
      userIds: [userId, reporterId],
      ageInHours: ageInHours + 1,
      messages,
    });
  }
  const reportContext = backdateContext(context, ageInHours * HOUR_MS);
  await callAsMember(reportContext, reporterId, 'reportMember', { userId, name, reason, text });
  if (!decision) return;

  const decisionContext = backdateContext(context, (ageInHours - 1) * HOUR_MS);
  const filter = { state: 'open', reason, cursor: null } as const;
  const { items } = await callAsMember(context, moderatorId, 'listCases', filter);
  for (const { id: reportId } of items.filter((item) => item.reportedName === name)) {
    await callAsMember(decisionContext, moderatorId, 'decideCase', { reportId, ...decision });
  }
}

export async function seedCases(context: ServerContext, moderatorId: string): Promise<void> {
  // Backdated, because evidence leaves out uploads that are newer than the report.
  const oldestAgeInHours = Math.max(...SEED_CASES.map((seed) => seed.ageInHours));
  const memberContext = backdateContext(context, (oldestAgeInHours + 1) * HOUR_MS);
  await Promise.all(CASE_MEMBERS.map((member) => createCaseMember(memberContext, member)));
  for (const seed of SEED_CASES) await seedCase(context, moderatorId, seed);
}
