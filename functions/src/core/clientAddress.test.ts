import { expect, test } from 'vitest';
import { getClientAddress } from './clientAddress';

test.each([
  ['203.0.113.7', '203.0.113.7'],
  ['198.51.100.1, 203.0.113.7', '203.0.113.7'],
  ['::ffff:203.0.113.7', '203.0.113.7'],
  ['2001:db8:0:1:aaaa::2', '2001:db8:0:1::'],
  [undefined, 'unknown'],
])('X-Forwarded-For %s is limited as %s', (forwardedFor, expectedAddress) => {
  expect(getClientAddress(forwardedFor)).toBe(expectedAddress);
});
