import { parseArgs } from 'node:util';
import { formatTable } from '../../bench/support/formatTable';
import { runProgram } from '../../dev/launcher/lifecycle';
import { SetupError } from '../../dev/launcher/prerequisites';
import { ensureDataEmulators } from '../../dev/launcher/testEmulators';
import { closeTestServers } from '../support/createTestServer';
import { testStack } from '../support/testStack';
import { simulateMembers } from './simulateMembers';

const MEMBER_COUNT = 200;
const ACTION_COUNT = 10_000;
const DAY_COUNT = 200;
const PROGRESS_INTERVAL = 1000;

function printProgress(completedActionCount: number) {
  if (completedActionCount % PROGRESS_INTERVAL === 0)
    console.log(`${completedActionCount} of ${ACTION_COUNT} actions`);
}

runProgram(async (group) => {
  const { values } = parseArgs({ options: { seed: { type: 'string', default: '1' } } });
  const seed = Number(values.seed);
  if (!Number.isInteger(seed)) throw new SetupError(`--seed must be an integer: ${values.seed}`);

  await group.addServices(ensureDataEmulators(testStack));
  console.log(`Soak with seed ${seed}. The server logs injected failures to standard error.`);
  const { outcomeCounts, violations } = await simulateMembers({
    seed,
    memberCount: MEMBER_COUNT,
    actionCount: ACTION_COUNT,
    dayCount: DAY_COUNT,
    onProgress: printProgress,
  });
  await closeTestServers();

  const outcomeRows = Object.entries(outcomeCounts).map(([action, counts]) => ({
    action,
    ...counts,
  }));
  console.log(`\n${formatTable(outcomeRows)}\n`);
  for (const [invariant, lines] of Object.entries(violations)) {
    console.log([`${invariant}: ${lines.length} violations`, ...lines].join('\n'));
    if (lines.length > 0) process.exitCode = 1;
  }
});
