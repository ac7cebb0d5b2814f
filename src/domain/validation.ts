import { z } from 'zod';
import { parseIsbn } from './isbn';
import { normalizeServerUrl } from './serverUrl';

// The input rules of docs/api.md. Each issue's message is a field error code, as the server sends.

export const LIMITS = {
  nameLength: 40,
  minPasswordLength: 8,
  passwordLength: 128,
  inviteCodeLength: 6,
  interestCount: 20,
  interestLength: 30,
  titleLength: 300,
  authorCount: 10,
  authorLength: 120,
  descriptionLength: 4000,
  pageCount: 20_000,
  manualLogMinutes: 600,
} as const;

const EARLIEST_DATE = '1900-01-01';

export function countCodePoints(text: string): number {
  return [...text].length;
}

function getTypeErrorCode(issue: { input: unknown }): string {
  return issue.input === undefined || issue.input === null ? 'required' : 'invalid';
}

const stringSchema = z.string({ error: getTypeErrorCode });

/** Trimmed text of up to `maxLength` code points, which may be empty. */
export function createTextSchema(maxLength: number): z.ZodString {
  return stringSchema.trim().refine((text) => countCodePoints(text) <= maxLength, 'too_long');
}

export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).min(1, 'required');
}

export function createIntegerSchema(minimum: number, maximum: number): z.ZodNumber {
  return z
    .number({ error: getTypeErrorCode })
    .int('invalid')
    .min(minimum, 'out_of_range')
    .max(maximum, 'out_of_range');
}

/** Reads a number field: null when empty, NaN when it is not an integer. */
export function parseIntegerText(text: string): number | null {
  const digits = text.normalize('NFKC').trim();
  if (digits === '') return null;
  return /^-?\d+$/.test(digits) ? Number(digits) : NaN;
}

export const emailSchema = createRequiredTextSchema(254)
  .toLowerCase()
  .regex(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, 'invalid');

export const passwordSchema = stringSchema.min(1, 'required');

export const newPasswordSchema = passwordSchema
  .refine((text) => countCodePoints(text) >= LIMITS.minPasswordLength, 'too_short')
  .refine((text) => countCodePoints(text) <= LIMITS.passwordLength, 'too_long');

export const displayNameSchema = createRequiredTextSchema(LIMITS.nameLength);

export const familyNameSchema = createRequiredTextSchema(LIMITS.nameLength);

export const inviteCodeSchema = stringSchema
  .normalize('NFKC')
  .trim()
  .toUpperCase()
  .min(1, 'required')
  .length(LIMITS.inviteCodeLength, 'invalid');

const interestSchema = createRequiredTextSchema(LIMITS.interestLength);

export const interestsSchema = z
  .array(interestSchema, { error: getTypeErrorCode })
  .max(LIMITS.interestCount, 'too_many')
  .refine((tags) => new Set(tags.map((tag) => tag.toLowerCase())).size === tags.length, 'invalid');

export const titleSchema = createRequiredTextSchema(LIMITS.titleLength);

export const authorsSchema = z
  .array(createRequiredTextSchema(LIMITS.authorLength), { error: getTypeErrorCode })
  .max(LIMITS.authorCount, 'too_many');

/** Gives an ISBN-13, or null for empty text. */
export const isbnSchema = stringSchema
  .trim()
  .refine((text) => text === '' || parseIsbn(text) !== null, 'invalid')
  .transform(parseIsbn);

export const descriptionSchema = createTextSchema(LIMITS.descriptionLength);

export const pageCountSchema = createIntegerSchema(1, LIMITS.pageCount);

export const minutesSchema = createIntegerSchema(1, LIMITS.manualLogMinutes);

export const percentageSchema = createIntegerSchema(0, 100);

export function createPageSchema(pageCount: number | null): z.ZodNumber {
  return createIntegerSchema(1, pageCount ?? LIMITS.pageCount);
}

export function createPastDateSchema(today: string): z.ZodType<string, string> {
  return z.iso
    .date({ error: getTypeErrorCode })
    .refine((date) => date >= EARLIEST_DATE, 'out_of_range')
    .refine((date) => date <= today, 'future_date');
}

/** Gives the normalized address. `https_required` is the one code that only the app uses. */
export function createServerUrlSchema(allowsHttp: boolean): z.ZodType<string, string> {
  return stringSchema
    .trim()
    .min(1, 'required')
    .transform(normalizeServerUrl)
    .pipe(
      z.string('invalid').refine((url) => allowsHttp || url.startsWith('https:'), 'https_required'),
    );
}
