import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import { createMatchFixture, createTextFixture } from '../../../test/fixtures/conversations';
import { conversationsSlice } from '../slices/conversationsSlice';
import { trimConversations } from './trimConversations';

const ANDROID_MAX_VALUE_BYTES = 2 * 1024 * 1024;

function createState(matchCount: number, text: string) {
  const matches = range(matchCount).map((index) => createMatchFixture({}, `peer${index}`));
  const messages = range(30).map((time) => ({ ...createTextFixture(time), text }));
  return {
    ...conversationsSlice.getInitialState(),
    lists: { all: { matches, hasMore: false } },
    peers: Object.fromEntries(matches.map(({ id }) => [id, { photo: 'x'.repeat(2000) }])),
    cachedPages: matches.slice(0, 10).map(({ id }) => ({ matchId: id, messages })),
    drafts: { [matches.at(-1).id]: 'See you at eight' },
  };
}

const largeState = createState(2000, '語'.repeat(2000));

it('leaves a typical state unchanged', () => {
  const state = createState(20, 'Hello');
  expect(trimConversations(state)).toEqual(state);
});

it("keeps a large state below Android's value limit", () => {
  const byteCount = Buffer.byteLength(JSON.stringify(trimConversations(largeState)));
  expect(byteCount).toBeLessThan(ANDROID_MAX_VALUE_BYTES);
});

it('keeps the draft of a match that is not stored', () => {
  expect(trimConversations(largeState).drafts).toEqual(largeState.drafts);
});
