import { moderationOperations } from '@daylit/domain/contract/moderation';
import { OPERATIONS } from '@daylit/domain/contract/operations';
import { MAX_REQUEST_BYTES } from '@daylit/domain/limits/requests';
import { createRouterCallable } from '@daylit/functions/core/callable';
import { assertFormatVersion } from '@daylit/functions/core/formatVersion';
import { executeOperation } from '@daylit/functions/core/router';
import { beforeAll, expect, test } from 'vitest';
import { createTestServer } from '../../support/createTestServer';
import { expectRefusal } from '../../support/expectRefusal';

let server;

beforeAll(() => {
  server = createTestServer();
});

function listOperations(...accessLevels) {
  return Object.keys(OPERATIONS).filter((name) => accessLevels.includes(OPERATIONS[name].access));
}

async function createMemberWithStatus(status) {
  const member = await server.createMember();
  await server.collections.users.doc(member.id).update({ status });
  return member;
}

test.each([
  [
    'a signed-out caller',
    ['account', 'member', 'active', 'moderator'],
    'signInRequired',
    () => null,
  ],
  [
    'an account without a profile',
    ['member', 'active'],
    'profileRequired',
    () => server.createAccount(),
  ],
  ['a member without the role', ['moderator'], 'moderatorRequired', () => server.createMember()],
  ['a suspended member', ['active'], 'accountSuspended', () => createMemberWithStatus('suspended')],
  ['a banned member', ['active'], 'accountBanned', () => createMemberWithStatus('banned')],
  [
    'a deleted member',
    ['member', 'active'],
    'profileRequired',
    () => createMemberWithStatus('deleted'),
  ],
])(
  '%s is refused every operation of access %j',
  async (_caller, accessLevels, code, createCaller) => {
    const caller = await createCaller();
    for (const operation of listOperations(...accessLevels)) {
      await expectRefusal(server.call(caller, operation), code);
    }
  },
);

test('every operation of the moderation callable needs the moderator role', () => {
  expect(listOperations('moderator')).toEqual(Object.keys(moderationOperations));
});

test.each(['noSuchOperation', 'constructor'])(
  'the operation name %s is refused',
  async (operation) => {
    await expectRefusal(server.call(null, operation), 'unknownOperation');
  },
);

test('an operation is refused on a callable other than its own', async () => {
  const request = { operation: 'saveUpload', operationId: 'operation-1', input: {} };
  const caller = { userId: 'member', ipAddress: '127.0.0.1', router: 'api' };
  await expectRefusal(executeOperation(server.context, request, caller), 'unknownOperation');
});

test('an id that contains a path is refused', async () => {
  const member = await server.createMember();
  await expectRefusal(server.call(member, 'getProfile', { userId: 'a/b/c' }), 'invalidInput');
});

test('text that ends in half of an emoji is stored without it', async () => {
  const member = await server.createMember();
  await server.call(member, 'blockMember', { userId: 'other', name: 'Bo 🐝\ud83d' });

  expect((await server.call(member, 'listBlockedMembers')).members).toMatchObject([
    { name: 'Bo 🐝' },
  ]);
});

test.each(Object.entries(MAX_REQUEST_BYTES))(
  'the %s callable refuses a body over %i bytes',
  async (router, maxBytes) => {
    const callable = createRouterCallable(router, {}, async () => server.context);
    const reply = callable.run({ rawRequest: { rawBody: Buffer.alloc(maxBytes + 1) } });

    await expect(reply).rejects.toMatchObject({ details: { code: 'requestTooLarge' } });
  },
);

test('a call over the rate limit is refused until the stated time has passed', async () => {
  const member = await server.createMember();
  for (let count = 0; count < OPERATIONS.countLikedYou.rateLimit.maxCalls; count++) {
    await server.call(member, 'countLikedYou');
  }

  const { retryAfterMs } = await expectRefusal(server.call(member, 'countLikedYou'), 'rateLimited');
  server.clock.advanceTime(retryAfterMs);

  await expect(server.call(member, 'countLikedYou')).resolves.toMatchObject({ count: 0 });
});

test('an operation is refused as unavailable when its port is not supplied', async () => {
  await expectRefusal(createTestServer({ mediaStore: null }).createMember(), 'unavailable');
});

test('an empty database is stamped with the format version', async () => {
  const emptyServer = createTestServer();
  await assertFormatVersion(emptyServer.context);
  expect(await emptyServer.readDocument('meta/format')).toEqual({ version: 1 });
});

test('a database in another format version is rejected', async () => {
  await server.firestore.doc('meta/format').set({ version: 2 });
  await expect(assertFormatVersion(server.context)).rejects.toThrow('meta/format.version is 2');
});
