import { escapeRegExp } from 'es-toolkit';

/** Scripts without case, such as Han and Thai, put no space around a name. */
const WORD_CHARACTER = '[\\p{Lu}\\p{Ll}\\p{N}]';

/** Replaces `name` and each of its words, in any case, but not inside a longer word. */
export function replaceName(text: string, name: string, replacement: string): string {
  const variants = [name.trim(), ...name.split(/\s+/).filter((word) => word.length > 1)];
  const alternatives = variants.filter(Boolean).map(escapeRegExp).join('|');
  if (alternatives === '') return text;
  const pattern = `(?<!${WORD_CHARACTER})(?:${alternatives})(?!${WORD_CHARACTER})`;
  return text.replace(new RegExp(pattern, 'giu'), () => replacement);
}
