import { CHAT_LIMITS } from '@daylit/domain/limits/chat';
import { DAY_MS, HOUR_MS } from '@daylit/domain/time';
import { JOB_NAMES } from '@daylit/functions/jobs';
import { chunk, forEachAsync, range, without } from 'es-toolkit';
import { createSeededRandom, type SeededRandom } from '../../bench/support/seededRandom';
import { createBillingServer } from '../server/billing/billingFixtures';
import { createModerator } from '../support/createModerator';
import { addMember } from './addMember';
import {
  findBalanceViolations,
  findDeckViolations,
  findFileViolations,
  findIndexViolations,
  findMatchViolations,
} from './findViolations';
import { createOutcomeCounts, forkRandom, runRound } from './runRound';
import type { Simulation } from './simulation';

const START_TIME = Date.UTC(2027, 0, 1);
const ACTIONS_PER_ROUND = 8;
const ROUNDS_PER_JOB_RUN = 10;
/** A short run can miss a rare action by chance, and then continues until that one succeeds. */
const MAX_EXTRA_ROUNDS = 40;

interface SoakOptions {
  seed: number;
  memberCount: number;
  actionCount: number;
  /** Simulated time. Ended matches and closed cases are purged after 90 days. */
  dayCount: number;
  onProgress?(completedActionCount: number): void;
}

/** Needs the Auth and Firestore emulators. A seed fixes the draws, but not who wins a race. */
export async function simulateMembers({
  seed,
  memberCount,
  actionCount,
  dayCount,
  onProgress,
}: SoakOptions) {
  const random = createSeededRandom(seed);
  const simulation = await createSimulation(random, memberCount);
  const outcomeCounts = createOutcomeCounts();
  const rounds = chunk(range(actionCount), ACTIONS_PER_ROUND);
  const meanRoundMs = (dayCount * DAY_MS) / rounds.length;

  for (const [roundIndex, round] of rounds.entries()) {
    simulation.server.clock.advanceTime(random.drawInteger(1, 2 * meanRoundMs));
    random.drawItem(listFailureInjectors(simulation))({ afterCalls: random.drawInteger(0, 3) });
    const runActions = () => runRound(simulation, random, round.length, outcomeCounts);
    await (roundIndex % ROUNDS_PER_JOB_RUN === 0
      ? runWithJobs(simulation, runActions)
      : runActions());
    onProgress?.(round.at(-1) + 1);
  }

  const listUncoveredActions = () =>
    Object.keys(outcomeCounts).filter((name) => outcomeCounts[name].succeeded === 0);
  for (let count = 0; count < MAX_EXTRA_ROUNDS && listUncoveredActions().length > 0; count++) {
    simulation.server.clock.advanceTime(DAY_MS);
    await runRound(simulation, random, ACTIONS_PER_ROUND, outcomeCounts);
  }

  const coverage = listUncoveredActions().map((name) => `The action ${name} never succeeded`);
  return { outcomeCounts, violations: { coverage, ...(await findFinalViolations(simulation)) } };
}

async function createSimulation(random: SeededRandom, memberCount: number) {
  const server = createBillingServer();
  server.clock.setTime(START_TIME);
  const moderatorId = (await createModerator(server)).id;
  const simulation: Simulation = {
    server,
    moderatorId,
    members: [],
    matchVetoes: [],
    purgeableMatchIds: new Set(),
  };
  await forEachAsync(
    range(memberCount).map(() => forkRandom(random)),
    (memberRandom) => addMember(simulation, memberRandom),
    { concurrency: ACTIONS_PER_ROUND },
  );
  return simulation;
}

function listFailureInjectors({ server: { mediaStore, mail, pushSender } }: Simulation) {
  return [
    (options) => mediaStore.failNext('put', options),
    (options) => mediaStore.failNext('getUrl', options),
    (options) => mediaStore.failNext('remove', options),
    (options) => mail.failNext('send', options),
    (options) => pushSender.failNext('send', options),
  ];
}

/** Jobs race the actions, except the badge job: it changes the allowances that the ledger applies. */
async function runWithJobs(simulation: Simulation, runActions: () => Promise<void>) {
  const { runJob } = simulation.server;
  await recordPurgeableMatches(simulation);
  await runJob('recomputeEarnedBadges');
  await Promise.all([runActions(), ...without(JOB_NAMES, 'recomputeEarnedBadges').map(runJob)]);
}

async function recordPurgeableMatches({ server, purgeableMatchIds }: Simulation) {
  const latestEndTime = server.clock.getTime() - CHAT_LIMITS.endedMatchRetentionMs;
  const { docs } = await server.collections.matches.where('endedAt', '<=', latestEndTime).get();
  for (const { id } of docs) purgeableMatchIds.add(id);
}

/** First lets the recovery jobs complete the work that injected failures interrupted. */
async function findFinalViolations(simulation: Simulation) {
  const { clock, runJob } = simulation.server;
  for (const injectFailure of listFailureInjectors(simulation))
    injectFailure({ afterCalls: Infinity });
  await runJob('resumeDeletions');
  // Before the decks, because a deck repairs the stale entries that it reads.
  const index = await findIndexViolations(simulation);
  const decks = await findDeckViolations(simulation);
  // Staged files are kept for an hour.
  clock.advanceTime(HOUR_MS);
  await runJob('purgeOrphanedFiles');
  return {
    index,
    decks,
    balances: await findBalanceViolations(simulation),
    matches: await findMatchViolations(simulation),
    files: await findFileViolations(simulation),
  };
}
