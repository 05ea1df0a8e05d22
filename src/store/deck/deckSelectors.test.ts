import { expect, test } from 'vitest';
import { BALANCE, createDeckStore, ENTITLEMENT } from '../../../test/support/createDeckStore';
import { selectRemainingSwipeCount } from './deckSelectors';

function getRemainingCount(store, kind = 'like', now = Date.now()) {
  return selectRemainingSwipeCount(store.getState(), kind, now);
}

function queueLike(store, cardId) {
  store.swipeCard(cardId, 'like');
  return store.getOutboxItems().at(-1).id;
}

test('counts queued likes as spent', () => {
  const store = createDeckStore(['a', 'b']);
  queueLike(store, 'a');
  queueLike(store, 'b');
  expect(getRemainingCount(store)).toBe(23);
});

test('counts a like once when the balance snapshot arrives before the reply', () => {
  const store = createDeckStore(['a', 'b']);
  const lastSwipeOperationId = queueLike(store, 'a');
  queueLike(store, 'b');
  store.changeDocuments({ balance: { ...BALANCE, likesToday: 1, lastSwipeOperationId } });
  expect(getRemainingCount(store)).toBe(23);
});

test('still counts a like when the reply arrives before the balance snapshot', () => {
  const store = createDeckStore(['a']);
  queueLike(store, 'a');
  store.deliverFirstItem();
  expect(getRemainingCount(store)).toBe(24);
});

test('does not count a refused like', () => {
  const store = createDeckStore(['a']);
  queueLike(store, 'a');
  store.refuseFirstItem('memberUnavailable');
  expect(getRemainingCount(store)).toBe(25);
});

test('gives the full allowance from the reset time', () => {
  const store = createDeckStore([], { balance: { ...BALANCE, likesToday: 25 } });
  expect(getRemainingCount(store, 'like', BALANCE.likesResetAt)).toBe(25);
});

test('adds purchased super likes to the daily one', () => {
  const store = createDeckStore([], { balance: { ...BALANCE, superLikes: 5 } });
  expect(getRemainingCount(store, 'super')).toBe(6);
});

test('gives a subscriber unlimited likes', () => {
  expect(getRemainingCount(createDeckStore([], { entitlement: ENTITLEMENT }))).toBe(Infinity);
});
