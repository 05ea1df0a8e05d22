import { getMatchId } from '@daylit/domain/model/matching';
import { chunk } from 'es-toolkit';
import { beforeAll, expect, test } from 'vitest';
import { createTestServer } from '../../support/createTestServer';
import { blockMember, createMembers, sendSwipe } from './discoveryHelpers';
import { countOutcomes } from '../countOutcomes';

const RACE_COUNT = 15;

let server, members;

// The tests share the members, and each uses pairs of its own.
beforeAll(async () => {
  server = createTestServer();
  members = await createMembers(server, 100);
});

function listPairs(indexDistance) {
  return members
    .slice(0, RACE_COUNT)
    .map((member, index) => [member, members[index + indexDistance]]);
}

const readMatch = (first, second) =>
  server.readDocument(`matches/${getMatchId(first.id, second.id)}`);

test('50 pairs of simultaneous likes make 50 matches', async () => {
  const pairs = chunk(members, 2);

  await Promise.all(
    pairs.flatMap(([first, second]) => [
      sendSwipe(server, first, second, 'like'),
      sendSwipe(server, second, first, 'like'),
    ]),
  );

  const matches = await Promise.all(pairs.map(([first, second]) => readMatch(first, second)));
  expect(matches.filter((match) => match?.state === 'active')).toHaveLength(50);
});

test('40 simultaneous likes on an allowance of 25 store 25', async () => {
  const liker = await server.createMember();

  const outcomes = await countOutcomes(
    members.slice(0, 40).map((member) => sendSwipe(server, liker, member, 'like')),
  );

  expect((await server.collections.swipes.where('fromId', '==', liker.id).get()).size).toBe(25);
  expect(outcomes).toEqual({ accepted: 25, noLikesLeft: 15 });
});

test("a rewind racing the other's like never leaves a match on a withdrawn like", async () => {
  for (const [rewinder, peer] of listPairs(20)) {
    await server.grantPlus(rewinder);
    await sendSwipe(server, rewinder, peer, 'like');

    await countOutcomes([
      sendSwipe(server, peer, rewinder, 'like'),
      server.call(rewinder, 'rewindSwipe'),
    ]);

    const { rewound } = await server.readDocument(`swipes/${rewinder.id}_${peer.id}`);
    expect((await readMatch(rewinder, peer)) === undefined).toBe(rewound);
  }
});

test("a block racing the other's like never leaves an active match", async () => {
  for (const [blocker, peer] of listPairs(40)) {
    await sendSwipe(server, blocker, peer, 'like');

    await countOutcomes([
      sendSwipe(server, peer, blocker, 'like'),
      blockMember(server, blocker, peer),
    ]);

    expect((await readMatch(blocker, peer))?.state).not.toBe('active');
  }
});
