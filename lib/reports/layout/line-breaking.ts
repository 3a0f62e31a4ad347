import { hasGlyphs, type EmbeddedFont, type ReportFonts } from './fonts';

type FontList = ReportFonts['regular'];

/** Consecutive characters in one font. */
export interface TextRun {
  glyphCodes: string;
  font: EmbeddedFont;
  width: number;
}

const MISSING_GLYPH = '□';
const GRAPHEME_SEGMENTER = new Intl.Segmenter('en-GB');
const PRINTABLE_ASCII_PATTERN = /^[ -~]*$/;

/** Breaks `text` at newlines and spaces, and inside any word that is wider than `maxWidth`. */
export function breakLines(
  text: string,
  fonts: FontList,
  size: number,
  maxWidth: number,
): TextRun[][] {
  return text.split('\n').flatMap((paragraph) => {
    const space = splitRuns(' ', fonts, size);
    const lines: TextRun[][] = [];
    let line: TextRun[] = [];

    function appendRuns(separator: TextRun[], runs: TextRun[]): void {
      const extendedLine = line.length > 0 ? [...line, ...separator, ...runs] : runs;
      const overflows = line.length > 0 && measureRuns(extendedLine) > maxWidth;
      if (overflows) lines.push(line);
      line = overflows ? runs : extendedLine;
    }

    for (const word of paragraph.split(/\s+/)) {
      const graphemes = splitRuns(word, fonts, size);
      if (measureRuns(graphemes) <= maxWidth) appendRuns(space, graphemes);
      else graphemes.forEach((run, index) => appendRuns(index === 0 ? space : [], [run]));
    }
    return [...lines, line].map(mergeRuns);
  });
}

export function measureRuns(runs: readonly TextRun[]): number {
  return runs.reduce((sum, run) => sum + run.width, 0);
}

/** Returns one run for each grapheme, in the first font that can draw it. */
function splitRuns(text: string, fonts: FontList, size: number): TextRun[] {
  return splitGraphemes(text).map((grapheme) => {
    const matchingFont = fonts.find((candidate) => hasGlyphs(candidate, grapheme));
    const font = matchingFont ?? fonts[0];
    const { glyphCodes, unitWidth } = font.shapeGrapheme(matchingFont ? grapheme : MISSING_GLYPH);
    return { glyphCodes, font, width: unitWidth * size };
  });
}

function splitGraphemes(text: string): string[] {
  // Intl.Segmenter is slow, and most words do not need it.
  if (PRINTABLE_ASCII_PATTERN.test(text)) return Array.from(text);
  return Array.from(GRAPHEME_SEGMENTER.segment(text), ({ segment }) => segment);
}

function mergeRuns(runs: readonly TextRun[]): TextRun[] {
  const mergedRuns: TextRun[] = [];
  for (const run of runs) {
    const previousRun = mergedRuns.at(-1);
    if (previousRun?.font === run.font) {
      previousRun.glyphCodes += run.glyphCodes;
      previousRun.width += run.width;
    } else {
      mergedRuns.push({ ...run });
    }
  }
  return mergedRuns;
}
