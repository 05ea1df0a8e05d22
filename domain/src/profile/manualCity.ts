import { PROFILE_LIMITS } from '../limits/profile';

const { manualCityCooldownMs, manualCityCorrectionMs } = PROFILE_LIMITS;

export type ManualCityState =
  | { phase: 'changeable' }
  /** A change while `correctable` does not restart the cooldown. */
  | { phase: 'correctable' | 'locked'; remainingMs: number };

export function getManualCityState(manualCitySetAt: number | null, now: number): ManualCityState {
  const elapsedMs = manualCitySetAt === null ? Infinity : Math.max(0, now - manualCitySetAt);
  if (elapsedMs >= manualCityCooldownMs) return { phase: 'changeable' };
  return elapsedMs < manualCityCorrectionMs
    ? { phase: 'correctable', remainingMs: manualCityCorrectionMs - elapsedMs }
    : { phase: 'locked', remainingMs: manualCityCooldownMs - elapsedMs };
}
