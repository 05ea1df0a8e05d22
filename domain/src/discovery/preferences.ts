import type { SoftPreferences } from '../model/user';

export type PreferenceName = 'age' | 'distance' | 'badges';

interface MemberFacts {
  age: number;
  /** Whole kilometers, as displayed, so a label never contradicts the card. */
  distanceKm: number;
  badgeIds: readonly string[];
}

export function getYearsOutsideRange(prefs: SoftPreferences, age: number): number {
  return Math.max(0, prefs.ageMin - age, age - prefs.ageMax);
}

export function lacksPreferredBadge(prefs: SoftPreferences, badgeIds: readonly string[]): boolean {
  return prefs.badgeIds.length > 0 && !badgeIds.some((id) => prefs.badgeIds.includes(id));
}

export function listUnmetPreferences(
  prefs: SoftPreferences,
  member: MemberFacts,
): PreferenceName[] {
  const unmet: PreferenceName[] = [];
  if (getYearsOutsideRange(prefs, member.age) > 0) unmet.push('age');
  if (member.distanceKm > prefs.distanceKm) unmet.push('distance');
  if (lacksPreferredBadge(prefs, member.badgeIds)) unmet.push('badges');
  return unmet;
}

export function getSharedBadgeIds(
  viewerBadgeIds: readonly string[],
  badgeIds: readonly string[],
): string[] {
  return badgeIds.filter((id) => viewerBadgeIds.includes(id));
}
