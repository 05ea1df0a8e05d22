import { expect, test } from 'vitest';
import { replaceName } from './replaceName';

test.each([
  { title: 'ignores case', name: 'Sam', text: 'SAM, sam’s', expected: 'X, X’s' },
  {
    title: 'keeps longer words',
    name: 'Sam',
    text: 'the same Samuel',
    expected: 'the same Samuel',
  },
  { title: 'replaces each word', name: 'Ana Rita', text: 'Ana Rita or Rita', expected: 'X or X' },
  { title: 'handles accents', name: 'Zoë', text: 'Zoë, not Zoëlla', expected: 'X, not Zoëlla' },
  { title: 'handles unspaced scripts', name: '美咲', text: '私は美咲です', expected: '私はXです' },
  { title: 'escapes the name', name: 'J.(', text: 'J.( Jo(', expected: 'X Jo(' },
  { title: 'ignores an empty name', name: '', text: 'a - b', expected: 'a - b' },
])('$title', ({ name, text, expected }) => {
  expect(replaceName(text, name, 'X')).toBe(expected);
});
