import { DAY_MS } from '@daylit/domain/time';
import { describe, expect, test } from 'vitest';
import { startUsageCount } from '../../../bench/support/firestoreUsage';
import { expectRefusal } from '../../support/expectRefusal';
import { createPhotoFixture } from './photoFixtures';

describe('expirePhotos', () => {
  test.each([
    [90 * DAY_MS - 1, 'live'],
    [90 * DAY_MS, 'expired'],
  ])('leaves a photo of age %i ms %s', async (ageMs, expectedState) => {
    const { server, readPhoto } = await createPhotoFixture();
    server.clock.advanceTime(ageMs);
    await server.runJob('expirePhotos');
    expect((await readPhoto()).state).toBe(expectedState);
  });

  test('hides a member whose only photo is too old by capturedAt alone', async () => {
    const { server, member, photoId } = await createPhotoFixture();
    const capturedAt = server.clock.getTime() - 91 * DAY_MS;
    await server.collections.freshPhotos.doc(photoId).update({ capturedAt });

    await server.runJob('expirePhotos');

    const profile = server.call(await server.createMember(), 'getProfile', { userId: member.id });
    await expectRefusal(profile, 'memberUnavailable');
  });

  test('keeps an extended photo live past 90 days', async () => {
    const { server, member, photoId, readPhoto } = await createPhotoFixture();
    await server.grantCredits(member, { extensions: 1 });
    await server.call(member, 'extendPhoto', { photoId });
    server.clock.advanceTime(180 * DAY_MS - 1);
    await server.runJob('expirePhotos');
    expect((await readPhoto()).state).toBe('live');
  });

  test('reads no photo that is not due', async () => {
    const { server } = await createPhotoFixture({ photoAgesInDays: [89, 60, 30, 0] });
    const queryCount = 2;
    const getUsage = startUsageCount();
    await server.runJob('expirePhotos');
    expect(getUsage()).toEqual({ reads: queryCount, writes: 0 });
  });
});

describe('sendPhotoReminders', () => {
  async function createReminderFixture(photoCount = 1) {
    const fixture = await createPhotoFixture({ photoAgesInDays: Array(photoCount).fill(0) });
    const { server, member } = fixture;
    const capturedAt = server.clock.getTime();
    await server.call(member, 'registerPushToken', { token: 'device' });

    /** Runs the job at each photo age, and returns the titles of all pushes sent so far. */
    async function runAtAges(...agesInDays: number[]) {
      for (const ageInDays of agesInDays) {
        server.clock.setTime(capturedAt + ageInDays * DAY_MS);
        await server.runJob('sendPhotoReminders');
      }
      return server.pushSender.sent.map(({ message }) => message.title);
    }
    return { ...fixture, runAtAges };
  }

  test.each([
    ['repeated runs', [82, 83, 83, 84, 88, 89, 89, 90], ['7 days', '1 day']],
    ['a missed day', [82, 84, 85, 89], ['6 days', '1 day']],
    ['a missed week', [82, 89.5, 89.75], ['12 hours']],
    ['a first run after the expiry', [90], []],
  ])('sends each current reminder once despite %s', async (_, agesInDays, expectedDurations) => {
    const { runAtAges } = await createReminderFixture();
    const expectedTitles = expectedDurations.map((duration) => `A photo expires in ${duration}`);
    expect(await runAtAges(...agesInDays)).toEqual(expectedTitles);
  });

  test('sends one reminder when two runs overlap', async () => {
    const { server, runAtAges } = await createReminderFixture();
    await Promise.all([runAtAges(83), runAtAges(83)]);
    expect(server.pushSender.sent).toHaveLength(1);
  });

  test('sends one reminder for photos that expire on the same date', async () => {
    const { runAtAges } = await createReminderFixture(3);
    expect(await runAtAges(83)).toHaveLength(1);
  });

  test('moves both reminders to the new expiry date after an extension', async () => {
    const { server, member, photoId, runAtAges } = await createReminderFixture();
    await runAtAges(83);
    await server.grantCredits(member, { extensions: 1 });
    await server.call(member, 'extendPhoto', { photoId });
    expect(await runAtAges(89, 172)).toHaveLength(1);
    expect(await runAtAges(173, 179)).toHaveLength(3);
  });

  test('sends nothing for a deleted photo', async () => {
    const { server, member, photoId, runAtAges } = await createReminderFixture();
    await server.call(member, 'deleteOwnImage', { kind: 'freshPhoto', id: photoId });
    expect(await runAtAges(83, 89)).toEqual([]);
  });
});

describe('purgeExpiredPhotos', () => {
  test.each([
    [104 * DAY_MS, 'expired', 2],
    [104 * DAY_MS + 1, 'removed', 0],
  ])('leaves a photo of age %i ms %s, with %i files', async (ageMs, expectedState, fileCount) => {
    const { server, readPhoto } = await createPhotoFixture();
    server.clock.advanceTime(ageMs);
    await server.runJob('expirePhotos');

    await server.runJob('purgeExpiredPhotos');

    expect((await readPhoto()).state).toBe(expectedState);
    expect(server.mediaStore.files.size).toBe(fileCount);
  });

  test('removes the files of a recovered photo as soon as it expires again', async () => {
    const { server, member, photoId } = await createPhotoFixture({ photoAgesInDays: [93] });
    await server.grantCredits(member, { recovers: 1 });
    await server.call(member, 'recoverPhoto', { photoId });
    server.clock.advanceTime(30 * DAY_MS);
    await server.runJob('expirePhotos');

    await server.runJob('purgeExpiredPhotos');

    expect(server.mediaStore.files.size).toBe(0);
  });
});
