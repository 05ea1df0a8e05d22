import type { ServerContext } from './core/context';
import { earnedBadgeJobs } from './badges/jobs';
import { chatJobs } from './chat/jobs';
import { discoveryJobs } from './discovery/jobs';
import { moderationJobs } from './moderation/jobs';
import { photoJobs } from './photos/jobs';
import { privacyJobs } from './privacy/jobs';

export const JOB_TIMEOUT_SECONDS = 540;
/** Leaves a minute for the page in progress. */
const JOB_TIME_BUDGET_MS = (JOB_TIMEOUT_SECONDS - 60) * 1000;

export const JOBS = {
  ...earnedBadgeJobs,
  ...chatJobs,
  ...discoveryJobs,
  ...moderationJobs,
  ...photoJobs,
  ...privacyJobs,
};

export type JobName = keyof typeof JOBS;

export const JOB_NAMES = Object.keys(JOBS) as JobName[];

export async function runJob(context: ServerContext, name: JobName): Promise<void> {
  const deadline = performance.now() + JOB_TIME_BUDGET_MS;
  await JOBS[name].run({
    ...context,
    now: context.ports.clock.getTime(),
    hasTimeLeft: () => performance.now() < deadline,
  });
}
