import { DAY_MS, HOUR_MS } from '@daylit/domain/time';
import { describe, expect, test } from 'vitest';
import { expectRefusal } from '../../support/expectRefusal';
import { countOutcomes } from '../countOutcomes';
import { createImageBase64, createPhotoFixture } from './photoFixtures';

describe('capture tickets', () => {
  test('dates a photo by the server time of its shutter press', async () => {
    const { server, member, createSaveInput, readPhoto } = await createPhotoFixture();
    const capturedAt = server.clock.getTime();
    const input = await createSaveInput();
    server.clock.advanceTime(HOUR_MS);

    const { photoId } = await server.call(member, 'saveFreshPhoto', input);

    const expiresAt = capturedAt + 90 * DAY_MS;
    expect(await readPhoto(photoId)).toMatchObject({ state: 'live', capturedAt, expiresAt });
  });

  test('refuses a ticket that is 1 ms over an hour old', async () => {
    const { server, member, createSaveInput } = await createPhotoFixture();
    const input = await createSaveInput();
    server.clock.advanceTime(HOUR_MS + 1);
    await expectRefusal(server.call(member, 'saveFreshPhoto', input), 'captureTicketExpired');
  });

  test('redeems a ticket once when two saves use it simultaneously', async () => {
    const { createSaveInput, savePhoto } = await createPhotoFixture();
    const { ticketId } = await createSaveInput();
    const outcomes = await countOutcomes([savePhoto({ ticketId }), savePhoto({ ticketId })]);
    expect(outcomes).toEqual({ accepted: 1, captureTicketInvalid: 1 });
  });

  test("refuses another member's ticket", async () => {
    const { server, savePhoto } = await createPhotoFixture();
    const { ticketId } = await server.call(await server.createMember(), 'issueCaptureTicket');
    await expectRefusal(savePhoto({ ticketId }), 'captureTicketInvalid');
  });

  test('keeps the ticket when the file is not an image', async () => {
    const { createSaveInput, savePhoto } = await createPhotoFixture();
    const { ticketId } = await createSaveInput();
    await expectRefusal(savePhoto({ ticketId, imageBase64: btoa('text') }), 'imageUnsupported');
    await expect(savePhoto({ ticketId })).resolves.toHaveProperty('photoId');
  });
});

describe('reused bytes', () => {
  test("refuses the bytes of another member's deleted photo", async () => {
    const { server, member, savePhoto } = await createPhotoFixture();
    const imageBase64 = await createImageBase64();
    const { photoId } = await savePhoto({ imageBase64 });
    await server.call(member, 'deleteOwnImage', { kind: 'freshPhoto', id: photoId });

    const otherMember = await server.createMember();
    const { ticketId } = await server.call(otherMember, 'issueCaptureTicket');
    const save = server.call(otherMember, 'saveFreshPhoto', { ticketId, imageBase64 });
    await expectRefusal(save, 'imageAlreadyUsed');
  });

  test('accepts simultaneous saves of the same bytes once', async () => {
    const { savePhoto } = await createPhotoFixture();
    const imageBase64 = await createImageBase64();
    const outcomes = await countOutcomes([savePhoto({ imageBase64 }), savePhoto({ imageBase64 })]);
    expect(outcomes).toEqual({ accepted: 1, imageAlreadyUsed: 1 });
  });

  test('refuses the bytes of an own upload', async () => {
    const { server, member, savePhoto } = await createPhotoFixture();
    const imageBase64 = await createImageBase64();
    await server.call(member, 'saveUpload', { imageBase64 });
    await expectRefusal(savePhoto({ imageBase64 }), 'imageAlreadyUsed');
  });

  test('refuses a downloaded copy of a served photo', async () => {
    const { server, readPhoto, savePhoto } = await createPhotoFixture();
    const { bytes } = server.mediaStore.files.get((await readPhoto()).storagePath);
    const imageBase64 = Buffer.from(bytes).toString('base64');
    await expectRefusal(savePhoto({ imageBase64 }), 'imageAlreadyUsed');
  });
});

describe('the limit of six', () => {
  test('holds under 10 simultaneous saves', async () => {
    const { server, savePhoto, listCardPhotoIds } = await createPhotoFixture({
      photoAgesInDays: [],
    });

    const outcomes = await countOutcomes(Array.from({ length: 10 }, () => savePhoto()));

    expect(outcomes).toEqual({ accepted: 6, freshPhotoLimit: 4 });
    expect(await listCardPhotoIds()).toHaveLength(6);
    expect(server.mediaStore.files.size).toBe(12);
  });

  test('does not count a photo that has expired since the last job run', async () => {
    const { server, savePhoto } = await createPhotoFixture({
      photoAgesInDays: [89, 0, 0, 0, 0, 0],
    });
    server.clock.advanceTime(DAY_MS);
    await expect(savePhoto()).resolves.toHaveProperty('photoId');
  });

  test('replaces a photo at its index and removes its files', async () => {
    const fixture = await createPhotoFixture({ photoAgesInDays: Array(6).fill(0) });
    const { photoIds } = fixture.member;

    const { photoId } = await fixture.savePhoto({ replacedPhotoId: photoIds[2] });

    expect(await fixture.listCardPhotoIds()).toEqual(photoIds.with(2, photoId));
    expect(fixture.server.mediaStore.files.size).toBe(12);
  });

  test('keeps the replaced photo when the save is refused', async () => {
    const { photoId, savePhoto, readPhoto } = await createPhotoFixture();
    const save = savePhoto({ ticketId: 'unknown', replacedPhotoId: photoId });
    await expectRefusal(save, 'captureTicketInvalid');
    expect((await readPhoto()).state).toBe('live');
  });

  test("never replaces another member's photo", async () => {
    const { server, savePhoto, readPhoto } = await createPhotoFixture();
    const [otherPhotoId] = (await server.createMember()).photoIds;
    await savePhoto({ replacedPhotoId: otherPhotoId });
    expect((await readPhoto(otherPhotoId)).state).toBe('live');
  });
});

test('ends onboarding with the first photo', async () => {
  const { server, member, savePhoto } = await createPhotoFixture({ photoAgesInDays: [] });
  await savePhoto();
  const user = await server.readDocument(`users/${member.id}`);
  expect(user.onboardedAt).toBe(server.clock.getTime());
});
