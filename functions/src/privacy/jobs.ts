import { processDueDocuments, type JobContext, type JobTable } from '../core/job';
import { completeDeletion } from './deleteAccount';
import { getPendingDeletions } from './pendingDeletions';

/** Each deletion already runs many commits concurrently. */
const DELETION_CONCURRENCY = 1;

function resumeDeletions(context: JobContext): Promise<void> {
  return processDueDocuments(
    context,
    [getPendingDeletions(context)],
    (deletion) => completeDeletion(context, deletion.id),
    DELETION_CONCURRENCY,
  );
}

export const privacyJobs = {
  resumeDeletions: { schedule: '*/15 * * * *', run: resumeDeletions },
} satisfies JobTable;
