import { DAY_MS, MINUTE_MS } from '@daylit/domain/time';
import { assertFails } from '@firebase/rules-unit-testing';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createRulesEnvironment } from '../../support/createRulesEnvironment';
import { expectRefusal } from '../../support/expectRefusal';
import { createPhotoFixture } from './photoFixtures';

async function createPairFixture() {
  const {
    server,
    member: owner,
    photoId,
  } = await createPhotoFixture({ photoAgesInDays: [89, 0], uploadCount: 1 });
  const viewer = await server.createMember();
  const images = [
    { kind: 'freshPhoto', id: photoId },
    { kind: 'upload', id: owner.uploadIds[0] },
  ];
  const renewLinks = async (requester = viewer) =>
    (await server.call(requester, 'renewImageLinks', { images })).images;

  return {
    server,
    owner,
    viewer,
    renewLinks,
    listLinkedKinds: async (requester = viewer) =>
      (await renewLinks(requester)).map(({ kind }) => kind),
    getAlbum: () => server.call(viewer, 'getMemberAlbum', { userId: owner.id }),
    async queryUploadsThroughRules() {
      const environment = await createRulesEnvironment(server.projectId);
      onTestFinished(() => environment.cleanup());
      const firestore = environment.authenticatedContext(viewer.id).firestore();
      return firestore.collection('uploads').where('userId', '==', owner.id).get();
    },
  };
}

describe('fresh photo links', () => {
  test('expire after five minutes', async () => {
    const { server, renewLinks } = await createPairFixture();
    const [{ links }] = await renewLinks();
    expect(links.expiresAt).toBe(server.clock.getTime() + 5 * MINUTE_MS);
  });

  test('are issued only to the owner once the photo has expired', async () => {
    const { server, owner, listLinkedKinds } = await createPairFixture();
    server.clock.advanceTime(DAY_MS);
    expect(await listLinkedKinds()).toEqual([]);
    expect(await listLinkedKinds(owner)).toContain('freshPhoto');
  });

  test('are not issued for an incognito member', async () => {
    const { server, owner, listLinkedKinds } = await createPairFixture();
    await server.collections.users.doc(owner.id).update({ incognito: true });
    await server.grantPlus(owner);
    expect(await listLinkedKinds()).toEqual([]);
  });
});

describe('an album', () => {
  test('is closed before a match', async () => {
    const pair = await createPairFixture();
    await pair.server.call(pair.owner, 'sendSwipe', { toId: pair.viewer.id, kind: 'like' });

    await expectRefusal(pair.getAlbum(), 'albumLocked');
    expect(await pair.listLinkedKinds()).toEqual(['freshPhoto']);
    await assertFails(pair.queryUploadsThroughRules());
  });

  test('is open to a match, also after every fresh photo has expired', async () => {
    const pair = await createPairFixture();
    await pair.server.createMatch(pair.owner, pair.viewer);
    pair.server.clock.advanceTime(400 * DAY_MS);

    expect((await pair.getAlbum()).uploads).toHaveLength(1);
    expect(await pair.listLinkedKinds()).toEqual(['upload']);
    expect((await pair.queryUploadsThroughRules()).size).toBe(1);
  });

  test.each([
    ['owner', 'unmatchMember', 'viewer'],
    ['viewer', 'unmatchMember', 'owner'],
    ['owner', 'blockMember', 'viewer'],
    ['viewer', 'blockMember', 'owner'],
  ] as const)('is closed after the %s calls %s', async (actor, operation, target) => {
    const pair = await createPairFixture();
    await pair.server.createMatch(pair.owner, pair.viewer);

    await pair.server.call(pair[actor], operation, {
      userId: pair[target].id,
      name: pair[target].name,
    });

    await expectRefusal(pair.getAlbum(), 'albumLocked');
    expect(await pair.listLinkedKinds()).toEqual([]);
    await assertFails(pair.queryUploadsThroughRules());
  });
});
