import { Refusal } from '@daylit/domain/refusal';
import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { connectionSlice, connectivityChanged } from '../slices/connectionSlice';
import { outboxItemQueued, outboxSlice } from '../slices/outboxSlice';
import { startOutbox } from './startOutbox';

let store;
let deliverItem;
let stopOutbox;

beforeEach(() => {
  vi.useFakeTimers();
  store = configureStore({ reducer: combineSlices(outboxSlice, connectionSlice) });
  deliverItem = vi.fn(async (item) => ({ ...item, result: null }));
  stopOutbox = startOutbox(store, deliverItem);
});

afterEach(() => {
  stopOutbox();
  vi.useRealTimers();
});

function queueMessages(...texts) {
  for (const text of texts) {
    store.dispatch(outboxItemQueued({ type: 'writeMessage', input: { matchId: 'a_b', text } }));
  }
}

function getAttemptedTexts() {
  return deliverItem.mock.calls.map(([item]) => item.input.text);
}

test('delivers items once and in order', async () => {
  queueMessages('A', 'B', 'C');
  await vi.runAllTimersAsync();
  expect(getAttemptedTexts()).toEqual(['A', 'B', 'C']);
});

test('sends nothing while offline', async () => {
  store.dispatch(connectivityChanged(false));
  queueMessages('A');
  await vi.runAllTimersAsync();
  expect(deliverItem).not.toHaveBeenCalled();
});

test('retries an item before it sends the next one', async () => {
  deliverItem.mockRejectedValueOnce(new Refusal('unreachable'));
  queueMessages('A', 'B');
  await vi.runAllTimersAsync();
  expect(getAttemptedTexts()).toEqual(['A', 'A', 'B']);
});

test('doubles the delay after each failure', async () => {
  deliverItem.mockRejectedValue(new Refusal('unreachable'));
  queueMessages('A');
  await vi.advanceTimersByTimeAsync(500 + 1000 + 2000 - 1);
  expect(deliverItem).toHaveBeenCalledTimes(3);
});

test('retries at once on reconnection', async () => {
  deliverItem.mockRejectedValueOnce(new Refusal('unreachable'));
  queueMessages('A');
  await vi.advanceTimersByTimeAsync(0);
  store.dispatch(connectivityChanged(false));
  store.dispatch(connectivityChanged(true));
  expect(deliverItem).toHaveBeenCalledTimes(2);
});

test('drops a refused item and continues', async () => {
  deliverItem.mockRejectedValueOnce(new Refusal('conversationEnded'));
  queueMessages('A', 'B');
  await vi.runAllTimersAsync();
  expect(getAttemptedTexts()).toEqual(['A', 'B']);
});

test('drops an item on which the server keeps failing', async () => {
  deliverItem.mockRejectedValue(new Refusal('serverError'));
  queueMessages('A');
  await vi.runAllTimersAsync();
  expect(store.getState().outbox.items).toEqual([]);
});

test('sends nothing more after it is stopped', async () => {
  queueMessages('A', 'B');
  stopOutbox();
  await vi.runAllTimersAsync();
  expect(getAttemptedTexts()).toEqual(['A']);
});
