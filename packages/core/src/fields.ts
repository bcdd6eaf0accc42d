import { z } from 'zod';

export const idSchema = z.string().regex(/^[\w-]{1,36}$/, 'This is not an id.');

/** Milliseconds since 1970 in UTC, up to the year 9999. */
export const instantSchema = z
  .int('Give a date as milliseconds since 1970.')
  .min(0)
  .max(253_402_300_799_999);

export const latLngShape = {
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
};

/** One line of text that people type and others read. */
export function nameSchema(maxLength: number): z.ZodString {
  return z
    .string('Enter a name.')
    .trim()
    .refine((name) => /[^\s\p{Default_Ignorable_Code_Point}]/u.test(name), 'Enter a name.')
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .refine((name) => !/[\p{Cc}\p{Cs}]/u.test(name), 'Use one line of ordinary text.');
}

export function wholeNumberSchema(min: number, max: number): z.ZodInt {
  const message = `Enter a whole number from ${min} to ${max}.`;
  return z.int(message).min(min, message).max(max, message);
}
