import { DIGIT_OR_HOMOGLYPH, normaliseMarkingText, replaceDigitHomoglyphs } from './normalise-text';

/** In ascending order of rated speed. */
export const SPEED_SYMBOLS = 'JKLMNPQRSTUHVWY';
export const MIN_LOAD_INDEX = 60;
export const MAX_LOAD_INDEX = 170;

export interface LoadSpeed {
  /** Canonical spelling, such as `91V`, `107/105R` or `(97Y)`. */
  code: string;
  loadIndex: number;
  /** The load index for twin fitment. */
  dualLoadIndex: number | null;
  speedSymbol: string;
}

export interface LoadSpeedMatch {
  loadSpeed: LoadSpeed;
  textAfter: string;
}

const LOAD_INDEX = `(${DIGIT_OR_HOMOGLYPH}{2,3})`;
const QUALIFIERS = '(?:(?:XL|EXTRA LOAD|REINF(?:ORCED)?|RFT|RF|AC|TL|M ?\\+ ?S) ?)*';
const LOAD_SPEED_PATTERN = new RegExp(
  `^${QUALIFIERS}(\\( ?)?${LOAD_INDEX}(?: ?/ ?${LOAD_INDEX})? ?([${SPEED_SYMBOLS}])( ?\\))?` +
    `(?: ?${QUALIFIERS})(?![A-Z])`,
);

/** Parses the service description at the start of `text`, skipping qualifiers such as `XL`. */
export function parseLeadingLoadSpeed(text: string): LoadSpeedMatch | null {
  const normalisedText = normaliseMarkingText(text);
  const match = LOAD_SPEED_PATTERN.exec(normalisedText);
  if (!match) return null;

  const [matchedText, opening, single = '', dual, speedSymbol = '', closing] = match;
  const loadIndex = Number(replaceDigitHomoglyphs(single));
  const dualLoadIndex = dual === undefined ? null : Number(replaceDigitHomoglyphs(dual));
  if (loadIndex < MIN_LOAD_INDEX || loadIndex > MAX_LOAD_INDEX) return null;
  if (dualLoadIndex !== null && (dualLoadIndex < MIN_LOAD_INDEX || dualLoadIndex >= loadIndex)) {
    return null;
  }

  const bareCode = `${loadIndex}${dualLoadIndex === null ? '' : `/${dualLoadIndex}`}${speedSymbol}`;
  // Parentheses carry meaning only around Y, where they mark a rating above 300 km/h.
  const code = opening && closing && speedSymbol === 'Y' ? `(${bareCode})` : bareCode;
  return {
    loadSpeed: { code, loadIndex, dualLoadIndex, speedSymbol },
    textAfter: normalisedText.slice(matchedText.length),
  };
}
