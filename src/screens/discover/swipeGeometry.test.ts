import { expect, test } from 'vitest';
import { getReleasedSwipeKind } from './swipeGeometry';

const AT_REST = { translationX: 0, translationY: 0, velocityX: 0, velocityY: 0 };

test.each([
  ['a long drag to the right', 'like', { translationX: 150 }],
  ['a long drag to the left', 'pass', { translationX: -150 }],
  ['a long drag upward', 'super', { translationY: -150 }],
  ['a diagonal drag to the upper left', 'pass', { translationX: -130, translationY: -200 }],
  ['a short, fast fling', 'like', { translationX: 50, velocityX: 900 }],
  ['a short, slow drag', null, { translationX: 50, velocityX: 100 }],
  ['a fast movement of a few points', null, { translationX: 12, velocityX: 2000 }],
  ['a long drag that is flung back', null, { translationX: 150, velocityX: -2500 }],
  ['a long drag downward', null, { translationY: 300 }],
])('%s gives %s', (_name, expectedKind, release) => {
  expect(getReleasedSwipeKind({ ...AT_REST, ...release })).toBe(expectedKind);
});
