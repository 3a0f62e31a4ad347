import { z } from 'zod';

import { canonicaliseBrand } from './brands';
import { type DotDateError, findDotDate, parseDateCode } from './dot-code';
import { parseLeadingLoadSpeed } from './load-speed';
import { normaliseMarkingText, replaceDigitHomoglyphs } from './normalise-text';
import { findTyreSize } from './tyre-size';

export const MAX_MARKING_LENGTH = 40;

type FieldResult = { value: string } | { message: string };

const DATE_MESSAGES: Record<DotDateError, string> = {
  missing: 'Enter just the four digits at the end of the DOT code, such as 2319.',
  threeDigits:
    'That is only three digits. Look for a fourth. If there is none, the tyre was made in 2000 or earlier and should be replaced.',
  invalidWeek: 'The first two digits are the week, from 01 to 53.',
  future: 'That date is in the future. The week comes first, then the year.',
};

function parseTypedBrand(text: string): FieldResult {
  const value = canonicaliseBrand(text);
  const hasControlCharacter = [...value].some((character) => character < ' ');
  return hasControlCharacter
    ? { message: 'The brand has a hidden character. Retype it.' }
    : { value };
}

function parseTypedSize(text: string): FieldResult {
  const match = findTyreSize(text);
  const remainder = match?.textAfter.trim() ?? '';
  // Drivers often copy the whole line, so a service description or words may follow the size.
  const isRemainderValid = !/^[\d./]/.test(remainder) || parseLeadingLoadSpeed(remainder) !== null;
  if (match && match.textBefore === '' && isRemainderValid) return { value: match.size.code };

  const lacksConstruction = /^\d{3}[ /]*\d{2}[ /]*\d{2}\b/.test(normaliseMarkingText(text));
  return {
    message: lacksConstruction
      ? 'Add the letter before the rim size, such as the R in 205/55 R16.'
      : 'Enter the size as it is on the tyre, such as 205/55 R16.',
  };
}

/** Returns the load and speed that follow the size in `text`, such as `91V` in `205/55 R16 91V`. */
export function findLoadSpeedAfterSize(text: string): string | undefined {
  return parseLeadingLoadSpeed(findTyreSize(text)?.textAfter ?? '')?.loadSpeed.code;
}

function parseTypedLoadSpeed(text: string): FieldResult {
  const match = parseLeadingLoadSpeed(findTyreSize(text)?.textAfter ?? text);
  return match?.textAfter === ''
    ? { value: match.loadSpeed.code }
    : { message: 'Enter the load number and speed letter that follow the size, such as 91V.' };
}

function parseTypedDate(text: string): FieldResult {
  const now = new Date();
  const code = normaliseMarkingText(text).replace(/^DOT ?/, '');
  const digits = replaceDigitHomoglyphs(code).replace(/[ ()./-]/g, '');
  const result = digits.length <= 4 ? parseDateCode(digits, now) : findDotDate(`DOT ${code}`, now);
  return result.status === 'valid'
    ? { value: result.dotWeekYear }
    : { message: DATE_MESSAGES[result.status] };
}

function createFieldSchema(parseField: (text: string) => FieldResult) {
  return z
    .string()
    .trim()
    .max(MAX_MARKING_LENGTH, `Use ${MAX_MARKING_LENGTH} characters or fewer.`)
    .nullable()
    .transform((text, context) => {
      if (!text) return null;
      const result = parseField(text);
      if ('value' in result) return result.value;
      context.addIssue({ code: 'custom', message: result.message });
      return z.NEVER;
    });
}

/** Converts markings as drivers type them to canonical values. Blank fields become `null`. */
export const typedMarkingsSchema = z.object({
  brand: createFieldSchema(parseTypedBrand),
  sizeCode: createFieldSchema(parseTypedSize),
  loadSpeed: createFieldSchema(parseTypedLoadSpeed),
  dotWeekYear: createFieldSchema(parseTypedDate),
});
export type TypedMarkingsInput = z.input<typeof typedMarkingsSchema>;
export type TypedMarkings = z.output<typeof typedMarkingsSchema>;

const sizeInputSchema = z.looseObject({ sizeCode: z.string().trim().max(MAX_MARKING_LENGTH) });

function fillOmittedLoadSpeed(input: unknown): unknown {
  const { data } = sizeInputSchema.safeParse(input);
  const loadSpeed = data && findLoadSpeedAfterSize(data.sizeCode);
  return loadSpeed ? { loadSpeed, ...data } : input;
}

/** Every field is optional. An omitted `loadSpeed` is taken from the text of `sizeCode`, if it has one. */
export const typedMarkingsPatchSchema = z.preprocess(
  fillOmittedLoadSpeed,
  typedMarkingsSchema.partial(),
);
