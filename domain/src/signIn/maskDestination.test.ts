import { expect, test } from 'vitest';
import { maskDestination } from './maskDestination';

test.each([
  ['maya@example.com', 'ma•••@example.com'],
  ['+351912345678', '+351•••5678'],
])('masks %s', (destination, expected) => {
  expect(maskDestination(destination)).toBe(expected);
});
