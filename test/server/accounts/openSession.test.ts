import { DAY_MS, HOUR_MS } from '@daylit/domain/time';
import { beforeEach, expect, test } from 'vitest';
import { createTestServer, type TestServer } from '../../support/createTestServer';

const NOON = Date.parse('2027-01-08T12:00:00Z');
let server: TestServer;
let member;

beforeEach(async () => {
  server = createTestServer();
  server.clock.setTime(NOON);
  member = await server.createMember();
});

const openSession = (timeZone = 'Europe/Lisbon') =>
  server.call(member, 'openSession', { timeZone });
const readCard = () => server.readDocument(`cards/${member.id}`);

test('records the local date and the time of a later visit', async () => {
  server.clock.advanceTime(DAY_MS);
  await openSession();
  expect(await server.readDocument(`users/${member.id}`)).toMatchObject({
    activeDates: ['2027-01-08', '2027-01-09'],
    lastActiveAt: NOON + DAY_MS,
  });
});

test('carries a later visit into the ranking', async () => {
  server.clock.advanceTime(DAY_MS);
  await openSession();
  expect((await readCard()).candidate.lastActiveAt).toBe(NOON + DAY_MS);
});

test('does not rewrite the card when lastActiveAt is unchanged', async () => {
  const { revision } = await readCard();
  server.clock.advanceTime(HOUR_MS);
  await openSession('Pacific/Auckland');
  expect((await readCard()).revision).toBe(revision);
});
