import type { JobTable } from '../core/job';

export const moderationJobs = {} satisfies JobTable;
