import { DAY_MS } from '@daylit/domain/time';
import { describe, expect, test } from 'vitest';
import {
  BAN,
  createCase,
  createConversation,
  createPair,
  decideCase,
  DISMISS,
  fileReport,
  getCase,
  readReports,
  readStatus,
  reverseDecision,
  SUSPEND,
  WARN,
} from './safetyFixtures';

/** Signs up again with the address of the deleted `target`. */
function rejoinTarget({ server, target }) {
  return server.createMember({ email: target.email, photoAgesInDays: [] });
}

function deleteTarget({ server, target }) {
  return server.call(target, 'deleteAccount');
}

describe('rejoining after a deletion', () => {
  test.each([
    { title: 'keeps a ban for years', verdict: BAN, days: 1000, expected: 'banned' },
    { title: 'keeps a running suspension', verdict: SUSPEND, days: 6, expected: 'suspended' },
    { title: 'drops an ended suspension', verdict: SUSPEND, days: 7, expected: 'active' },
  ])('$title', async ({ verdict, days, expected }) => {
    const fixture = await createCase();
    await decideCase(fixture, verdict);
    await deleteTarget(fixture);
    fixture.server.clock.advanceTime(days * DAY_MS);
    expect(await readStatus(fixture.server, await rejoinTarget(fixture))).toBe(expected);
  });

  test('keeps a ban through a second deletion', async () => {
    const fixture = await createCase();
    await decideCase(fixture, BAN);
    await deleteTarget(fixture);
    await deleteTarget({ ...fixture, target: await rejoinTarget(fixture) });
    fixture.server.clock.advanceTime(1000 * DAY_MS);
    expect(await readStatus(fixture.server, await rejoinTarget(fixture))).toBe('banned');
  });

  test('drops a ban that was reversed after the deletion', async () => {
    const fixture = await createCase();
    await decideCase(fixture, BAN);
    await deleteTarget(fixture);
    await reverseDecision(fixture);
    expect(await readStatus(fixture.server, await rejoinTarget(fixture))).toBe('active');
  });

  test.each([
    { title: 'inherits an open case within 90 days', days: 89, expected: 'banned' },
    { title: 'inherits no open case after 90 days', days: 90, expected: 'active' },
  ])('$title', async ({ days, expected }) => {
    const fixture = await createCase();
    await deleteTarget(fixture);
    fixture.server.clock.advanceTime(days * DAY_MS);
    const rejoinedMember = await rejoinTarget(fixture);
    await decideCase(fixture, BAN);
    expect(await readStatus(fixture.server, rejoinedMember)).toBe(expected);
  });

  test('inherits a later report about a conversation of the deleted account', async () => {
    const pair = await createPair();
    await createConversation(pair, ['A threat']);
    await deleteTarget(pair);
    const rejoinedMember = await rejoinTarget(pair);
    await decideCase({ ...pair, reportId: await fileReport(pair) }, BAN);
    expect(await readStatus(pair.server, rejoinedMember)).toBe('banned');
  });
});

describe.each(['reporter', 'target'])('the deletion of the %s', (party) => {
  test('removes their id and name from the case', async () => {
    const fixture = await createCase({ text: 'declan said “Shut up, Maya”' });
    const { server, [party]: member } = fixture;
    await decideCase(fixture, WARN);
    await server.call(member, 'deleteAccount');
    const caseText = JSON.stringify([await readReports(server), await getCase(fixture)]);
    expect(caseText).toContain('Shut up');
    expect(caseText).not.toMatch(new RegExp(`${member.id}|${member.name}`, 'i'));
  });

  test('keeps the text evidence only until the case closes', async () => {
    const pair = await createPair();
    await createConversation(pair, ['A threat']);
    const fixture = { ...pair, reportId: await fileReport(pair) };
    await pair.server.call(pair[party], 'deleteAccount');
    expect((await getCase(fixture)).evidence.messages).toMatchObject([{ text: 'A threat' }]);
    await decideCase(fixture, DISMISS);
    expect((await getCase(fixture)).evidence).toBeNull();
  });

  test('leaves them no notice of a later decision', async () => {
    const fixture = await createCase();
    await fixture.server.call(fixture[party], 'deleteAccount');
    await decideCase(fixture, WARN);
    const notices = await fixture.server.firestore.collection('notices').get();
    const otherParty = party === 'target' ? fixture.reporter : fixture.target;
    expect(notices.docs.map((notice) => notice.get('userId'))).toEqual([otherParty.id]);
  });
});
