import { expect, test } from 'vitest';
import { CHAT_LIMITS } from '../limits/chat';
import { createPreviewText } from './messageText';

test('truncates a preview without splitting a surrogate pair', () => {
  const expected = `a${'🐝'.repeat(CHAT_LIMITS.maxPreviewLength - 1)}`;
  expect(createPreviewText(`${expected}🐝🐝`)).toBe(expected);
});
