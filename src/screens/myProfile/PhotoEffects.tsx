export function PhotoEffects() {
  return null;
}
