const MASK = '•••';

/** Leaves enough of an e-mail address or E.164 number for its owner to recognize it. */
export function maskDestination(destination: string): string {
  const atIndex = destination.lastIndexOf('@');
  if (atIndex === -1) return `${destination.slice(0, 4)}${MASK}${destination.slice(-4)}`;
  return `${destination.slice(0, Math.ceil(atIndex / 2))}${MASK}${destination.slice(atIndex)}`;
}
