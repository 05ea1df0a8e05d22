import type { JobTable } from '../core/job';

export const photoJobs = {} satisfies JobTable;
