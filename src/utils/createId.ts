import { nanoid } from '@reduxjs/toolkit';

/** A unique operation or document id. It starts with a letter, as `documentIdSchema` requires. */
export function createId(): string {
  return `c${nanoid()}`;
}
