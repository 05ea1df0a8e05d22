/** For nouns with a regular plural: "1 night", "12 nights". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
