import { forEachAsync } from 'es-toolkit';
import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { ServerContext } from './context';
import { iteratePages } from './documents';

const DEFAULT_CONCURRENCY = 25;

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

/**
 * For work that takes each document out of its query, so that a run reads only what is due and needs
 * no checkpoint. A document that fails stays due, and fails the run after the others are processed.
 */
export async function processDueDocuments<Model>(
  context: JobContext,
  queries: Query<Model>[],
  processDocument: (snapshot: QueryDocumentSnapshot<Model>) => Promise<void>,
  concurrency = DEFAULT_CONCURRENCY,
): Promise<void> {
  const errors: unknown[] = [];
  async function processInTime(snapshot: QueryDocumentSnapshot<Model>) {
    if (!context.hasTimeLeft()) return;
    await processDocument(snapshot).catch((cause: unknown) => {
      errors.push(new Error(`Could not process ${snapshot.ref.path}`, { cause }));
    });
  }

  for (const query of queries) {
    for await (const page of iteratePages(query)) {
      await forEachAsync(page, processInTime, { concurrency });
      if (!context.hasTimeLeft()) break;
    }
  }
  if (errors.length > 0) throw new AggregateError(errors, `${errors.length} documents failed`);
}
