import { getDirectedPairId, getMatchId } from '@daylit/domain/model/matching';
import { writeBlockExclusion } from '@daylit/functions/discovery/seenLists';
import { syncMemberIndex } from '@daylit/functions/discovery/syncMemberIndex';
import { endMatch } from '@daylit/functions/matches/endMatch';
import { range } from 'es-toolkit';

export function createMembers(server, count, options = {}) {
  return Promise.all(range(count).map(() => server.createMember(options)));
}

export async function readDeckIds(server, viewer, input = {}) {
  const { cards } = await server.call(viewer, 'getDeck', input);
  return cards.map((card) => card.id);
}

export function sendSwipe(server, from, to, kind, options = {}) {
  return server.call(from, 'sendSwipe', { toId: to.id, kind }, options);
}

export async function updateMember(server, member, changes) {
  await server.collections.users.doc(member.id).update(changes);
  await syncMemberIndex(server.context, member.id);
}

export async function blockMember(server, blocker, blocked) {
  const block = { blockerId: blocker.id, blockedId: blocked.id, createdAt: server.clock.getTime() };
  const batch = server.firestore.batch();
  batch.set(server.collections.blocks.doc(getDirectedPairId(blocker.id, blocked.id)), block);
  writeBlockExclusion(server.context, batch, block, 'add');
  await batch.commit();
  await endMatch(server.context, getMatchId(blocker.id, blocked.id), blocker.id);
}
