import { range } from 'es-toolkit';
import { expect, test, vi } from 'vitest';
import { expectRefusal } from '../../support/expectRefusal';
import { blockMember, readDeckIds } from '../discovery/discoveryHelpers';
import { createPair, readReports } from './safetyFixtures';

function blockTarget({ server, reporter, target }, callOptions = {}) {
  return blockMember(server, reporter, target, callOptions);
}

function unblockTarget({ server, reporter, target }) {
  return server.call(reporter, 'unblockMember', { userId: target.id });
}

async function readBlockList({ server, reporter }) {
  return (await server.call(reporter, 'listBlockedMembers')).members;
}

function readBothDecks({ server, reporter, target }) {
  return Promise.all([readDeckIds(server, reporter), readDeckIds(server, target)]);
}

test('hides both members from each other, without a report', async () => {
  const pair = await createPair();
  await blockTarget(pair);
  expect(await readBothDecks(pair)).toEqual([[], []]);
  expect(await readReports(pair.server)).toEqual([]);
});

test('shows both members again after an unblock', async () => {
  const pair = await createPair();
  await blockTarget(pair);
  await unblockTarget(pair);
  expect(await readBothDecks(pair)).toEqual([[pair.target.id], [pair.reporter.id]]);
});

test('keeps the other member’s block after an unblock', async () => {
  const pair = await createPair();
  await blockTarget(pair);
  await blockTarget({ ...pair, reporter: pair.target, target: pair.reporter });
  await unblockTarget(pair);
  expect(await readBothDecks(pair)).toEqual([[], []]);
});

test('ends the match, and does not restore it on an unblock', async () => {
  const pair = await createPair();
  const matchId = await pair.server.createMatch(pair.reporter, pair.target);
  await blockTarget(pair);
  await unblockTarget(pair);
  expect(await pair.server.readDocument(`matches/${matchId}`)).toMatchObject({
    state: 'unmatched',
    listedFor: [pair.target.id],
  });
});

test('has ended the match when the request is interrupted after its first commit', async () => {
  const pair = await createPair();
  const { firestore } = pair.server;
  const matchId = await pair.server.createMatch(pair.reporter, pair.target);
  const batch = firestore.batch();
  const commitBatch = batch.commit.bind(batch);
  vi.spyOn(batch, 'commit').mockImplementation(async () => {
    await commitBatch();
    throw new Error('Interrupted');
  });
  vi.spyOn(firestore, 'batch').mockReturnValueOnce(batch);

  await expect(blockTarget(pair)).rejects.toThrow('Interrupted');

  expect((await pair.server.readDocument(`matches/${matchId}`)).state).toBe('unmatched');
});

test('ignores a block that is replayed after an unblock and a match', async () => {
  const pair = await createPair();
  await blockTarget(pair, { operationId: 'first-block' });
  await unblockTarget(pair);
  const matchId = await pair.server.createMatch(pair.reporter, pair.target);
  await blockTarget(pair, { operationId: 'first-block' });
  expect(await readBlockList(pair)).toEqual([]);
  expect(await pair.server.readDocument(`matches/${matchId}`)).toMatchObject({ state: 'active' });
});

test('pages the block list past a member who has since been unblocked', async () => {
  const { server, reporter } = await createPair();
  const targets = range(51).map((index) => ({ id: `unknown-${100 + index}` }));
  for (const target of targets) await blockTarget({ server, reporter, target });

  const { nextCursor: cursor } = await server.call(reporter, 'listBlockedMembers');
  await unblockTarget({ server, reporter, target: targets[49] });

  expect(await server.call(reporter, 'listBlockedMembers', { cursor })).toMatchObject({
    members: [{ userId: targets[50].id }],
    nextCursor: null,
  });
});

test('lists an unknown id exactly as it lists a member', async () => {
  const pair = await createPair();
  await blockTarget(pair);
  await blockTarget({ ...pair, target: { id: 'unknown' } });
  const [first, second] = await readBlockList(pair);
  expect(first).toEqual({ ...second, userId: first.userId });
});

test('refuses a block of oneself', async () => {
  const pair = await createPair();
  await expectRefusal(blockTarget({ ...pair, target: pair.reporter }), 'memberUnavailable');
});
