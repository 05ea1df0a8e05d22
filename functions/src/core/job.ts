import type { ServerContext } from './context';

export interface JobContext extends ServerContext {
  now: number;
  /** A job checks this between pages, and leaves the remaining work to its next run. */
  hasTimeLeft(): boolean;
}

/** A job must give the same result when it is run twice. */
export interface Job {
  /** Cron expression in UTC. */
  schedule: string;
  run(context: JobContext): Promise<void>;
}

export type JobTable = Record<string, Job>;
