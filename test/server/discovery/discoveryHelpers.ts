import { syncMemberIndex } from '@daylit/functions/discovery/syncMemberIndex';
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

export function blockMember(server, blocker, blocked, options = {}) {
  return server.call(blocker, 'blockMember', { userId: blocked.id, name: 'Robin' }, options);
}
