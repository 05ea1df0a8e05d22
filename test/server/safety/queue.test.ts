import { createReport } from '@daylit/domain/safety/reports';
import { getReports } from '@daylit/functions/safety/collections';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { createModerator } from '../../support/createModerator';
import { createTestServer } from '../../support/createTestServer';
import { OPEN_CASES } from './safetyFixtures';

/** Report `case-N` has the Nth reason, and is newer than those before it. */
async function createQueue(reasons) {
  const server = createTestServer();
  const moderator = await createModerator(server);
  const batch = server.firestore.batch();
  reasons.forEach((reason, index) => {
    const identity = { id: `case-${index}`, reporterId: 'a', reportedId: 'b', reportedName: 'Bo' };
    const report = createReport(identity, { reason, text: '', createdAt: index });
    batch.set(getReports(server.context).doc(report.id), report);
  });
  await batch.commit();
  return async function listCaseIds(input = {}) {
    const page = await server.call(moderator, 'listCases', { ...OPEN_CASES, ...input });
    return { ids: page.items.map(({ id }) => id), cursor: page.nextCursor };
  };
}

test('orders open cases by severity, then oldest first', async () => {
  const listCaseIds = await createQueue(['other', 'scam', 'underage', 'scam']);
  expect((await listCaseIds()).ids).toEqual(['case-2', 'case-1', 'case-3', 'case-0']);
});

test('filters by reason', async () => {
  const listCaseIds = await createQueue(['other', 'scam']);
  expect((await listCaseIds({ reason: 'scam' })).ids).toEqual(['case-1']);
});

test('filters by state', async () => {
  const listCaseIds = await createQueue(['other']);
  expect((await listCaseIds({ state: 'actioned' })).ids).toEqual([]);
});

test('pages through every case once', async () => {
  const listCaseIds = await createQueue(range(50).map(() => 'scam'));
  const firstPage = await listCaseIds();
  const lastPage = await listCaseIds({ cursor: firstPage.cursor });
  expect([...firstPage.ids, ...lastPage.ids]).toEqual(range(50).map((index) => `case-${index}`));
  expect(lastPage.cursor).toBeNull();
});
