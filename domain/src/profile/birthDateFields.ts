import { parseDigits } from 'libphonenumber-js';
import { z } from 'zod';
import { birthDateSchema } from './profileSchemas';

// parseDigits also converts the digits of Arabic, Persian and full-width keypads.
const datePartSchema = z
  .string()
  .overwrite(parseDigits)
  .min(1, 'Enter the day, month and year as numbers.');

/** Parses the three typed fields into `YYYY-MM-DD`. */
export const birthDateFieldsSchema = z
  .object({
    day: datePartSchema,
    month: datePartSchema,
    year: datePartSchema.length(4, 'Enter all four digits of the year.'),
  })
  .transform(({ day, month, year }) => `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`)
  .pipe(birthDateSchema);

export type BirthDateFields = z.input<typeof birthDateFieldsSchema>;
