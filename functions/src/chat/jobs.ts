import type { JobTable } from '../core/job';

export const chatJobs = {} satisfies JobTable;
