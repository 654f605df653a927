import { z } from 'zod';
import { Refusal } from './Refusal.js';

export const idSchema = z.string('Choose one').regex(/^[A-Za-z0-9][\w-]{0,127}$/, 'Choose one');

/** A calendar date, `YYYY-MM-DD`. */
export const dateSchema = z.iso
  .date('Choose a date')
  .refine(date => date >= '2000-01-01' && date < '2100-01-01', 'Choose a date from 2000 to 2099');

/** A time of day, `HH:mm`. */
export const timeSchema = z.iso.time({ precision: -1, error: 'Choose a time' });

/** Milliseconds since the Unix epoch. */
export const instantSchema = z
  .int('Choose a time')
  .min(0)
  .max(Date.UTC(2100, 0, 1));

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'This email address is too long')
  .pipe(z.email('Enter an email address like name@studio.in'));

/** Trimmed text that may be empty. An absent value is stored as `''`. */
export function createOptionalTextSchema(maxLength) {
  return z.string().trim().max(maxLength, `Use at most ${maxLength} characters`);
}

export function createTextSchema(maxLength, emptyMessage) {
  return createOptionalTextSchema(maxLength).min(1, emptyMessage);
}

/** Returns the parsed `value`, or throws a Refusal for its first issue. */
export function parseOrRefuse(schema, value) {
  const result = schema.safeParse(value);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  throw new Refusal('invalid', issue.message.slice(0, 200), { field: issue.path.join('.') });
}

/** The key under which two names count as equal, so that "Suite 2" matches "suite  2 ". */
export function normalizeName(name) {
  return name.normalize('NFC').trim().replace(/\s+/g, ' ').toLowerCase();
}

export function hasUniqueNames(names) {
  return new Set(names.map(normalizeName)).size === names.length;
}
