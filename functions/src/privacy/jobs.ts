import { iteratePages } from '../core/documents';
import type { JobContext, JobTable } from '../core/job';
import { attemptDeletion, getPendingDeletions } from './deleteAccount';

async function resumeDeletions(context: JobContext): Promise<void> {
  for await (const deletions of iteratePages(getPendingDeletions(context))) {
    for (const deletion of deletions) {
      await attemptDeletion(context, deletion.id);
      if (!context.hasTimeLeft()) return;
    }
  }
}

export const privacyJobs = {
  resumeDeletions: { schedule: '*/15 * * * *', run: resumeDeletions },
} satisfies JobTable;
