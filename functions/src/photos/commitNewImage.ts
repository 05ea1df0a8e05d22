import type { StoredImage } from '@daylit/domain/model/photos';
import { uniq } from 'es-toolkit';
import type { WriteBatch } from 'firebase-admin/firestore';
import type { AccountContext, ServerContext } from '../core/context';
import { commitOnce, readCommittedResult } from '../core/idempotency';
import { createKeyedHash } from '../core/keyedHash';
import { createUnkeyedHash } from '../core/unkeyedHash';
import { getUploadDigests } from './collections';
import { encodeImage } from './encodeImage';
import { adoptStagedFiles, purgeUnheldFiles, stageImageFiles } from './imageFiles';
import { serializeImageChange } from './memberImages';

export interface NewImage {
  stored: StoredImage;
  /** Of the bytes that the member sent. */
  sourceDigest: string;
  /** Of the source and of both served files, so that a downloaded copy is recognized too. */
  digests: string[];
}

/**
 * Encodes and stores an image, then commits the record that `writeRecord` builds, once per
 * operation id. The files are removed again unless this call's record was committed.
 */
export async function commitNewImage<Result extends object>(
  context: AccountContext,
  { imageBase64, storagePath }: { imageBase64: string; storagePath: string },
  writeRecord: (batch: WriteBatch, image: NewImage) => Promise<Result>,
): Promise<Result> {
  const committedResult = await readCommittedResult<Result>(context);
  if (committedResult) return committedResult;

  const source = Buffer.from(imageBase64, 'base64');
  const encoded = await encodeImage(source);
  const { card, thumbnail, ...appearance } = encoded;
  const sourceDigest = createDigest(context, source);
  const image = {
    stored: { ...appearance, storagePath },
    sourceDigest,
    digests: uniq([sourceDigest, createDigest(context, card), createDigest(context, thumbnail)]),
  };

  try {
    await stageImageFiles(context, storagePath, encoded);
    return await commitOnce(context, async (batch) => {
      await serializeImageChange(context, batch);
      await adoptStagedFiles(context, batch, storagePath);
      return writeRecord(batch, image);
    });
  } finally {
    // Also after success: a simultaneous replay returns the result of the other request's commit.
    await purgeUnheldFiles(context, storagePath);
  }
}

export function getUploadDigestRef(context: AccountContext, digest: string) {
  return getUploadDigests(context).doc(`${context.userId}_${digest}`);
}

function createDigest(context: ServerContext, bytes: Buffer): string {
  return createKeyedHash(context, createUnkeyedHash(bytes));
}
