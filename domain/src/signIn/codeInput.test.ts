import { expect, test } from 'vitest';
import { applyCodeInput } from './codeInput';

test.each([
  { change: 'a typed digit', previousCode: '12', text: '123', expected: '123' },
  { change: 'a deleted digit', previousCode: '123456', text: '12345', expected: '12345' },
  { change: 'a digit after a full code', previousCode: '123456', text: '1234569', expected: '9' },
  {
    change: 'a paste after typed digits',
    previousCode: '12',
    text: '12987 654',
    expected: '987654',
  },
  {
    change: 'a pasted message',
    previousCode: '',
    text: '987654, for 10 minutes',
    expected: '987654',
  },
])('applies $change', ({ previousCode, text, expected }) => {
  expect(applyCodeInput(previousCode, text)).toBe(expected);
});
