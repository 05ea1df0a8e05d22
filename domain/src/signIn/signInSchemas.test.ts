import { describe, expect, test } from 'vitest';
import {
  emailSchema,
  guessCallingCode,
  joinPhoneNumber,
  phoneNumberSchema,
  signInCodeSchema,
} from './signInSchemas';

describe('emailSchema', () => {
  test.each([' Maya@Example.COM ', 'maya @ example.com', '\u202amaya@example.com\u202c'])(
    'normalizes %j',
    (text) => {
      expect(emailSchema.parse(text)).toBe('maya@example.com');
    },
  );

  test.each([
    ['  ', /Enter your e-mail/],
    ['maya@example', /doesn’t look like/],
    ['a@example.com,b@example.com', /doesn’t look like/],
    [`${'a'.repeat(250)}@example.com`, /too long/],
  ])('names the cause for invalid address %#', (text, expectedMessage) => {
    expect(emailSchema.safeParse(text).error?.issues[0]?.message).toMatch(expectedMessage);
  });
});

describe('phone numbers', () => {
  test.each([
    ['+44', '7400 123456'],
    ['+44', '07400-123-456'],
    ['44', '(07400) 123456'],
    ['0044', '7400123456'],
    ['+1', '0044 7400 123456'],
    ['+1', '(+44) 7400 123456'],
    ['+', '+44 (0)7400 123456'],
    ['+44', '٠٧٤٠٠١٢٣٤٥٦'],
  ])('parses calling code %j with number %j', (callingCode, typedNumber) => {
    expect(phoneNumberSchema.parse(joinPhoneNumber(callingCode, typedNumber))).toBe(
      '+447400123456',
    );
  });

  test.each([
    ['+44', '123'],
    ['+44', ''],
    ['+', '7400123456'],
  ])('rejects calling code %j with number %j', (callingCode, typedNumber) => {
    expect(phoneNumberSchema.safeParse(joinPhoneNumber(callingCode, typedNumber)).success).toBe(
      false,
    );
  });

  test.each([
    ['pt-PT', '+351'],
    ['zh-Hant-TW', '+886'],
    ['en', '+'],
  ])('guesses the calling code of locale %s', (locale, expectedCode) => {
    expect(guessCallingCode(locale)).toBe(expectedCode);
  });
});

describe('signInCodeSchema', () => {
  test('accepts a code pasted with spaces', () => {
    expect(signInCodeSchema.parse(' 012 345 ')).toBe('012345');
  });

  test('rejects a short code', () => {
    expect(signInCodeSchema.safeParse('12345').success).toBe(false);
  });
});
