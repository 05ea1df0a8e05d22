import { DAY_MS } from '@daylit/domain/time';
import { beforeEach, describe, expect, test } from 'vitest';
import { createTestServer } from '../../support/createTestServer';
import { expectRefusal } from '../../support/expectRefusal';
import { createMembers, readDeckIds, sendSwipe } from './discoveryHelpers';

const FIRST_GESTURE = { operationId: 'first-gesture' };

let server, viewer, member;

beforeEach(async () => {
  server = createTestServer();
  [viewer, member] = await createMembers(server, 2);
});

const readSwipe = () => server.readDocument(`swipes/${viewer.id}_${member.id}`);
const readLikesToday = async () => (await server.readDocument(`balances/${viewer.id}`)).likesToday;

test('a replayed like is charged once', async () => {
  await Promise.all([1, 2, 3].map(() => sendSwipe(server, viewer, member, 'like', FIRST_GESTURE)));
  expect(await readLikesToday()).toBe(1);
});

test('a like over the allowance stores nothing', async () => {
  await server.collections.balances.doc(viewer.id).update({ likesToday: 25 });
  await expectRefusal(sendSwipe(server, viewer, member, 'like'), 'noLikesLeft');
  expect(await readSwipe()).toBeUndefined();
});

test('a second swipe cannot replace the first', async () => {
  await sendSwipe(server, viewer, member, 'pass');
  await expectRefusal(sendSwipe(server, viewer, member, 'like'), 'alreadySwiped');
});

test('a member cannot swipe on themselves', async () => {
  await expectRefusal(sendSwipe(server, viewer, viewer, 'like'), 'memberUnavailable');
});

test('a member without a live photo cannot swipe', async () => {
  const hiddenMember = await server.createMember({ photoAgesInDays: [90] });
  await expectRefusal(sendSwipe(server, hiddenMember, member, 'pass'), 'noLivePhoto');
});

test('a deck leaves out the ids that the client excludes', async () => {
  expect(await readDeckIds(server, viewer, { excludedIds: [member.id] })).toEqual([]);
});

test('a replay creates the match that an interrupted attempt did not', async () => {
  await sendSwipe(server, member, viewer, 'like');
  const { matchId } = await sendSwipe(server, viewer, member, 'like', FIRST_GESTURE);
  await server.collections.matches.doc(matchId).delete();
  await server.collections.swipes.doc(`${viewer.id}_${member.id}`).update({ matched: false });

  await sendSwipe(server, viewer, member, 'like', FIRST_GESTURE);

  expect(await server.readDocument(`matches/${matchId}`)).toMatchObject({ state: 'active' });
});

test('acknowledging a match leaves it unseen for the other member', async () => {
  const matchId = await server.createMatch(viewer, member, { isAcknowledged: false });
  await server.call(viewer, 'acknowledgeMatch', { matchId });
  expect((await server.readDocument(`matches/${matchId}`)).unseenBy).toEqual([member.id]);
});

test('a replayed super like sends one push', async () => {
  await server.call(member, 'registerPushToken', { token: 'device' });
  await sendSwipe(server, viewer, member, 'super', FIRST_GESTURE);
  await sendSwipe(server, viewer, member, 'super', FIRST_GESTURE);
  expect(server.pushSender.sent.map(({ message }) => message.kind)).toEqual(['superLike']);
});

test('a super like sends no push to a member who has already passed on its sender', async () => {
  await server.call(member, 'registerPushToken', { token: 'device' });
  await sendSwipe(server, member, viewer, 'pass');
  await sendSwipe(server, viewer, member, 'super');

  expect(server.pushSender.sent).toEqual([]);
});

describe('a rewind', () => {
  beforeEach(() => server.grantPlus(viewer));

  test('returns the card and a like spent that day', async () => {
    await server.collections.entitlements.doc(viewer.id).delete();
    await sendSwipe(server, viewer, member, 'like');
    await server.grantPlus(viewer);

    const { card } = await server.call(viewer, 'rewindSwipe');

    expect(card.id).toBe(member.id);
    expect(await readLikesToday()).toBe(0);
  });

  test('does not return a like spent on an earlier day', async () => {
    await server.collections.entitlements.doc(viewer.id).delete();
    await sendSwipe(server, viewer, member, 'like');
    server.clock.advanceTime(2 * DAY_MS);
    await sendSwipe(server, viewer, await server.createMember(), 'pass');
    await server.grantPlus(viewer);

    await server.call(viewer, 'rewindSwipe');
    await server.call(viewer, 'rewindSwipe');

    expect(await readLikesToday()).toBe(0);
  });

  test('withdraws the like from Liked you', async () => {
    await sendSwipe(server, viewer, member, 'like');
    await server.call(viewer, 'rewindSwipe');
    expect((await server.call(member, 'countLikedYou')).count).toBe(0);
  });

  test('between a pass and a like ends as a like, even when the pass is replayed', async () => {
    await sendSwipe(server, viewer, member, 'pass', FIRST_GESTURE);
    await server.call(viewer, 'rewindSwipe');
    await sendSwipe(server, viewer, member, 'pass', FIRST_GESTURE);
    await sendSwipe(server, viewer, member, 'like');
    expect(await readSwipe()).toMatchObject({ kind: 'like', rewound: false });
  });

  test('that is replayed undoes one swipe', async () => {
    await sendSwipe(server, viewer, member, 'pass');
    await sendSwipe(server, viewer, await server.createMember(), 'pass');
    await server.call(viewer, 'rewindSwipe', {}, FIRST_GESTURE);
    await server.call(viewer, 'rewindSwipe', {}, FIRST_GESTURE);
    expect((await readSwipe()).rewound).toBe(false);
  });

  test('is refused when the latest swipe is not the expected one', async () => {
    await sendSwipe(server, viewer, member, 'pass');
    await expectRefusal(server.call(viewer, 'rewindSwipe', { toId: 'other' }), 'nothingToRewind');
  });

  test('stops at a super like', async () => {
    await sendSwipe(server, viewer, member, 'super');
    await expectRefusal(server.call(viewer, 'rewindSwipe'), 'rewindAfterSuperLike');
  });

  test('stops at a match', async () => {
    await server.createMatch(viewer, member);
    await expectRefusal(server.call(viewer, 'rewindSwipe'), 'rewindAfterMatch');
  });
});
