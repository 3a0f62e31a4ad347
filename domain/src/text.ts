import { z } from 'zod';

// PostgreSQL rejects NUL and cannot store unpaired surrogates; the others are invisible paste artefacts.
const UNSTORABLE_OR_INVISIBLE_PATTERN = /(?![\t\n])[\p{Cc}\p{Cs}\u200B\uFEFF]/gu;

/** Applies NFC and LF line endings, removes invisible characters and trims. */
export function normaliseMultilineText(text: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(UNSTORABLE_OR_INVISIBLE_PATTERN, '')
    .normalize('NFC')
    .trim();
}

export function normaliseSingleLineText(text: string): string {
  return normaliseMultilineText(text).replace(/\s+/g, ' ');
}

/** Counts code points, as PostgreSQL's `char_length` does. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function createTextSchema(maxLength: number, normaliseText = normaliseSingleLineText) {
  return z
    .string()
    .overwrite(normaliseText)
    .refine((text) => countCharacters(text) <= maxLength, `Use ${maxLength} characters or fewer.`)
    .meta({ maxLength });
}

/** Like `createTextSchema`, but accepts null and maps blank text to null. */
export function createNullableTextSchema(
  maxLength: number,
  normaliseText = normaliseSingleLineText,
) {
  return createTextSchema(maxLength, normaliseText)
    .transform((text) => (text === '' ? null : text))
    .pipe(z.string().nullable())
    .nullable();
}
