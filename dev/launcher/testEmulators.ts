import { rm } from 'node:fs/promises';
import { PROJECT_ID } from '../stackPorts';
import { clearProject, listRunningEmulators, runWithoutTriggers } from './emulatorControl';
import { ALL_EMULATORS, assertFunctionsLoaded, startEmulators } from './emulators';
import { buildFunctions } from './functionsBundle';
import type { StopService } from './lifecycle';
import type { Stack } from './stack';

const leaveRunning: StopService = () => Promise.resolve();

/** Starts the Auth and Firestore emulators, unless they are already running. */
export async function ensureDataEmulators(stack: Stack): Promise<StopService> {
  const runningEmulators = await listRunningEmulators(stack);
  if (runningEmulators.includes('firestore')) return leaveRunning;
  return startEmulators(stack, ['auth', 'firestore']);
}

/** Provides all three emulators with no data and the current functions, reusing running ones. */
export async function ensureEmptyEmulators(stack: Stack): Promise<StopService> {
  await buildFunctions(stack);
  await rm(stack.dataDirectory, { recursive: true, force: true });
  const runningEmulators = await listRunningEmulators(stack);
  if (!runningEmulators.includes('functions')) return startEmulators(stack, ALL_EMULATORS);
  await runWithoutTriggers(stack, () => clearProject(stack, PROJECT_ID));
  await assertFunctionsLoaded(stack);
  return leaveRunning;
}
