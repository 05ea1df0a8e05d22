import { expect, it } from 'vitest';
import { CHAT_LIMITS } from '../limits/chat';
import { createPreviewText } from './messageText';

it('truncates a preview without splitting a surrogate pair', () => {
  const expected = `a${'🐝'.repeat(CHAT_LIMITS.maxPreviewLength - 1)}`;
  expect(createPreviewText(`${expected}🐝🐝`)).toBe(expected);
});
