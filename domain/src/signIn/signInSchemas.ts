import {
  getCountryCallingCode,
  isSupportedCountry,
  parseDigits,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';
import { z } from 'zod';
import { SIGN_IN_LIMITS } from '../limits/signIn';

const { codeLength, maxEmailLength } = SIGN_IN_LIMITS;

/** Matches `+` or the `00` that replaces it when dialling, after any opening punctuation. */
const INTERNATIONAL_PREFIX = /^[^\p{N}+]*(\+|00)/u;

export const emailSchema = z
  .string()
  // Pasted text often carries invisible formatting characters.
  .overwrite((email) => email.replace(/[\s\p{Cf}]/gu, '').toLowerCase())
  .min(1, 'Enter your e-mail address.')
  .max(maxEmailLength, 'That e-mail address is too long.')
  .pipe(z.email('That doesn’t look like an e-mail address.'));

/** Parses a number with its country calling code into E.164 format. */
export const phoneNumberSchema = z
  .string()
  .transform((text) => {
    const phoneNumber = parsePhoneNumberFromString(text.replace(INTERNATIONAL_PREFIX, '+'));
    return phoneNumber?.isValid() ? phoneNumber.number : undefined;
  })
  .pipe(z.string('That doesn’t look like a phone number. Check it and the country code.'));

/** A `typedNumber` that has its own international prefix overrides `callingCode`. */
export function joinPhoneNumber(callingCode: string, typedNumber: string): string {
  if (INTERNATIONAL_PREFIX.test(typedNumber)) return typedNumber;
  const callingCodeDigits = parseDigits(callingCode).replace(/^0+/, '');
  return callingCodeDigits === '' ? typedNumber : `+${callingCodeDigits} ${typedNumber}`;
}

export const signInCodeSchema = z
  .string()
  .overwrite(parseDigits)
  .length(codeLength, `Enter all ${codeLength} digits of the code.`);

/** The calling code of a BCP 47 locale's region, such as `+44` for `en-GB`; else only the `+`. */
export function guessCallingCode(locale: string): string {
  const region = locale.split('-').find((subtag) => isSupportedCountry(subtag));
  return `+${region ? getCountryCallingCode(region) : ''}`;
}
