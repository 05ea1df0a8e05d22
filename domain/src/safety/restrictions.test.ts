import { expect, test } from 'vitest';
import { findRestriction } from './restrictions';

const NOW = 1000;
const WARNING = { action: 'warn', reason: 'scam', suspensionEndsAt: null, isReversed: false };
const BAN = { ...WARNING, action: 'ban', reason: 'threats' };

function createSuspension(suspensionEndsAt) {
  return { ...WARNING, action: 'suspend', suspensionEndsAt };
}

test('finds none for a warning', () => {
  expect(findRestriction([WARNING], NOW)).toBeNull();
});

test('prefers a ban to a suspension', () => {
  const restriction = findRestriction([createSuspension(NOW + 1), BAN], NOW);
  expect(restriction).toEqual({ kind: 'ban', reason: 'threats' });
});

test('picks the suspension that ends last', () => {
  const suspensions = [NOW + 1, NOW + 9, NOW + 5].map(createSuspension);
  expect(findRestriction(suspensions, NOW)).toMatchObject({ endsAt: NOW + 9 });
});

test('ends a suspension exactly at its end time', () => {
  expect(findRestriction([createSuspension(NOW)], NOW)).toBeNull();
});

test('ignores a reversed decision', () => {
  expect(findRestriction([{ ...BAN, isReversed: true }], NOW)).toBeNull();
});
