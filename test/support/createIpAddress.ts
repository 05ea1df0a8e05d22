import { randomInt } from 'node:crypto';

const createHextet = () => randomInt(1, 0x10000).toString(16);

/** A client address in its own /64 of the IPv6 documentation range. Nothing connects to it. */
export function createIpAddress() {
  return `2001:db8:${createHextet()}:${createHextet()}::1`;
}
