import { deleteMemberImages } from '@daylit/functions/photos/deleteMemberImages';
import { addImageHolder, releaseImage } from '@daylit/functions/photos/imageFiles';
import { describe, expect, test } from 'vitest';
import { countOutcomes } from '../countOutcomes';
import { createImageBase64, createPhotoFixture } from './photoFixtures';

async function listAlbumIds({ server, member }) {
  const { uploads } = await server.call(member, 'getMemberAlbum', { userId: member.id });
  return uploads.map((upload) => upload.id);
}

test('holds the limit of 12 uploads under 10 simultaneous saves', async () => {
  const fixture = await createPhotoFixture({ uploadCount: 8 });
  const saves = Array.from({ length: 10 }, async () =>
    fixture.server.call(fixture.member, 'saveUpload', { imageBase64: await createImageBase64() }),
  );
  expect(await countOutcomes(saves)).toEqual({ accepted: 4, uploadLimit: 6 });
  expect(await listAlbumIds(fixture)).toHaveLength(12);
});

describe('reorderImages', () => {
  test('reorders the photos of the card', async () => {
    const { server, member, listCardPhotoIds } = await createPhotoFixture({
      photoAgesInDays: [2, 1, 0],
    });
    const ids = member.photoIds.toReversed();
    await server.call(member, 'reorderImages', { kind: 'freshPhoto', ids });
    expect(await listCardPhotoIds()).toEqual(ids);
  });

  test('reorders the album and ignores unknown ids', async () => {
    const fixture = await createPhotoFixture({ uploadCount: 2 });
    const ids = fixture.member.uploadIds.toReversed();
    const input = { kind: 'upload', ids: ['unknown', ...ids] };
    await fixture.server.call(fixture.member, 'reorderImages', input);
    expect(await listAlbumIds(fixture)).toEqual(ids);
  });
});

describe('deleteOwnImage', () => {
  test('removes a photo from the card and from storage', async () => {
    const { server, member, photoId, listCardPhotoIds } = await createPhotoFixture();
    await server.call(member, 'deleteOwnImage', { kind: 'freshPhoto', id: photoId });
    expect(await listCardPhotoIds()).toEqual([]);
    expect(server.mediaStore.files.size).toBe(0);
  });

  test('removes an upload from the album and from storage', async () => {
    const { server, member } = await createPhotoFixture({ photoAgesInDays: [], uploadCount: 1 });
    await server.call(member, 'deleteOwnImage', { kind: 'upload', id: member.uploadIds[0] });
    expect(await listAlbumIds({ server, member })).toEqual([]);
    expect(server.mediaStore.files.size).toBe(0);
  });

  test("leaves another member's photo alone", async () => {
    const { server, photoId, listCardPhotoIds } = await createPhotoFixture();
    const otherMember = await server.createMember();
    await server.call(otherMember, 'deleteOwnImage', { kind: 'freshPhoto', id: photoId });
    expect(await listCardPhotoIds()).toEqual([photoId]);
  });

  test('leaves files that the store failed to remove to the purge job', async () => {
    const { server, member, photoId } = await createPhotoFixture();
    server.mediaStore.failNext('remove');
    await server.call(member, 'deleteOwnImage', { kind: 'freshPhoto', id: photoId });
    expect(server.mediaStore.files.size).toBe(1);

    await server.runJob('purgeOrphanedFiles');

    expect(server.mediaStore.files.size).toBe(0);
  });
});

describe('held files', () => {
  async function createHeldPhoto() {
    const fixture = await createPhotoFixture();
    const { storagePath } = await fixture.readPhoto();
    const batch = fixture.server.firestore.batch();
    await addImageHolder(fixture.server.context, batch, storagePath, 'report');
    await batch.commit();
    return { ...fixture, storagePath };
  }

  test('outlive their photo until they are released', async () => {
    const { server, member, photoId, storagePath } = await createHeldPhoto();
    await server.call(member, 'deleteOwnImage', { kind: 'freshPhoto', id: photoId });
    await server.runJob('purgeOrphanedFiles');
    expect(server.mediaStore.files.size).toBe(2);

    await releaseImage(server.context, storagePath, 'report');

    expect(server.mediaStore.files.size).toBe(0);
  });

  test('remain after a release while their photo exists', async () => {
    const { server, storagePath } = await createHeldPhoto();
    await releaseImage(server.context, storagePath, 'report');
    expect(server.mediaStore.files.size).toBe(2);
  });

  test('are deleted with the account', async () => {
    const { server, member } = await createHeldPhoto();
    await deleteMemberImages(server.context, member.id);
    expect(server.mediaStore.files.size).toBe(0);
  });
});

test('deletes every image document that names the member', async () => {
  const { server, member, countDocuments } = await createPhotoFixture({ uploadCount: 1 });
  await server.call(member, 'issueCaptureTicket');

  await deleteMemberImages(server.context, member.id);

  const names = [
    'freshPhotos',
    'uploads',
    'captureTickets',
    'uploadDigests',
    'imageFiles',
    'imageRevisions',
  ];
  expect(await Promise.all(names.map(countDocuments))).toEqual(names.map(() => 0));
});
