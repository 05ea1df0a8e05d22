import { Refusal } from '@daylit/domain/refusal';
import { mapValues, maxBy } from 'es-toolkit';
import { createSeededRandom, type SeededRandom } from '../../bench/support/seededRandom';
import { accountActions } from './actions/accountActions';
import { billingActions } from './actions/billingActions';
import { chatActions } from './actions/chatActions';
import { matchingActions } from './actions/matchingActions';
import { photoActions } from './actions/photoActions';
import { safetyActions } from './actions/safetyActions';
import type { ActionContext, SimulatedMember, Simulation } from './simulation';

const ACTIONS = {
  ...matchingActions,
  ...chatActions,
  ...photoActions,
  ...billingActions,
  ...safetyActions,
  ...accountActions,
};
/** Until an action first succeeds it has this weight, so that a short run covers the rare ones. */
const UNCOVERED_ACTION_WEIGHT = 40;

type OutcomeCounts = ReturnType<typeof createOutcomeCounts>;

export function createOutcomeCounts() {
  return mapValues(ACTIONS, () => ({ succeeded: 0, refused: 0, skipped: 0 }));
}

/** Concurrent tasks need a generator each, or their timing would reorder the draws. */
export function forkRandom(random: SeededRandom) {
  return createSeededRandom(random.drawInteger(0, 2 ** 31));
}

/** Efraimidis-Spirakis weighted sampling. */
function drawActionName(random: SeededRandom, counts: OutcomeCounts) {
  return maxBy(Object.keys(ACTIONS), (name) => {
    const weight = counts[name].succeeded > 0 ? ACTIONS[name].weight : UNCOVERED_ACTION_WEIGHT;
    return random.drawFraction() ** (1 / weight);
  });
}

async function runAction(name: string, context: ActionContext) {
  try {
    return (await ACTIONS[name].run(context)) === 'skipped' ? 'skipped' : 'succeeded';
  } catch (cause) {
    if (cause instanceof Refusal) return 'refused';
    throw new Error(`Action ${name} failed for userId ${context.member.id}`, { cause });
  }
}

/**
 * Runs `actionCount` actions at once. Each has a member to itself, so the ledger knows the order of
 * that member's grants and spending; any action can still target any member.
 */
export async function runRound(
  simulation: Simulation,
  random: SeededRandom,
  actionCount: number,
  counts: OutcomeCounts,
) {
  const now = simulation.server.clock.getTime();
  const idleMembers = new Set(simulation.members.filter((member) => !member.isDeleted));

  function reserveMember(isEligible: (member: SimulatedMember) => boolean) {
    const eligibleMembers = [...idleMembers].filter(isEligible);
    if (eligibleMembers.length === 0) return undefined;
    const member = random.drawItem(eligibleMembers);
    idleMembers.delete(member);
    return member;
  }

  const runs: Promise<unknown>[] = [];
  function startAction(name: string) {
    const { isEligible, prerequisite } = ACTIONS[name];
    const member = reserveMember((candidate) => isEligible?.(candidate, now) ?? true);
    if (member) {
      const context = { ...simulation, member, now, reserveMember, random: forkRandom(random) };
      runs.push(runAction(name, context).then((outcome) => counts[name][outcome]++));
    } else if (prerequisite) {
      startAction(prerequisite);
    }
  }

  while (runs.length < actionCount) {
    if (idleMembers.size === 0) throw new Error(`Too few members for actionCount ${actionCount}`);
    startAction(drawActionName(random, counts));
  }
  await Promise.all(runs);
}
