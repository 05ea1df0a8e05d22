import { clamp } from 'es-toolkit';
import { PROFILE_LIMITS } from '../limits/profile';
import type { SoftPreferences } from '../model/user';

const { minAge, maxAge } = PROFILE_LIMITS;
const DEFAULT_AGE_SPREAD = 6;
const DEFAULT_DISTANCE_KM = 50;

export function getDefaultPreferences(age: number): SoftPreferences {
  return {
    ageMin: clamp(age - DEFAULT_AGE_SPREAD, minAge, maxAge),
    ageMax: clamp(age + DEFAULT_AGE_SPREAD, minAge, maxAge),
    distanceKm: DEFAULT_DISTANCE_KM,
    badgeIds: [],
  };
}
