import type { ServerContext } from '@daylit/functions/core/context';
import { JOB_NAMES, runJob, type JobName } from '@daylit/functions/jobs';
import { createFileClock } from '../fakes/fileClock';
import type { Stack } from '../launcher/stack';
import { grantCredits, type Credits } from './grantCredits';

export type DevTools = ReturnType<typeof createDevTools>;

/** The dev panel's server-side actions. They run as a function so that edits reload them. */
export function createDevTools(context: ServerContext, stack: Stack) {
  const clock = createFileClock(stack.clockFile);
  return {
    getTime: () => clock.getTime(),
    advanceClock: async (durationMs: number) => {
      clock.advanceTime(durationMs);
      // Imported on first use, because it loads the image libraries.
      const { renewSeedPhotos } = await import('../seed/renewSeedPhotos');
      await renewSeedPhotos(context);
      return clock.getTime();
    },
    listJobNames: () => JOB_NAMES,
    runJob: (name: JobName) => runJob(context, name),
    runAllJobs: async () => {
      for (const name of JOB_NAMES) await runJob(context, name);
    },
    grantCredits: (userId: string, credits: Credits) => grantCredits(context, userId, credits),
  };
}
