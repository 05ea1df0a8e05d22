import type { NotificationKind } from '../push';

export const GENDERS = ['woman', 'man', 'nonBinary'] as const;
export type Gender = (typeof GENDERS)[number];

export type MemberStatus = 'active' | 'suspended' | 'banned' | 'deleted';

/** The center of a 6-character geohash cell. Exact coordinates are never stored. */
export interface Position {
  lat: number;
  lng: number;
  geohash: string;
}

export interface SoftPreferences {
  ageMin: number;
  ageMax: number;
  distanceKm: number;
  badgeIds: string[];
}

export interface Preferences extends SoftPreferences {
  hard: boolean;
}

/** The fields of `users/{id}` that the security rules let its owner write. */
export interface EditableProfile {
  name: string;
  bio: string;
  gender: Gender;
  seeking: Gender[];
  identityBadgeIds: string[];
  prefs: SoftPreferences;
  notifications: Record<NotificationKind, boolean>;
}

/** `users/{id}`. Times in every model are epoch milliseconds. */
export interface User extends EditableProfile {
  id: string;
  /** Calendar date, `YYYY-MM-DD`. */
  birthDate: string;
  prefs: Preferences;
  location: Position;
  locationSource: 'device' | 'city';
  cityName: string;
  manualCitySetAt: number | null;
  travelLocation: Position | null;
  travelCityName: string | null;
  incognito: boolean;
  status: MemberStatus;
  /** IANA time zone. */
  timeZone: string;
  /** Recent local dates (`YYYY-MM-DD`, ascending) on which the member opened the app. */
  activeDates: string[];
  standardsAcceptedAt: number;
  /** Set when the first fresh photo is saved. */
  onboardedAt: number | null;
  lastActiveAt: number;
  createdAt: number;
}
