import { DAY_MS } from '@daylit/domain/time';
import { describe, expect, test } from 'vitest';
import { expectRefusal } from '../../support/expectRefusal';
import { countOutcomes } from '../countOutcomes';
import { createPhotoFixture } from './photoFixtures';

describe.each([
  {
    operation: 'extendPhoto',
    powerUp: 'extensions',
    age: 84,
    daysLeft: 96,
    refusedAge: 90,
    refusalCode: 'photoNotLive',
  },
  {
    operation: 'recoverPhoto',
    powerUp: 'recovers',
    age: 104,
    daysLeft: 30,
    refusedAge: 105,
    refusalCode: 'recoveryWindowClosed',
  },
] as const)('$operation', ({ operation, powerUp, age, daysLeft, refusedAge, refusalCode }) => {
  async function createProlongFixture({ ageInDays = age as number, creditCount = 2 } = {}) {
    const fixture = await createPhotoFixture({ photoAgesInDays: [ageInDays] });
    const { server, member, photoId } = fixture;
    await server.grantCredits(member, { [powerUp]: creditCount });
    return {
      ...fixture,
      sendRequest: (operationId?: string) =>
        server.call(member, operation, { photoId }, { operationId }),
      readCreditCount: async () => (await fixture.readBalance())[powerUp],
    };
  }

  test(`shows the photo for ${daysLeft} days with its true capture time`, async () => {
    const { server, member, sendRequest } = await createProlongFixture();
    const now = server.clock.getTime();
    await server.runJob('expirePhotos');

    await sendRequest();

    const viewer = await server.createMember();
    const { card } = await server.call(viewer, 'getProfile', { userId: member.id });
    expect(card.photos).toMatchObject([
      { capturedAt: now - age * DAY_MS, expiresAt: now + daysLeft * DAY_MS },
    ]);
  });

  test('spends one credit on a double tap', async () => {
    const { sendRequest, readCreditCount } = await createProlongFixture();
    await Promise.all([sendRequest('same-gesture'), sendRequest('same-gesture')]);
    expect(await readCreditCount()).toBe(1);
  });

  test('spends one credit when two devices send it simultaneously', async () => {
    const { sendRequest, readCreditCount } = await createProlongFixture();
    expect(await countOutcomes([sendRequest(), sendRequest()])).toMatchObject({ accepted: 1 });
    expect(await readCreditCount()).toBe(1);
  });

  test('returns the first result to a replay after the last credit is spent', async () => {
    const { sendRequest } = await createProlongFixture({ creditCount: 1 });
    expect(await sendRequest('same-gesture')).toEqual(await sendRequest('same-gesture'));
  });

  test('leaves the photo unchanged without a credit', async () => {
    const { sendRequest, readPhoto } = await createProlongFixture({ creditCount: 0 });
    const originalPhoto = await readPhoto();
    await expectRefusal(sendRequest(), 'noCredit');
    expect(await readPhoto()).toEqual(originalPhoto);
  });

  test(`spends nothing on a photo that is ${refusedAge} days old`, async () => {
    const { sendRequest, readCreditCount } = await createProlongFixture({ ageInDays: refusedAge });
    await expectRefusal(sendRequest(), refusalCode);
    expect(await readCreditCount()).toBe(2);
  });

  test("refuses another member's photo", async () => {
    const { server, photoId } = await createProlongFixture();
    const otherMember = await server.createMember();
    await expectRefusal(server.call(otherMember, operation, { photoId }), 'photoNotFound');
  });
});

test('refuses a second recovery', async () => {
  const { server, member, photoId } = await createPhotoFixture({ photoAgesInDays: [93] });
  await server.grantCredits(member, { recovers: 2 });
  await server.call(member, 'recoverPhoto', { photoId });
  server.clock.advanceTime(30 * DAY_MS);
  await expectRefusal(server.call(member, 'recoverPhoto', { photoId }), 'photoAlreadyRecovered');
});

test('gives the sixth slot to one of a simultaneous recovery and save', async () => {
  const { server, member, photoId, savePhoto } = await createPhotoFixture({
    photoAgesInDays: [93, 0, 0, 0, 0, 0],
  });
  await server.grantCredits(member, { recovers: 1 });
  const calls = [savePhoto(), server.call(member, 'recoverPhoto', { photoId })];
  expect(await countOutcomes(calls)).toEqual({ accepted: 1, freshPhotoLimit: 1 });
});
