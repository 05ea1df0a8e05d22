import { describe, expect, test } from 'vitest';
import { createTestServer } from '../support/createTestServer';

describe('createTestServer', () => {
  test('isolates Firestore documents between servers', async () => {
    const [server, otherServer] = [createTestServer(), createTestServer()];
    const member = await server.createMember();
    expect(await server.readDocument(`users/${member.id}`)).toMatchObject({ id: member.id });
    expect(await otherServer.readDocument(`users/${member.id}`)).toBeUndefined();
  });

  test('isolates Auth accounts between servers', async () => {
    const [server, otherServer] = [createTestServer(), createTestServer()];
    const account = await server.createAccount();
    expect((await server.auth.getUser(account.id)).email).toBe(account.email);
    await expect(otherServer.auth.getUser(account.id)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  test('creates a match that both members have acknowledged', async () => {
    const server = createTestServer();
    const matchId = await server.createMatch(
      await server.createMember(),
      await server.createMember(),
    );
    expect(await server.readDocument(`matches/${matchId}`)).toMatchObject({
      state: 'active',
      unseenBy: [],
    });
  });
});
