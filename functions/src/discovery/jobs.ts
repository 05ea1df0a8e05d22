import { iteratePages } from '../core/documents';
import type { JobContext, JobTable } from '../core/job';
import { compactPage, getIndexPages, PAGES_PER_READ } from './indexPages';

/** Decks compact the pages that they read; this covers pages that nobody reads. */
async function compactIndexPages(context: JobContext): Promise<void> {
  for await (const pages of iteratePages(getIndexPages(context), PAGES_PER_READ)) {
    const changedPages = pages.filter((page) => Object.keys(page.data().changes).length > 0);
    await Promise.all(changedPages.map((page) => compactPage(context, page.id)));
    if (!context.hasTimeLeft()) return;
  }
}

export const discoveryJobs = {
  compactIndexPages: { schedule: '30 4 * * *', run: compactIndexPages },
} satisfies JobTable;
