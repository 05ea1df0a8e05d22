import { getCollection } from './collections';
import type { ServerContext } from './context';

/** Increment with any change that existing documents must be migrated for. */
const FORMAT_VERSION = 1;

/** Stamps an empty database, and stops this code from touching data in another format. */
export async function assertFormatVersion(context: ServerContext): Promise<void> {
  const formatRef = getCollection<{ version: number }>(context.firestore, 'meta').doc('format');
  const storedVersion = (await formatRef.get()).data()?.version;
  if (storedVersion === undefined) {
    await formatRef.set({ version: FORMAT_VERSION });
  } else if (storedVersion !== FORMAT_VERSION) {
    throw new Error(`meta/format.version is ${storedVersion}; this code needs ${FORMAT_VERSION}`);
  }
}
