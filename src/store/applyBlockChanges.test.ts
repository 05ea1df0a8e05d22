import { expect, it } from 'vitest';
import { applyBlockChanges } from './applyBlockChanges';

const ANA = { userId: 'ana', name: 'Ana', blockedAt: 1 };

function createItem(type, { userId, name }) {
  return { type, input: { userId, name }, id: 'item', queuedAt: 5 };
}

it.each(['blockMember', 'reportMember'])('puts a queued %s first', (type) => {
  const bo = { userId: 'bo', name: 'Bo', blockedAt: 5 };
  expect(applyBlockChanges([ANA], [createItem(type, bo)])).toEqual([bo, ANA]);
});

it('lists a member once when the server already has the block', () => {
  expect(applyBlockChanges([ANA], [createItem('blockMember', ANA)])).toEqual([ANA]);
});

it('applies an unblock that is queued after the block', () => {
  const items = [createItem('blockMember', ANA), createItem('unblockMember', ANA)];
  expect(applyBlockChanges([], items)).toEqual([]);
});
