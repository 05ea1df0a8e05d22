import { CHAT_LIMITS } from '@daylit/domain/limits/chat';
import { DAY_MS } from '@daylit/domain/time';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { createTestServer } from '../../support/createTestServer';
import { expectRefusal } from '../../support/expectRefusal';
import { createMemberWithHistory } from './memberWithHistory';

/** The names of the collections in which a document's id or content contains one of `values`. */
async function findCollectionsContaining(server, values) {
  const names = [];
  for (const collection of await server.firestore.listCollections()) {
    const { docs } = await collection.get();
    const content = JSON.stringify(docs.map((document) => [document.id, document.data()]));
    if (values.some((value) => content.includes(value))) names.push(collection.id);
  }
  return names;
}

async function hasAuthAccount(server, uid) {
  return (await server.auth.getUsers([{ uid }])).users.length > 0;
}

describe.each([
  ['a deletion', (server, member) => server.call(member, 'deleteAccount')],
  [
    'a deletion that was cut off and resumed',
    async (server, member) => {
      server.mediaStore.failNext('remove');
      await server.call(member, 'deleteAccount');
      expect(await server.readDocument(`users/${member.id}`)).toMatchObject({ status: 'deleted' });
      await server.runJob('resumeDeletions');
    },
  ],
])('after %s', (_case, deleteMember) => {
  let server, member, peer, matchId, imageIds;

  beforeAll(async () => {
    ({ server, member, peer, matchId } = await createMemberWithHistory());
    imageIds = [...member.photoIds, ...member.uploadIds];
    expect(listOwnFiles()).toHaveLength(4);
    await deleteMember(server, member);
  });

  function listOwnFiles() {
    return [...server.mediaStore.files.keys()].filter((path) =>
      imageIds.some((id) => path.includes(id)),
    );
  }

  test('no collection holds the name, bio, address or an image id', async () => {
    const values = [member.name, 'Collects typewriters', member.email, ...imageIds];
    expect(await findCollectionsContaining(server, values)).toEqual([]);
  });

  test('only the ended conversation holds the user id', async () => {
    expect(await findCollectionsContaining(server, [member.id])).toEqual(['matches', 'messages']);
  });

  test('the media store holds no file of the member', () => {
    expect(listOwnFiles()).toEqual([]);
  });

  test('the sign-in is gone', async () => {
    expect(await hasAuthAccount(server, member.id)).toBe(false);
  });

  test('a token that is still valid is refused', async () => {
    await expectRefusal(server.call(member, 'getDeck'), 'profileRequired');
  });

  test('the match has ended for the other member', async () => {
    expect(await server.readDocument(`matches/${matchId}`)).toMatchObject({
      state: 'unmatched',
      listedFor: [peer.id],
    });
  });

  test('nothing holds the user id once the retention period has passed', async () => {
    server.clock.advanceTime(CHAT_LIMITS.endedMatchRetentionMs + DAY_MS);
    await server.runJob('purgeEndedConversations');
    expect(await findCollectionsContaining(server, [member.id])).toEqual([]);
  });
});

test.each([
  ['a phone number', { phoneNumber: '+351912345678' }],
  ['Google', { providerToLink: { providerId: 'google.com', uid: 'provider-subject' } }],
  ['Apple', { providerToLink: { providerId: 'apple.com', uid: 'provider-subject' } }],
])('a deletion leaves nothing of a member who signs in with %s', async (_method, signIn) => {
  const server = createTestServer();
  const member = await server.createMember();
  await server.auth.updateUser(member.id, signIn);

  await server.call(member, 'deleteAccount');

  expect(await hasAuthAccount(server, member.id)).toBe(false);
  expect(
    await findCollectionsContaining(server, [member.id, '912345678', 'provider-subject']),
  ).toEqual([]);
});

test('an account without a profile can be deleted', async () => {
  const server = createTestServer();
  const account = await server.createAccount();
  await server.call(account, 'deleteAccount');
  expect(await hasAuthAccount(server, account.id)).toBe(false);
});

test('a deletion that outlasts the reply timeout is accepted and stays pending', async () => {
  const server = createTestServer();
  const member = await server.createMember();
  const replyTimeout = new AbortController();
  vi.spyOn(AbortSignal, 'timeout').mockReturnValue(replyTimeout.signal);
  vi.spyOn(server.mediaStore, 'remove').mockImplementation(
    () => new Promise(() => replyTimeout.abort()),
  );

  await server.call(member, 'deleteAccount');

  expect(await server.readDocument(`pendingDeletions/${member.id}`)).toBeDefined();
});

test('a profile cannot be created while a deletion of its account is pending', async () => {
  const server = createTestServer();
  await server.firestore.doc('pendingDeletions/maya').set({ requestedAt: 0 });

  await expectRefusal(server.createMember({ id: 'maya' }), 'deletionPending');
});
