import { describe, expect, test } from 'vitest';
import { grantModeratorRole } from '../../support/createModerator';
import { expectRefusal } from '../../support/expectRefusal';
import {
  createCase,
  decideCase,
  DISMISS,
  getCase,
  OPEN_CASES,
  reverseDecision,
  SUSPEND,
  WARN,
} from './safetyFixtures';

test('refuses a moderator on the first request after the role is revoked', async () => {
  const fixture = await createCase();
  await getCase(fixture);
  await fixture.server.collections.roles.doc(fixture.moderator.id).delete();
  await expectRefusal(getCase(fixture), 'moderatorRequired');
});

test('refuses a suspended moderator', async () => {
  const fixture = await createCase();
  const { server, target } = fixture;
  await grantModeratorRole(server, target.id);
  await decideCase(fixture, SUSPEND);
  await expectRefusal(server.call(target, 'countOpenCases'), 'accountSuspended');
});

test('does not identify the reporter to a moderator', async () => {
  const fixture = await createCase();
  expect(JSON.stringify(await getCase(fixture))).not.toMatch(
    new RegExp(`${fixture.reporter.id}|"Maya"`),
  );
});

describe.each(['reporter', 'target'])('a moderator who is the case’s %s', (party) => {
  async function createOwnCase() {
    const fixture = await createCase();
    await grantModeratorRole(fixture.server, fixture[party].id);
    return { ...fixture, moderator: fixture[party], otherModerator: fixture.moderator };
  }

  test('does not find it in the queue or its count', async () => {
    const { server, moderator } = await createOwnCase();
    expect((await server.call(moderator, 'listCases', OPEN_CASES)).items).toEqual([]);
    expect(await server.call(moderator, 'countOpenCases')).toEqual({ openCount: 0 });
  });

  test('cannot open, decide or reverse it', async () => {
    const fixture = await createOwnCase();
    await expectRefusal(getCase(fixture), 'caseUnavailable');
    await expectRefusal(decideCase(fixture, DISMISS), 'caseUnavailable');
    await expectRefusal(reverseDecision(fixture), 'caseUnavailable');
  });

  test('does not find it in the audit log', async () => {
    const fixture = await createOwnCase();
    await decideCase({ ...fixture, moderator: fixture.otherModerator }, WARN);
    const log = await fixture.server.call(fixture.moderator, 'listAuditLog', { cursor: null });
    expect(log.items).toEqual([]);
  });
});
