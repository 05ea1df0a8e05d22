import { parseDigits } from 'libphonenumber-js';
import { SIGN_IN_LIMITS } from '../limits/signIn';

const { codeLength } = SIGN_IN_LIMITS;

/** The digits that the code field holds after its text changes from `previousCode` to `text`. */
export function applyCodeInput(previousCode: string, text: string): string {
  const digits = parseDigits(text);
  // Digits that do not fit after the previous ones, typed or pasted, start a new code.
  const startIndex =
    digits.length > codeLength && digits.startsWith(previousCode) ? previousCode.length : 0;
  return digits.slice(startIndex, startIndex + codeLength);
}
