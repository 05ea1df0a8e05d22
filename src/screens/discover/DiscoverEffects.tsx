export function DiscoverEffects() {
  return null;
}
