import { expect, test } from 'vitest';
import { createMatchFixture } from '../../../test/fixtures/conversations';
import { isMatchUnread } from './conversationStatus';

const incoming = { lastMessage: { senderId: 'maya', sentAt: 10 } };

test.each([
  ['a new match that was never opened', {}, null, true],
  ['a new match that was opened', {}, 0, false],
  ['a message after the read marker', incoming, 9, true],
  ['a message at the read marker', incoming, 10, false],
  ['an own message', { lastMessage: { senderId: 'sam', sentAt: 10 } }, null, false],
  ['an ended match', { state: 'unmatched' }, null, false],
])('isMatchUnread handles %s', (_name, overrides, readAt, expected) => {
  expect(isMatchUnread(createMatchFixture(overrides), 'sam', readAt)).toBe(expected);
});
