export function EngagementEffects() {
  return null;
}
