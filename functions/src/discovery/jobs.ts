import { processDueDocuments, type JobContext, type JobTable } from '../core/job';
import { compactPage, getIndexPages } from './indexPages';

/** Decks compact the pages that they read; this covers pages that nobody reads. */
function compactIndexPages(context: JobContext): Promise<void> {
  const changedPages = getIndexPages(context).where('hasChanges', '==', true).select();
  return processDueDocuments(context, [changedPages], (page) => compactPage(context, page.id));
}

export const discoveryJobs = {
  compactIndexPages: { schedule: '30 4 * * *', run: compactIndexPages },
} satisfies JobTable;
