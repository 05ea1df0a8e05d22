import { DISCOVERY_LIMITS } from '@daylit/domain/limits/discovery';
import { POWER_UPS } from '@daylit/domain/model/billing';
import { getDirectedPairId, getMatchId, isActiveLike } from '@daylit/domain/model/matching';
import { isPhotoLive } from '@daylit/domain/photos/photoLife';
import { getGameSolutions } from '@daylit/functions/chat/collections';
import { readQuery } from '@daylit/functions/core/documents';
import { rebuildIndex } from '@daylit/functions/discovery/rebuildIndex';
import { getThumbnailPath } from '@daylit/functions/photos/imageLinks';
import { getReportEvidence } from '@daylit/functions/safety/collections';
import { difference, differenceWith, isEqual, keyBy, pick } from 'es-toolkit';
import { inspect } from 'node:util';
import { rankByBruteForce } from '../support/deckOracle';
import { readIndexContents } from '../support/readIndexContents';
import type { Simulation } from './simulation';

// Each function returns one line per violation of its invariant.

const SAMPLED_DECK_COUNT = 30;

function describeMismatch(subject: string, actual: unknown, expected: unknown) {
  return isEqual(actual, expected)
    ? []
    : [`${subject} is ${inspect(actual)}, expected ${inspect(expected)}`];
}

export async function findBalanceViolations({ server, members }: Simulation) {
  const balances = keyBy(await readQuery(server.collections.balances), ({ userId }) => userId);
  return members.flatMap(({ id, isDeleted, ledger }) => {
    const balance = balances[id];
    if (isDeleted) return describeMismatch(`balances/${id}`, balance, undefined);
    return describeMismatch(
      `balances/${id}`,
      pick(balance, [...POWER_UPS, 'likesToday', 'superLikesToday']),
      {
        ...Object.fromEntries(POWER_UPS.map((powerUp) => [powerUp, ledger.countCredits(powerUp)])),
        ...ledger.getDailySpending(balance.likesResetAt - 1),
      },
    );
  });
}

/** By match id: the time of the later of the two likes. */
async function readMutualLikeTimes({ server }: Simulation) {
  const likes = (await readQuery(server.collections.swipes)).filter(isActiveLike);
  const likesById = keyBy(likes, ({ id }) => id);
  const times = new Map<string, number>();
  for (const { fromId, toId, createdAt } of likes) {
    const reverseLike = likesById[getDirectedPairId(toId, fromId)];
    if (reverseLike)
      times.set(getMatchId(fromId, toId), Math.max(createdAt, reverseLike.createdAt));
  }
  return times;
}

export async function findMatchViolations(simulation: Simulation) {
  const { server, matchVetoes, purgeableMatchIds } = simulation;
  const mutualLikeTimes = await readMutualLikeTimes(simulation);
  const matches = keyBy(await readQuery(server.collections.matches), ({ id }) => id);
  const users = keyBy(await readQuery(server.collections.users), ({ id }) => id);
  const blocks = await readQuery(server.collections.blocks);
  const blockedMatchIds = new Set(
    blocks.map((block) => getMatchId(block.blockerId, block.blockedId)),
  );

  const violations: string[] = [];
  for (const [matchId, likedAt] of mutualLikeTimes) {
    const isVetoed = matchVetoes.some(
      ({ subjectId, time }) => time === likedAt && matchId.includes(subjectId),
    );
    if (!matches[matchId] && !isVetoed && !purgeableMatchIds.has(matchId)) {
      violations.push(`The mutual like ${matchId} has no match`);
    }
  }
  for (const { id, userIds, state } of Object.values(matches)) {
    const statuses = userIds.map((userId) => users[userId]?.status ?? 'deleted');
    const mustHaveEnded =
      blockedMatchIds.has(id) || statuses.includes('banned') || statuses.includes('deleted');
    if (id !== getMatchId(...userIds)) violations.push(`matches/${id} is not under its pair's id`);
    if (!mutualLikeTimes.has(id) && !statuses.includes('deleted')) {
      violations.push(`matches/${id} does not have two standing likes`);
    }
    if (state === 'active' && mustHaveEnded)
      violations.push(`matches/${id} is active after a block, ban or deletion`);
  }
  return violations;
}

export async function findFileViolations({ server }: Simulation) {
  const { context, collections, mediaStore } = server;
  const images = [
    ...(await readQuery(collections.freshPhotos)).filter(({ state }) => state !== 'removed'),
    ...(await readQuery(collections.uploads)),
    ...(await readQuery(getGameSolutions(context))).flatMap(({ photo }) => photo ?? []),
    ...(await readQuery(getReportEvidence(context))).flatMap((evidence) => evidence.images),
  ];
  const expectedPaths = images.flatMap(({ storagePath }) => [
    storagePath,
    getThumbnailPath(storagePath),
  ]);
  const storedPaths = [...mediaStore.files.keys()];
  return [
    ...difference(storedPaths, expectedPaths).map((path) => `The file ${path} has no record`),
    ...difference(expectedPaths, storedPaths).map((path) => `The record of ${path} has no file`),
  ];
}

/** Rebuilds the index, which repairs whatever it reports. */
export async function findIndexViolations({ server: { context } }: Simulation) {
  const readItems = async () => Object.values(await readIndexContents(context)).flat();
  const storedItems = await readItems();
  await rebuildIndex(context);
  const rebuiltItems = await readItems();
  const formatItem = (item: unknown) => inspect(item, { depth: null });
  return [
    ...differenceWith(storedItems, rebuiltItems, isEqual).map(
      (item) => `Only before the rebuild: ${formatItem(item)}`,
    ),
    ...differenceWith(rebuiltItems, storedItems, isEqual).map(
      (item) => `Only after the rebuild: ${formatItem(item)}`,
    ),
  ];
}

export async function findDeckViolations({ server }: Simulation) {
  const { collections } = server;
  const now = server.clock.getTime();
  const source = {
    users: await readQuery(collections.users),
    freshPhotos: await readQuery(collections.freshPhotos),
    earnedBadges: await readQuery(collections.earnedBadges),
    entitlements: await readQuery(collections.entitlements),
    boosts: await readQuery(collections.boosts),
    swipes: await readQuery(collections.swipes),
    blocks: await readQuery(collections.blocks),
  };
  const livePhotos = source.freshPhotos.filter((photo) => isPhotoLive(photo, now));
  const viewers = source.users
    .filter(
      ({ id, status }) => status === 'active' && livePhotos.some(({ userId }) => userId === id),
    )
    .slice(0, SAMPLED_DECK_COUNT);
  if (viewers.length === 0) return ['No member can request a deck'];

  const violations: string[] = [];
  for (const viewer of viewers) {
    const { cards } = await server.call(viewer, 'getDeck');
    const expectedIds = rankByBruteForce(source, viewer, now).slice(0, DISCOVERY_LIMITS.deckSize);
    violations.push(
      ...describeMismatch(
        `The deck of ${viewer.id}`,
        cards.map(({ id }) => id),
        expectedIds,
      ),
    );
  }
  return violations;
}
