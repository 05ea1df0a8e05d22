import { PROFILE_LIMITS } from '../limits/profile';

/** Both dates are `YYYY-MM-DD`. A 29 February birthday falls on 1 March in common years. */
export function calculateAge(birthDate: string, currentDate: string): number {
  const yearDifference = Number(currentDate.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return currentDate.slice(5) < birthDate.slice(5) ? yearDifference - 1 : yearDifference;
}

/** Clamped, because a member east of UTC can join on their 18th birthday before UTC reaches it. */
export function getMemberAge(birthDate: string, utcDate: string): number {
  return Math.max(PROFILE_LIMITS.minAge, calculateAge(birthDate, utcDate));
}

/** Why a person born on `birthDate` cannot join on `currentDate`, or null if they can. */
export function findBirthDateRefusal(birthDate: string, currentDate: string) {
  if (birthDate > currentDate) return 'birthDateInFuture';
  const age = calculateAge(birthDate, currentDate);
  if (age > PROFILE_LIMITS.maxPlausibleAge) return 'birthDateTooEarly';
  return age < PROFILE_LIMITS.minAge ? 'underage' : null;
}
