import type { PreferenceName } from '@daylit/domain/discovery/preferences';
import type { SwipeKind } from '@daylit/domain/model/matching';
import { formatCount } from '../../utils/formatCount';

export const SWIPE_LABELS: Record<SwipeKind, string> = {
  pass: 'Pass',
  like: 'Like',
  super: 'Super like',
};

const PREFERENCE_NOUNS: Record<PreferenceName, string> = {
  age: 'age range',
  distance: 'distance',
  badges: 'preferred badges',
};

export function describeUnmetPreferences(names: readonly PreferenceName[]): string {
  if (names.length > 2) return 'Outside your filters';
  return `Outside your ${names.map((name) => PREFERENCE_NOUNS[name]).join(' and ')}`;
}

export function describeSharedBadgeCount(count: number): string {
  return `${formatCount(count, 'badge')} in common`;
}
