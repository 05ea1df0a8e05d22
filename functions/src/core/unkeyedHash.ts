import { createHash } from 'node:crypto';

/** SHA-256 in hex. Unlike `createKeyedHash`, the result survives a change of `hashKey`. */
export function createUnkeyedHash(value: string | Buffer): string {
  return createHash('sha256').update(value).digest('hex');
}
