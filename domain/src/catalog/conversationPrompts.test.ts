import { describe, expect, it } from 'vitest';
import { selectPrompts } from './conversationPrompts';
import { IDENTITY_BADGES } from './identityBadges';

const DEFAULT_SELECTION = { sharedBadgeIds: [], peerBadgeIds: [], seed: 'ana_ben', count: 8 };

function selectBadgeIds(overrides) {
  return selectPrompts({ ...DEFAULT_SELECTION, ...overrides }).map((prompt) => prompt.badgeId);
}

describe('selectPrompts', () => {
  it('orders shared badges before peer badges before general prompts', () => {
    const badgeIds = selectBadgeIds({ sharedBadgeIds: ['calm'], peerBadgeIds: ['gamer', 'calm'] });
    expect(badgeIds).toEqual(['calm', 'calm', 'calm', 'gamer', 'gamer', 'gamer', null, null]);
  });

  it('covers every shared badge before repeating one', () => {
    const sharedBadgeIds = ['bookworm', 'calm', 'loyal'];
    expect(selectBadgeIds({ sharedBadgeIds, count: 3 }).sort()).toEqual(sharedBadgeIds);
  });

  it('returns general prompts when no badge id is known', () => {
    expect(selectBadgeIds({ sharedBadgeIds: ['unknown'], count: 2 })).toEqual([null, null]);
  });

  it('returns the same prompts for the same seed, whatever the badge order', () => {
    expect(selectPrompts({ ...DEFAULT_SELECTION, sharedBadgeIds: ['calm', 'loyal'] })).toEqual(
      selectPrompts({ ...DEFAULT_SELECTION, sharedBadgeIds: ['loyal', 'calm'] }),
    );
  });

  it('returns different prompts for a different seed', () => {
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

  it('has three prompts for every badge', () => {
    const promptCounts = IDENTITY_BADGES.map(
      ({ id }) => prompts.filter((prompt) => prompt.badgeId === id).length,
    );
    expect(new Set(promptCounts)).toEqual(new Set([3]));
  });

  it('has 24 general prompts', () => {
    expect(prompts.filter((prompt) => prompt.badgeId === null)).toHaveLength(24);
  });

  it.each(['label', 'question'])('never repeats a %s', (field) => {
    expect(new Set(prompts.map((prompt) => prompt[field])).size).toBe(prompts.length);
  });

  it('limits chip labels to 28 characters', () => {
    expect(prompts.filter((prompt) => prompt.label.length > 28)).toEqual([]);
  });
});
