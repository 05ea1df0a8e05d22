/** For nouns with a regular plural. */
export function inflectNoun(count: number, noun: string): string {
  return count === 1 ? noun : `${noun}s`;
}

/** "1 night", "12 nights". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${inflectNoun(count, noun)}`;
}
