export function SafetyEffects() {
  return null;
}
