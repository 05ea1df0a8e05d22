import { rangeRight } from 'es-toolkit';
import { expect, test } from 'vitest';
import { createTextFixture } from '../../../test/fixtures/conversations';
import {
  applyLatestPage,
  applyOlderPage,
  getLatestIncomingTime,
  MESSAGE_PAGE_SIZE,
} from './messageHistory';

function createPage(oldestTime: number, size = MESSAGE_PAGE_SIZE) {
  return rangeRight(oldestTime, oldestTime + size).map((time) => createTextFixture(time));
}

const history = applyLatestPage(null, createPage(100));
const cursor = history.messages.at(-1);

test('keeps the messages that leave the live page', () => {
  expect(applyLatestPage(history, createPage(105)).messages).toEqual(
    createPage(100, MESSAGE_PAGE_SIZE + 5),
  );
});

test('keeps the identity of an unchanged message', () => {
  expect(applyLatestPage(history, createPage(100)).messages[0]).toBe(history.messages[0]);
});

test('leaves no gap after more than a page arrived while offline', () => {
  expect(applyLatestPage(history, createPage(200))).toEqual({
    messages: createPage(200),
    hasOlder: true,
  });
});

test('expects older messages when a full page omits a pending write', () => {
  expect(applyLatestPage(null, createPage(100, MESSAGE_PAGE_SIZE - 1)).hasOlder).toBe(true);
});

test('ends the history at a short older page', () => {
  expect(applyOlderPage(history, cursor, createPage(98, 3))).toEqual({
    messages: createPage(98, MESSAGE_PAGE_SIZE + 2),
    hasOlder: false,
  });
});

test('ignores an older page that belongs to a replaced history', () => {
  const replacement = applyLatestPage(history, createPage(200));
  expect(applyOlderPage(replacement, cursor, createPage(98, 3))).toBe(replacement);
});

test("counts the answer to a member's own game as incoming", () => {
  const ownGame = { ...createTextFixture(2, 'sam'), kind: 'game', answeredAt: 5 };
  const messages = [createTextFixture(9, 'sam'), createTextFixture(3), ownGame];
  expect(getLatestIncomingTime(messages, 'sam')).toBe(5);
});
