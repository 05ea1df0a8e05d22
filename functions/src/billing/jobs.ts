import type { JobTable } from '../core/job';

export const billingJobs = {} satisfies JobTable;
