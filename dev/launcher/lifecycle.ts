import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { constants } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { SetupError } from './prerequisites';

const POLL_INTERVAL_MS = 100;

export type StopService = () => Promise<void>;
export type ServiceGroup = ReturnType<typeof createServiceGroup>;

function createServiceGroup() {
  const startups: Promise<StopService>[] = [];
  let shutdown: Promise<unknown> | undefined;
  return {
    /** Resolves when all of `newStartups` are ready. */
    async addServices(...newStartups: Promise<StopService>[]) {
      startups.push(...newStartups);
      await Promise.all(newStartups);
    },
    /** Also stops the services that are still starting. */
    stopServices: async () => {
      shutdown ??= Promise.allSettled(startups.map((startup) => startup.then((stop) => stop())));
      await shutdown;
    },
  };
}

/** Runs `start`; if it rejects, stops the services that it had added. */
export async function startServices(
  start: (group: ServiceGroup) => Promise<void>,
): Promise<StopService> {
  const group = createServiceGroup();
  try {
    await start(group);
    return group.stopServices;
  } catch (error) {
    await group.stopServices();
    throw error;
  }
}

/** Runs a command-line program and stops its services on completion, failure or a signal. */
export function runProgram(main: (group: ServiceGroup) => Promise<void>): void {
  const group = createServiceGroup();
  let isExiting = false;

  async function exitProgram(exitCode?: number) {
    isExiting = true;
    await group.stopServices();
    process.exit(exitCode ?? process.exitCode);
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => void exitProgram(128 + constants.signals[signal]));
  }
  main(group).then(
    () => exitProgram(),
    (error: unknown) => {
      if (!isExiting) console.error(error instanceof SetupError ? error.message : error);
      return exitProgram(1);
    },
  );
}

/** Never resolves: keeps a `runProgram` program running until it receives a signal. */
export function waitForSignal(): Promise<never> {
  return new Promise(() => undefined);
}

function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

export async function waitForExit(child: ChildProcess): Promise<number | null> {
  if (!hasExited(child)) await once(child, 'exit');
  return child.exitCode;
}

/** Polls `isReady`; throws `failureMessage` if `child` exits first. */
export async function waitUntilReady(
  child: ChildProcess,
  isReady: () => Promise<boolean>,
  failureMessage: string,
): Promise<void> {
  while (!(await isReady())) {
    if (hasExited(child)) throw new SetupError(failureMessage);
    await sleep(POLL_INTERVAL_MS);
  }
}
