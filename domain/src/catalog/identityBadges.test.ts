import solidGlyphs from '@react-native-vector-icons/fontawesome6/glyphmaps/FontAwesome6_solid.json';
import { describe, expect, test } from 'vitest';
import {
  BADGE_CATEGORIES,
  getIdentityBadges,
  IDENTITY_BADGES,
  isIdentityBadgeId,
} from './identityBadges';

const RELEASED_IDS = `
  outdoorsy homeCook bookworm dogPerson catPerson nightOwl earlyBird traveler sporty musicLover
  filmBuff maker gamer plantParent seaLover homebody familyFirst planetMinded ambitious
  givesBack straightTalker spiritual loyal openMinded independent alwaysLearning fairMinded
  simpleLiving longTerm calm playful spontaneous curious witty romantic sociable introvert
  goodListener adventurous optimist planner dreamer
`
  .trim()
  .split(/\s+/);

describe('IDENTITY_BADGES', () => {
  test('keeps every released id at its array index', () => {
    expect(IDENTITY_BADGES.map((badge) => badge.id)).toEqual(RELEASED_IDS);
  });

  test.each(['id', 'label', 'icon'] as const)('has a unique %s for each badge', (field) => {
    expect(new Set(IDENTITY_BADGES.map((badge) => badge[field])).size).toBe(IDENTITY_BADGES.length);
  });

  test('uses only icons in the FontAwesome solid font', () => {
    expect(IDENTITY_BADGES.filter((badge) => !(badge.icon in solidGlyphs))).toEqual([]);
  });

  test.each(BADGE_CATEGORIES)('has at least 12 badges in $id', ({ id }) => {
    const badges = IDENTITY_BADGES.filter((badge) => badge.category === id);
    expect(badges.length).toBeGreaterThanOrEqual(12);
  });
});

describe('isIdentityBadgeId', () => {
  test('accepts a catalog id', () => {
    expect(isIdentityBadgeId('homeCook')).toBe(true);
  });

  test.each(['', 'Home cook', 'constructor'])('rejects %j', (id) => {
    expect(isIdentityBadgeId(id)).toBe(false);
  });
});

describe('getIdentityBadges', () => {
  test('preserves the order of the ids', () => {
    const badges = getIdentityBadges(['playful', 'outdoorsy']);
    expect(badges.map((badge) => badge.label)).toEqual(['Playful', 'Outdoorsy']);
  });

  test('omits unknown ids', () => {
    expect(getIdentityBadges(['unknown', 'calm']).map((badge) => badge.id)).toEqual(['calm']);
  });
});
