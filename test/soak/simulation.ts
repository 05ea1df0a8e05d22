import type { OperationRequest } from '@daylit/domain/contract/common';
import { getEarnedLevels } from '@daylit/domain/earnedBadges/levels';
import type { GameType } from '@daylit/domain/model/messages';
import { readEarnedBadges } from '@daylit/functions/badges/readEarnedBadges';
import type { SeededRandom } from '../../bench/support/seededRandom';
import type { BillingServer } from '../server/billing/billingFixtures';
import type { createCreditLedger } from './creditLedger';

/** What a member's app knows. Other members' actions make it stale, which causes refusals. */
export interface SimulatedMember {
  id: string;
  timeZone: string;
  isDeleted: boolean;
  ledger: ReturnType<typeof createCreditLedger>;
  photoExpiryById: Map<string, number>;
  uploadIds: Set<string>;
  /** Swipes that were not rewound, by target id. `chargedAt` is null when no like was spent. */
  swipes: Map<string, { isLike: boolean; chargedAt: number | null }>;
  /** The games that the member has started in each match. */
  gamesByPeerId: Map<string, Set<GameType>>;
  unansweredGames: { messageId: string; choices: number[] }[];
  blockedIds: Set<string>;
  hasOpenCase: boolean;
  upheldReportIds: string[];
  replayableRequests: OperationRequest[];
}

export interface Simulation {
  server: BillingServer;
  moderatorId: string;
  members: SimulatedMember[];
  /** A block (`subjectId` is the match id) or a sanction (the user id) stops a simultaneous match. */
  matchVetoes: { subjectId: string; time: number }[];
  /** Ended matches that were seen to outlive their retention period. */
  purgeableMatchIds: Set<string>;
}

export interface ActionContext extends Simulation {
  member: SimulatedMember;
  random: SeededRandom;
  /** The clock stands still during a round. */
  now: number;
  /** Reserves a second member for this round. Call it before the first `await`. */
  reserveMember(isEligible: (member: SimulatedMember) => boolean): SimulatedMember | undefined;
}

export interface Action {
  /** Relative frequency. */
  weight: number;
  isEligible?(member: SimulatedMember, now: number): boolean;
  /** The action to run instead while no member is eligible. */
  prerequisite?: string;
  /** Resolves to `skipped` when it finds no target. */
  run(context: ActionContext): Promise<'skipped' | void>;
}

export type ActionTable = Record<string, Action>;

/** Includes deleted members, whose cards an app can still hold. */
export function listOtherMembers({ members, member }: ActionContext) {
  return members.filter((other) => other !== member);
}

export async function readEarnedLevels({ server, member }: ActionContext) {
  return Object.values(getEarnedLevels(await readEarnedBadges(server.context, member.id)));
}
