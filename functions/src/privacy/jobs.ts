import type { JobTable } from '../core/job';

export const privacyJobs = {} satisfies JobTable;
