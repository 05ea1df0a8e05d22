import type { JobTable } from '../core/job';

export const earnedBadgeJobs = {} satisfies JobTable;
