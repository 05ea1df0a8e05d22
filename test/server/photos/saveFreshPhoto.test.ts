import { DAY_MS, HOUR_MS } from '@daylit/domain/time';
import { describe, expect, it } from 'vitest';
import { expectRefusal } from '../../support/expectRefusal';
import { createImageBase64, createPhotoFixture, listRefusalCodes } from './photoFixtures';

describe('capture tickets', () => {
  it('dates a photo by the server time of its shutter press', async () => {
    const { server, member, createSaveInput, readPhoto } = await createPhotoFixture();
    const capturedAt = server.clock.getTime();
    const input = await createSaveInput();
    server.clock.advanceTime(HOUR_MS);

    const { photoId } = await server.call(member, 'saveFreshPhoto', input);

    const expiresAt = capturedAt + 90 * DAY_MS;
    expect(await readPhoto(photoId)).toMatchObject({ state: 'live', capturedAt, expiresAt });
  });

  it('refuses a ticket that is 1 ms over an hour old', async () => {
    const { server, member, createSaveInput } = await createPhotoFixture();
    const input = await createSaveInput();
    server.clock.advanceTime(HOUR_MS + 1);
    await expectRefusal(server.call(member, 'saveFreshPhoto', input), 'captureTicketExpired');
  });

  it('redeems a ticket once when two saves use it simultaneously', async () => {
    const { createSaveInput, savePhoto } = await createPhotoFixture();
    const { ticketId } = await createSaveInput();
    const codes = await listRefusalCodes([savePhoto({ ticketId }), savePhoto({ ticketId })]);
    expect(codes).toEqual(['captureTicketInvalid']);
  });

  it("refuses another member's ticket", async () => {
    const { server, savePhoto } = await createPhotoFixture();
    const { ticketId } = await server.call(await server.createMember(), 'issueCaptureTicket');
    await expectRefusal(savePhoto({ ticketId }), 'captureTicketInvalid');
  });

  it('keeps the ticket when the file is not an image', async () => {
    const { createSaveInput, savePhoto } = await createPhotoFixture();
    const { ticketId } = await createSaveInput();
    await expectRefusal(savePhoto({ ticketId, imageBase64: btoa('text') }), 'imageUnsupported');
    await expect(savePhoto({ ticketId })).resolves.toHaveProperty('photoId');
  });
});

describe('reused bytes', () => {
  it("refuses the bytes of another member's deleted photo", async () => {
    const { server, member, savePhoto } = await createPhotoFixture();
    const imageBase64 = await createImageBase64();
    const { photoId } = await savePhoto({ imageBase64 });
    await server.call(member, 'deleteOwnImage', { kind: 'freshPhoto', id: photoId });

    const otherMember = await server.createMember();
    const { ticketId } = await server.call(otherMember, 'issueCaptureTicket');
    const save = server.call(otherMember, 'saveFreshPhoto', { ticketId, imageBase64 });
    await expectRefusal(save, 'imageAlreadyUsed');
  });

  it('accepts simultaneous saves of the same bytes once', async () => {
    const { savePhoto } = await createPhotoFixture();
    const imageBase64 = await createImageBase64();
    const codes = await listRefusalCodes([savePhoto({ imageBase64 }), savePhoto({ imageBase64 })]);
    expect(codes).toEqual(['imageAlreadyUsed']);
  });

  it('refuses the bytes of an own upload', async () => {
    const { server, member, savePhoto } = await createPhotoFixture();
    const imageBase64 = await createImageBase64();
    await server.call(member, 'saveUpload', { imageBase64 });
    await expectRefusal(savePhoto({ imageBase64 }), 'imageAlreadyUsed');
  });

  it('refuses a downloaded copy of a served photo', async () => {
    const { server, readPhoto, savePhoto } = await createPhotoFixture();
    const { bytes } = server.mediaStore.files.get((await readPhoto()).storagePath);
    const imageBase64 = Buffer.from(bytes).toString('base64');
    await expectRefusal(savePhoto({ imageBase64 }), 'imageAlreadyUsed');
  });
});

describe('the limit of six', () => {
  it('holds under 10 simultaneous saves', async () => {
    const { server, savePhoto, listCardPhotoIds } = await createPhotoFixture({
      photoAgesInDays: [],
    });

    const codes = await listRefusalCodes(Array.from({ length: 10 }, () => savePhoto()));

    expect(codes).toEqual(Array(4).fill('freshPhotoLimit'));
    expect(await listCardPhotoIds()).toHaveLength(6);
    expect(server.mediaStore.files.size).toBe(12);
  });

  it('does not count a photo that has expired since the last job run', async () => {
    const { server, savePhoto } = await createPhotoFixture({
      photoAgesInDays: [89, 0, 0, 0, 0, 0],
    });
    server.clock.advanceTime(DAY_MS);
    await expect(savePhoto()).resolves.toHaveProperty('photoId');
  });

  it('replaces a photo at its index and removes its files', async () => {
    const fixture = await createPhotoFixture({ photoAgesInDays: Array(6).fill(0) });
    const { photoIds } = fixture.member;

    const { photoId } = await fixture.savePhoto({ replacedPhotoId: photoIds[2] });

    expect(await fixture.listCardPhotoIds()).toEqual(photoIds.with(2, photoId));
    expect(fixture.server.mediaStore.files.size).toBe(12);
  });

  it('keeps the replaced photo when the save is refused', async () => {
    const { photoId, savePhoto, readPhoto } = await createPhotoFixture();
    const save = savePhoto({ ticketId: 'unknown', replacedPhotoId: photoId });
    await expectRefusal(save, 'captureTicketInvalid');
    expect((await readPhoto()).state).toBe('live');
  });

  it("never replaces another member's photo", async () => {
    const { server, savePhoto, readPhoto } = await createPhotoFixture();
    const [otherPhotoId] = (await server.createMember()).photoIds;
    await savePhoto({ replacedPhotoId: otherPhotoId });
    expect((await readPhoto(otherPhotoId)).state).toBe('live');
  });
});

it('ends onboarding with the first photo', async () => {
  const { server, member, savePhoto } = await createPhotoFixture({ photoAgesInDays: [] });
  await savePhoto();
  const user = await server.readDocument(`users/${member.id}`);
  expect(user.onboardedAt).toBe(server.clock.getTime());
});
