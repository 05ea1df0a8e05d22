import { MINUTE_MS } from '@daylit/domain/time';
import { existsSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { seedSubscription } from '../billing/seedSubscription';
import { createAdminApp } from '../createAdminApp';
import { createDevContext } from '../functions/createDevContext';
import type { DevTools } from '../functions/createDevTools';
import { seedDatabase } from '../seed/seedDatabase';
import { MAYA } from '../seed/testAccountData';
import { createRpcClient } from '../services/rpc';
import { startDevServices } from '../services/startDevServices';
import { getFunctionUrl, getPageUrl } from '../stackPorts';
import { ALL_EMULATORS, startEmulators } from './emulators';
import { watchFunctions } from './functionsBundle';
import { runProgram, waitForSignal } from './lifecycle';
import { assertPortsFree, forwardPort } from './network';
import { assertEmulatorPrerequisites } from './prerequisites';
import { getStack, ROOT_DIRECTORY } from './stack';
import { startSeedReactions } from './startSeedReactions';
import { serveSources } from './webTargets';

const JOB_INTERVAL_MS = 5 * MINUTE_MS;

const stack = getStack('dev');
const { ports } = stack;
const seedMarkerFile = path.join(stack.dataDirectory, 'seeded');

/** The emulator never fires schedules. */
function scheduleJobs() {
  const callDevTools = createRpcClient<DevTools>(getFunctionUrl(ports, 'devTools'));
  setInterval(() => void callDevTools('runAllJobs').catch(console.error), JOB_INTERVAL_MS);
}

/** A preflight request starts a function's process, which spares the first call its cold start. */
async function warmUpFunctions() {
  for (const name of ['devTools', 'signIn', 'api', 'photos']) {
    await fetch(getFunctionUrl(ports, name), {
      method: 'OPTIONS',
      headers: { Origin: getPageUrl(ports.app) },
    });
  }
}

function printAddresses() {
  console.log(`
Daylit is ready. Press Ctrl-C to stop.

  App and dev panel    ${getPageUrl(ports.app)}
  Second phone         ${getPageUrl(ports.secondApp)}
  Moderation console   ${getPageUrl(ports.console)}
  Server log           ${path.relative(ROOT_DIRECTORY, stack.logFile)}
`);
}

runProgram(async (group) => {
  const { values: options } = parseArgs({ options: { reset: { type: 'boolean' } } });
  assertEmulatorPrerequisites();
  await assertPortsFree(Object.values(ports));

  // The marker is missing after an interrupted seed, whose partial data must not be imported.
  const hasSavedData = existsSync(seedMarkerFile) && existsSync(stack.exportDirectory);
  const needsSeed = options.reset === true || !hasSavedData;
  if (needsSeed) await rm(stack.dataDirectory, { recursive: true, force: true });
  await mkdir(stack.dataDirectory, { recursive: true });

  console.log('Starting the emulators…');
  await group.addServices(watchFunctions(stack), startDevServices(stack));
  await group.addServices(
    startEmulators(stack, ALL_EMULATORS),
    serveSources(stack, 'app'),
    serveSources(stack, 'console'),
    // A second origin has its own storage, so it acts as a second phone.
    forwardPort(ports.secondApp, ports.app),
  );

  const context = createDevContext(createAdminApp(ports), stack);
  if (needsSeed) {
    console.log('Seeding the database…');
    await seedDatabase(context);
    await seedSubscription(context, ports, MAYA.id);
    await writeFile(seedMarkerFile, '');
  }
  startSeedReactions(context);
  scheduleJobs();
  printAddresses();
  await warmUpFunctions();
  await waitForSignal();
});
