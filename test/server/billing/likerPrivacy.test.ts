import { assertFails } from '@firebase/rules-unit-testing';
import { expect, onTestFinished, test } from 'vitest';
import { createRulesEnvironment } from '../../support/createRulesEnvironment';
import { createTestServer } from '../../support/createTestServer';

async function createFreeMember() {
  const server = createTestServer();
  const [member, liker] = await Promise.all([server.createMember(), server.createMember()]);
  const environment = await createRulesEnvironment(server.projectId);
  onTestFinished(() => environment.cleanup());
  return {
    server,
    member,
    liker,
    client: environment.authenticatedContext(member.id).firestore(),
    receiveLike: () => server.call(liker, 'sendSwipe', { toId: member.id, kind: 'like' }),
  };
}

test('gives a free member a count and nothing else', async () => {
  const { server, member, receiveLike } = await createFreeMember();
  await receiveLike();
  expect(await server.call(member, 'countLikedYou')).toEqual({ count: 1, hasMore: false });
});

test('names the liker in no document that a free member can read', async () => {
  const { server, member, liker, client, receiveLike } = await createFreeMember();
  await receiveLike();
  const collections = await server.firestore.listCollections();
  const refs = await Promise.all(collections.map((collection) => collection.listDocuments()));
  const reads = await Promise.allSettled(refs.flat().map(({ path }) => client.doc(path).get()));
  const readableText = JSON.stringify(
    reads.map((read) => read.status === 'fulfilled' && [read.value.ref.path, read.value.data()]),
  );
  expect(readableText).toContain(`users/${member.id}`);
  expect(readableText).not.toContain(liker.id);
});

test('denies a query for the swipes aimed at the member', async () => {
  const { member, client, receiveLike } = await createFreeMember();
  await receiveLike();
  await assertFails(client.collection('swipes').where('toId', '==', member.id).get());
});
