import { getCurrentGeohash, type Candidate } from '@daylit/domain/discovery/candidate';
import { decodeIndexEntry } from '@daylit/domain/discovery/indexEntry';
import { listPageEntries, type IndexPage } from '@daylit/domain/discovery/indexPage';
import { getSearchRadiusKm, type Viewer } from '@daylit/domain/discovery/viewer';
import { listIndexCellsWithin } from '@daylit/domain/geo/indexCells';
import type { RequestContext } from '../core/context';
import { compactPage, readPartitionPages } from './indexPages';

export const MAX_UNCOMPACTED_CHANGES = 100;
/** The search radius applies to rounded distances. */
const ROUNDING_MARGIN_KM = 1;

export interface CandidatePage {
  pageId: string;
  candidates: Candidate[];
}

export async function readNearbyCandidates(
  context: RequestContext,
  viewer: Viewer,
): Promise<CandidatePage[]> {
  const cells = listIndexCellsWithin(
    viewer.position,
    getSearchRadiusKm(viewer) + ROUNDING_MARGIN_KM,
  );
  const partitions = viewer.seeking.flatMap((gender) => cells.map((cell) => ({ cell, gender })));
  const snapshots = await readPartitionPages(context, partitions);

  return Promise.all(
    snapshots.map(async (snapshot) => {
      const page = snapshot.data();
      if (Object.keys(page.changes).length > MAX_UNCOMPACTED_CHANGES) {
        await compactPage(context, snapshot.id);
      }
      return { pageId: snapshot.id, candidates: decodePage(page, context.now) };
    }),
  );
}

/** A traveler has an entry in two cells; only the one where they are now counts. */
function decodePage(page: IndexPage, now: number): Candidate[] {
  return listPageEntries(page)
    .map((entry) => decodeIndexEntry(entry, page.gender))
    .filter((candidate) => getCurrentGeohash(candidate, now).startsWith(page.cell));
}
