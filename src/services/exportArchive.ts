import type { RemoteImage } from '@daylit/domain/contract/cards';
import { strToU8, zipSync } from 'fflate';

/** A ZIP file of the member's records and images. Uncompressed, because JPEG files do not shrink. */
export async function createExportArchive(
  records: object,
  images: readonly RemoteImage[],
): Promise<Uint8Array> {
  const imageFiles = await Promise.all(
    images.map(
      async ({ kind, id, links }) =>
        [`${kind}s/${id}.jpg`, await downloadBytes(links.url)] as const,
    ),
  );
  const files = {
    'data.json': strToU8(JSON.stringify(records, null, 2)),
    ...Object.fromEntries(imageFiles),
  };
  return zipSync(files, { level: 0 });
}

async function downloadBytes(url: string): Promise<Uint8Array> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`An image download failed with status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}
