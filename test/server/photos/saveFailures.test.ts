import { HOUR_MS } from '@daylit/domain/time';
import { deleteMemberImages } from '@daylit/functions/photos/deleteMemberImages';
import { DocumentReference } from 'firebase-admin/firestore';
import { describe, expect, test, vi } from 'vitest';
import type { TestServer } from '../../support/createTestServer';
import { expectRefusal } from '../../support/expectRefusal';
import { createPhotoFixture } from './photoFixtures';

/** Fails the next batch that creates a document in `collectionId`. */
function failNextCommit(server: TestServer, collectionId: string, { isApplied = false } = {}) {
  const createBatch = server.firestore.batch.bind(server.firestore);
  const batchSpy = vi.spyOn(server.firestore, 'batch').mockImplementation(() => {
    const batch = createBatch();
    const commitBatch = batch.commit.bind(batch);
    const createSpy = vi.spyOn(batch, 'create');
    batch.commit = async () => {
      const writes = createSpy.mock.calls;
      if (!writes.some(([ref]) => ref.parent.id === collectionId)) return commitBatch();
      batchSpy.mockRestore();
      if (isApplied) await commitBatch();
      throw new Error('Injected failure in commit');
    };
    return batch;
  });
}

function failNextEntryWrite() {
  vi.spyOn(DocumentReference.prototype, 'create').mockRejectedValueOnce(
    new Error('Injected failure in create'),
  );
}

describe.each([
  ['saveFreshPhoto', 'freshPhotos'],
  ['saveUpload', 'uploads'],
] as const)('%s', (operation, collectionId) => {
  const NOTHING_STORED = { recordCount: 0, fileCount: 0 };
  const ONE_IMAGE_STORED = { recordCount: 1, fileCount: 2 };

  async function createSaveFixture() {
    const { server, member, createSaveInput, countDocuments } = await createPhotoFixture({
      photoAgesInDays: [],
    });
    const input = await createSaveInput();
    return {
      server,
      member,
      sendSave: () => server.call(member, operation, input, { operationId: 'same-gesture' }),
      countStored: async () => ({
        recordCount: await countDocuments(collectionId),
        fileCount: server.mediaStore.files.size,
      }),
    };
  }

  describe.each([
    ['the file entry', failNextEntryWrite],
    ['the card file', (server) => server.mediaStore.failNext('put')],
    ['the thumbnail', (server) => server.mediaStore.failNext('put', { afterCalls: 1 })],
    ['the record', (server) => failNextCommit(server, collectionId)],
  ])('when writing %s fails', (_, injectFailure) => {
    test('stores nothing until the retry', async () => {
      const { server, sendSave, countStored } = await createSaveFixture();
      injectFailure(server);

      await expect(sendSave()).rejects.toThrow('Injected failure');
      expect(await countStored()).toEqual(NOTHING_STORED);

      await sendSave();
      expect(await countStored()).toEqual(ONE_IMAGE_STORED);
    });
  });

  test('keeps the files when a commit is applied but reports an error', async () => {
    const { server, sendSave, countStored } = await createSaveFixture();
    failNextCommit(server, collectionId, { isApplied: true });
    await expect(sendSave()).rejects.toThrow('Injected failure');
    expect(await countStored()).toEqual(ONE_IMAGE_STORED);
  });

  test('stores one image when a lost reply is retried', async () => {
    const { sendSave, countStored } = await createSaveFixture();
    expect(await sendSave()).toEqual(await sendSave());
    expect(await countStored()).toEqual(ONE_IMAGE_STORED);
  });

  test('stores one image when the retry overlaps the first request', async () => {
    const { sendSave, countStored } = await createSaveFixture();
    const [firstResult, secondResult] = await Promise.all([sendSave(), sendSave()]);
    expect(secondResult).toEqual(firstResult);
    expect(await countStored()).toEqual(ONE_IMAGE_STORED);
  });

  /** Runs `action` when both files are stored and the record is not yet written. */
  function interruptSave(server: TestServer, action: () => Promise<unknown>) {
    vi.spyOn(server.mediaStore, 'put').mockImplementation(async (path, file) => {
      server.mediaStore.files.set(path, file);
      if (server.mediaStore.files.size === 2) await action();
    });
  }

  test('purges the files of a process that died before writing the record', async () => {
    const { server, sendSave, countStored } = await createSaveFixture();
    await new Promise<void>((reportStall) => {
      interruptSave(server, () => new Promise(() => reportStall()));
      void sendSave();
    });
    server.clock.advanceTime(HOUR_MS);

    await server.runJob('purgeOrphanedFiles');

    expect(await countStored()).toEqual(NOTHING_STORED);
  });

  test('keeps its files when the purge job runs during the save', async () => {
    const { server, sendSave, countStored } = await createSaveFixture();
    interruptSave(server, () => server.runJob('purgeOrphanedFiles'));
    await sendSave();
    expect(await countStored()).toEqual(ONE_IMAGE_STORED);
  });

  test('stores nothing when the account is deleted during the save', async () => {
    const { server, member, sendSave, countStored } = await createSaveFixture();
    interruptSave(server, async () => {
      await server.collections.users.doc(member.id).update({ status: 'deleted' });
      await deleteMemberImages(server.context, member.id);
    });
    await expectRefusal(sendSave(), 'profileRequired');
    expect(await countStored()).toEqual(NOTHING_STORED);
  });

  test('is refused as unavailable without a media store', async () => {
    const { server, sendSave } = await createSaveFixture();
    server.context.ports.mediaStore = null;
    await expectRefusal(sendSave(), 'unavailable');
  });
});
