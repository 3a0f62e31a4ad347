import { DIGIT_OR_HOMOGLYPH, normaliseMarkingText, replaceDigitHomoglyphs } from './normalise-text';

export type TyreSizeForm = 'metric' | 'noAspect' | 'flotation' | 'numeric' | 'millimetreRim';

export interface TyreSize {
  /** Canonical spelling without spaces, such as `205/55ZR16` or `31x10.50R15LT`. */
  code: string;
  form: TyreSizeForm;
  widthMm: number | null;
  aspectPercent: number | null;
  rimInches: number | null;
  isTemporarySpare: boolean;
}

export interface TyreSizeMatch {
  size: TyreSize;
  /** The normalised text on either side of the size. */
  textBefore: string;
  textAfter: string;
}

interface SizeSyntax {
  form: TyreSizeForm;
  /** Captures prefix, first dimension, second dimension, construction, rim and suffix. */
  pattern: RegExp;
  formatSection(first: string, second: string): string;
}

const DIGIT = DIGIT_OR_HOMOGLYPH;
const WIDTH = `([1-4I]${DIGIT}{2})`;
const INCH_RIM = `[12I]${DIGIT}(?:\\.5)?`;
const MILLIMETRE_RIM = '[3-5]\\d[05]';

function buildSizePattern(section: string, rim: string): RegExp {
  const prefix = '(?:\\b(P|LT|ST|HL|T) ?)?';
  const construction = '((?:[ZVHS] ?)?R(?: ?F)?|[DB-])';
  const suffix = '(?: ?(CP|C|LT)(?![A-Z]))?';
  return new RegExp(`${prefix}${section} ?(?:[/-] ?)?${construction} ?(${rim})${suffix}`);
}

const SIZE_SYNTAXES: SizeSyntax[] = [
  {
    form: 'metric',
    pattern: buildSizePattern(`${WIDTH} ?[/-]? ?([2-9]${DIGIT})`, INCH_RIM),
    formatSection: (width, aspect) => `${width}/${aspect}`,
  },
  {
    form: 'millimetreRim',
    pattern: buildSizePattern(`${WIDTH} ?/ ?([2-9]${DIGIT})`, MILLIMETRE_RIM),
    formatSection: (width, aspect) => `${width}/${aspect}`,
  },
  {
    form: 'millimetreRim',
    pattern: buildSizePattern(`${WIDTH} ?[/-] ?([5-8]${DIGIT}{2})`, MILLIMETRE_RIM),
    formatSection: (width, diameter) => `${width}-${diameter}`,
  },
  {
    form: 'flotation',
    pattern: buildSizePattern('([2-4]\\d) ?X ?(\\d{1,2}(?:\\.\\d{1,2})?)', INCH_RIM),
    formatSection: (diameter, width) => `${diameter}x${Number(width).toFixed(2)}`,
  },
  {
    form: 'numeric',
    pattern: buildSizePattern('([4-9])\\.(\\d{2})', INCH_RIM),
    formatSection: (inches, hundredths) => `${inches}.${hundredths}`,
  },
  {
    form: 'noAspect',
    pattern: buildSizePattern(`([12I]${DIGIT}5)()`, INCH_RIM),
    formatSection: (width) => width,
  },
];

function matchSizeSyntax(text: string, syntax: SizeSyntax): TyreSizeMatch | null {
  const match = syntax.pattern.exec(text);
  if (!match) return null;

  const textBefore = text.slice(0, match.index);
  // A preceding digit or separator means that the match is the tail of a longer number.
  if (/[\d./]$/.test(textBefore)) return null;

  const [prefix = '', first = '', second = '', construction = '', rim = '', suffix = ''] = match
    .slice(1)
    .map((group = '') => replaceDigitHomoglyphs(group).replace(/ /g, ''));
  const isMetricWidth = syntax.form !== 'flotation' && syntax.form !== 'numeric';
  const size: TyreSize = {
    code: prefix + syntax.formatSection(first, second) + construction + rim + suffix,
    form: syntax.form,
    widthMm: isMetricWidth ? Number(first) : null,
    aspectPercent: syntax.form === 'metric' ? Number(second) : null,
    rimInches: syntax.form === 'millimetreRim' ? null : Number(rim),
    isTemporarySpare: prefix === 'T',
  };
  return { size, textBefore, textAfter: text.slice(match.index + match[0].length) };
}

/** Finds a size anywhere in `text`. Checks syntax only; see `isPlausibleTyreSize` for ranges. */
export function findTyreSize(text: string): TyreSizeMatch | null {
  const normalisedText = normaliseMarkingText(text);
  for (const syntax of SIZE_SYNTAXES) {
    const match = matchSizeSyntax(normalisedText, syntax);
    if (match) return match;
  }
  return null;
}

const MM_PER_INCH = 25.4;
export const TRUCK_RIMS_INCHES = [16.5, 17.5, 19.5, 22.5];

/**
 * Whether a metric size lies in the ranges that manufacturers produce. Typed sizes are accepted
 * outside them; recognised sizes are not.
 */
export function isPlausibleTyreSize({
  widthMm,
  aspectPercent,
  rimInches,
}: Pick<TyreSize, 'widthMm' | 'aspectPercent' | 'rimInches'>): boolean {
  if (widthMm === null || aspectPercent === null || rimInches === null) return true;
  if (widthMm % 10 !== 5 || aspectPercent % 5 !== 0 || aspectPercent < 25) return false;

  const diameterMm = rimInches * MM_PER_INCH + (2 * widthMm * aspectPercent) / 100;
  if (TRUCK_RIMS_INCHES.includes(rimInches)) return diameterMm >= 700 && diameterMm <= 1200;
  const isCarRim = Number.isInteger(rimInches) && rimInches <= 24;
  return isCarRim && widthMm <= 355 && diameterMm >= 450 && diameterMm <= 950;
}
