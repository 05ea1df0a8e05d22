import { DAY_MS } from '@daylit/domain/time';
import { earnedBadgeJobs } from '@daylit/functions/badges/jobs';
import { readQuery } from '@daylit/functions/core/documents';
import { beforeEach, expect, test } from 'vitest';
import { createMatchedPair, storeConversation } from '../../support/chatFixtures';
import { createTestServer } from '../../support/createTestServer';
import { expectRefusal } from '../../support/expectRefusal';
import { sendSwipe } from '../discovery/discoveryHelpers';

let server;

beforeEach(() => {
  server = createTestServer();
  server.clock.setTime(Date.parse('2027-01-08T12:00:00Z'));
});

const runNight = () => server.runJob('recomputeEarnedBadges');
const readLevels = async ({ id }) => (await server.readDocument(`cards/${id}`)).earnedLevels;

/** Sam answers Maya's first message, and she has not yet answered his. */
async function createAnsweredConversation() {
  const { sam, maya, matchId } = await createMatchedPair(server);
  await storeConversation(
    server,
    matchId,
    [
      [maya, 'Hello'],
      [sam, 'Hi'],
    ],
    server.clock.getTime(),
  );
  return { sam, maya };
}

test('100 active nights reach level 3', async () => {
  const member = await server.createMember();
  for (let night = 0; night < 100; night++) {
    await server.call(member, 'openSession', { timeZone: 'Europe/Lisbon' });
    await runNight();
    server.clock.advanceTime(DAY_MS);
  }
  expect(await readLevels(member)).toEqual({ active: 3, respectful: 3, engaged: 0 });
});

test('a timely reply earns Engaged, which the other member sees on the card', async () => {
  const { sam, maya } = await createAnsweredConversation();
  await runNight();
  const { card } = await server.call(maya, 'getProfile', { userId: sam.id });
  expect(card.earnedLevels.engaged).toBe(1);
});

test('the progress shows the replies that the night would count', async () => {
  const { sam } = await createAnsweredConversation();
  const { replies } = await server.call(sam, 'getBadgeProgress');
  expect(replies).toEqual({ conversationCount: 1, timelyReplyCount: 1 });
});

test('one earned level allows 30 likes', async () => {
  const { sam } = await createAnsweredConversation();
  await runNight();
  await server.collections.balances.doc(sam.id).update({ likesToday: 29 });

  await sendSwipe(server, sam, await server.createMember(), 'like');

  await expectRefusal(sendSwipe(server, sam, await server.createMember(), 'like'), 'noLikesLeft');
});

test('a night that is run again without its checkpoint changes nothing', async () => {
  await createAnsweredConversation();
  await runNight();
  const expectedBadges = await readQuery(server.collections.earnedBadges);
  await server.firestore.doc('jobCheckpoints/recomputeEarnedBadges').delete();

  await runNight();

  expect(await readQuery(server.collections.earnedBadges)).toEqual(expectedBadges);
});

test('a run that ran out of time resumes after its checkpoint', async () => {
  const earlier = await server.createMember({ id: 'a' });
  const cutOffContext = {
    ...server.context,
    now: server.clock.getTime(),
    hasTimeLeft: () => false,
  };
  await earnedBadgeJobs.recomputeEarnedBadges.run(cutOffContext);
  const later = await server.createMember({ id: 'b' });
  const activeDates = [4, 5, 6, 7, 8].map((day) => `2027-01-0${day}`);
  for (const { id } of [earlier, later])
    await server.collections.users.doc(id).update({ activeDates });

  await runNight();

  expect([(await readLevels(earlier)).active, (await readLevels(later)).active]).toEqual([0, 1]);
});
