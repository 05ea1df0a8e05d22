import { HOUR_MS, MINUTE_MS } from '@daylit/domain/time';
import { expect, it } from 'vitest';
import { createOutboxText, createTextFixture } from '../../../test/fixtures/conversations';
import { buildTimeline } from './timeline';

const NOON = new Date(2027, 0, 8, 12).getTime();
const MIDNIGHT = new Date(2027, 0, 9).getTime();

it.each([
  ['a minute later', NOON, MINUTE_MS, 'maya', { hasSeparator: false, continuesGroup: true }],
  ['from the other member', NOON, MINUTE_MS, 'sam', { hasSeparator: false, continuesGroup: false }],
  ['after a pause', NOON, 6 * MINUTE_MS, 'maya', { hasSeparator: false, continuesGroup: false }],
  ['an hour later', NOON, HOUR_MS, 'maya', { hasSeparator: true, continuesGroup: false }],
  ['just after midnight', MIDNIGHT - 1, 2, 'maya', { hasSeparator: true, continuesGroup: false }],
])('lays out a message %s', (_name, previousTime, gapMs, senderId, expected) => {
  const messages = [
    createTextFixture(previousTime + gapMs, senderId),
    createTextFixture(previousTime),
  ];
  expect(buildTimeline(messages, [], 'sam')[0]).toMatchObject(expected);
});

it('shows a message once when it is both stored and queued', () => {
  const message = createTextFixture(NOON, 'sam');
  expect(buildTimeline([message], [createOutboxText(message.id)], 'sam')).toHaveLength(1);
});

it('never dates a queued message before the newest stored one', () => {
  const [row] = buildTimeline([createTextFixture(NOON)], [createOutboxText('A', 0)], 'sam');
  expect(row.message).toMatchObject({ id: 'A', createdAt: NOON });
});
