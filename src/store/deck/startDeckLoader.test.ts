import { Refusal } from '@daylit/domain/refusal';
import { HOUR_MS } from '@daylit/domain/time';
import { range } from 'es-toolkit';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import {
  createCards,
  createDeckStore,
  ENTITLEMENT,
  VIEWER,
} from '../../../test/support/createDeckStore';
import { memberRemoved } from '../memberRemoved';
import { connectivityChanged } from '../slices/connectionSlice';
import { outboxItemQueued } from '../slices/outboxSlice';
import { startDeckLoader } from './startDeckLoader';

const FULL_DECK_IDS = range(20).map((index) => `m${index}`);

let store;
let loader;
let requests;

function fetchCards(excludedIds) {
  return new Promise((resolve, reject) => requests.push({ excludedIds, resolve, reject }));
}

async function answerRequest(request, ...cardIds) {
  request.resolve(createCards(...cardIds));
  await vi.advanceTimersByTimeAsync(0);
}

function changeUser(changes) {
  store.changeDocuments({ user: { ...VIEWER, ...changes } });
}

beforeEach(async () => {
  vi.useFakeTimers();
  requests = [];
  store = createDeckStore(['cached'], { entitlement: ENTITLEMENT });
  loader = startDeckLoader(store, { fetchCards, onSettled: vi.fn() });
  await answerRequest(requests.pop(), ...FULL_DECK_IDS);
});

afterEach(() => {
  loader.stopLoading();
  vi.useRealTimers();
});

test('replaces the cached deck with one request at start', () => {
  expect(store.getCardIds()).toEqual(FULL_DECK_IDS);
  expect(requests).toEqual([]);
});

test('refills before the deck runs out, excluding held and queued members', () => {
  for (const id of FULL_DECK_IDS.slice(0, 10)) store.swipeCard(id, 'pass');
  expect(requests).toMatchObject([{ excludedIds: FULL_DECK_IDS }]);
});

test('stops refilling after a short reply', async () => {
  loader.refreshDeck();
  await answerRequest(requests.pop(), 'a', 'b');
  store.swipeCard('a', 'pass');
  expect(requests).toEqual([]);
});

test.each([
  ['badges', { identityBadgeIds: ['calm'] }],
  ['preferences', { prefs: { ...VIEWER.prefs, ageMax: 60 } }],
  ['hard filters', { prefs: { ...VIEWER.prefs, hard: true } }],
  ['seeking', { seeking: ['man'] }],
  ['gender', { gender: 'nonBinary' }],
  ['position', { location: { geohash: 'eycs22' } }],
  ['travel city', { travelLocation: { geohash: 'xn76ur' } }],
])('replaces the deck after a change of %s', async (_name, changes) => {
  changeUser(changes);
  await answerRequest(requests[0], 'a');
  expect(store.getCardIds()).toEqual(['a']);
});

test('reranks when the subscription behind hard filters ends', async () => {
  changeUser({ prefs: { ...VIEWER.prefs, hard: true } });
  await answerRequest(requests.pop(), 'a');
  store.changeDocuments({ entitlement: null });
  expect(requests).toHaveLength(1);
});

test('sends no request for a change that does not affect the ranking', () => {
  changeUser({ bio: 'Hello' });
  expect(requests).toEqual([]);
});

test('reranks for a queued edit only once the server has it', () => {
  store.dispatch(outboxItemQueued({ type: 'writeProfile', input: { identityBadgeIds: ['calm'] } }));
  expect(requests).toHaveLength(0);
  store.deliverFirstItem(null);
  expect(requests).toHaveLength(1);
});

test('ignores a late reply for earlier settings', async () => {
  changeUser({ identityBadgeIds: ['calm'] });
  changeUser({ identityBadgeIds: ['playful'] });
  await answerRequest(requests[1], 'current');
  await answerRequest(requests[0], 'outdated');
  expect(store.getCardIds()).toEqual(['current']);
});

test('omits a member whose swipe was delivered while the request was in flight', async () => {
  loader.refreshDeck();
  store.swipeCard('m0', 'like');
  store.deliverFirstItem();
  await answerRequest(requests[0], 'm0', 'm1');
  expect(store.getCardIds()).toEqual(['m1']);
});

test('omits a member who was blocked while the request was in flight', async () => {
  loader.refreshDeck();
  store.dispatch(memberRemoved({ userId: 'm0' }));
  await answerRequest(requests[0], 'm0', 'm1');
  expect(store.getCardIds()).toEqual(['m1']);
});

test('excludes a member whose block is still queued', () => {
  store.dispatch(outboxItemQueued({ type: 'blockMember', input: { userId: 'm0' } }));
  loader.refreshDeck();
  expect(requests[0].excludedIds).toEqual(['m0']);
});

test('lets an unblocked member be swiped when the server offers them again', async () => {
  store.dispatch(memberRemoved({ userId: 'm0' }));
  loader.refreshDeck();
  await answerRequest(requests[0], 'm0');
  store.swipeCard('m0', 'like');
  expect(store.getOutboxItems()).toHaveLength(1);
});

test('retries a failed request after a backoff', async () => {
  loader.refreshDeck();
  requests.pop().reject(new Refusal('unreachable'));
  await vi.advanceTimersByTimeAsync(499);
  store.swipeCard('m0', 'pass');
  expect(requests).toHaveLength(0);
  await vi.advanceTimersByTimeAsync(1);
  expect(requests).toHaveLength(1);
});

test('defers a refresh until the device is online', () => {
  store.dispatch(connectivityChanged(false));
  loader.refreshDeck();
  expect(requests).toHaveLength(0);
  store.dispatch(connectivityChanged(true));
  expect(requests).toHaveLength(1);
});

test('refreshes a deck only once it is stale', () => {
  loader.refreshStaleDeck();
  expect(requests).toHaveLength(0);
  vi.advanceTimersByTime(HOUR_MS);
  loader.refreshStaleDeck();
  expect(requests).toHaveLength(1);
});
