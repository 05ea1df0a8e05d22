import { describe, expect, test } from 'vitest';
import { selectPrompts } from './conversationPrompts';
import { IDENTITY_BADGES } from './identityBadges';

const DEFAULT_SELECTION = { sharedBadgeIds: [], peerBadgeIds: [], seed: 'ana_ben', count: 8 };

function selectBadgeIds(overrides) {
  return selectPrompts({ ...DEFAULT_SELECTION, ...overrides }).map((prompt) => prompt.badgeId);
}

describe('selectPrompts', () => {
  test('orders shared badges before peer badges before general prompts', () => {
    const badgeIds = selectBadgeIds({ sharedBadgeIds: ['calm'], peerBadgeIds: ['gamer', 'calm'] });
    expect(badgeIds).toEqual(['calm', 'calm', 'calm', 'gamer', 'gamer', 'gamer', null, null]);
  });

  test('covers every shared badge before repeating one', () => {
    const sharedBadgeIds = ['bookworm', 'calm', 'loyal'];
    expect(selectBadgeIds({ sharedBadgeIds, count: 3 }).sort()).toEqual(sharedBadgeIds);
  });

  test('returns general prompts when no badge id is known', () => {
    expect(selectBadgeIds({ sharedBadgeIds: ['unknown'], count: 2 })).toEqual([null, null]);
  });

  test('returns the same prompts for the same seed, whatever the badge order', () => {
    expect(selectPrompts({ ...DEFAULT_SELECTION, sharedBadgeIds: ['calm', 'loyal'] })).toEqual(
      selectPrompts({ ...DEFAULT_SELECTION, sharedBadgeIds: ['loyal', 'calm'] }),
    );
  });

  test('returns different prompts for a different seed', () => {
    expect(selectPrompts({ ...DEFAULT_SELECTION, seed: 'ana_cleo' })).not.toEqual(
      selectPrompts(DEFAULT_SELECTION),
    );
  });
});

describe('the prompt catalog', () => {
  const prompts = selectPrompts({
    ...DEFAULT_SELECTION,
    sharedBadgeIds: IDENTITY_BADGES.map((badge) => badge.id),
    count: Infinity,
  });

  test('has three prompts for every badge', () => {
    const promptCounts = IDENTITY_BADGES.map(
      ({ id }) => prompts.filter((prompt) => prompt.badgeId === id).length,
    );
    expect(new Set(promptCounts)).toEqual(new Set([3]));
  });

  test('has 24 general prompts', () => {
    expect(prompts.filter((prompt) => prompt.badgeId === null)).toHaveLength(24);
  });

  test.each(['label', 'question'])('never repeats a %s', (field) => {
    expect(new Set(prompts.map((prompt) => prompt[field])).size).toBe(prompts.length);
  });

  test('limits chip labels to 28 characters', () => {
    expect(prompts.filter((prompt) => prompt.label.length > 28)).toEqual([]);
  });
});
