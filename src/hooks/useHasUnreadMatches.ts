export function useHasUnreadMatches(): boolean {
  return false;
}
