/** Folds case, width, separators and whitespace so that the grammar sees one spelling. */
export function normaliseMarkingText(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\u200B-\u200F\u2060]/g, '')
    .replace(/[×*]/g, 'X')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\\\u2044\u2215]/g, '/')
    .replace(/(\d),(\d)/g, '$1.$2')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Regular expression class for a position where the grammar requires a digit. */
export const DIGIT_OR_HOMOGLYPH = '[0-9OI]';

export function replaceDigitHomoglyphs(text: string): string {
  return text.replace(/O/g, '0').replace(/I/g, '1');
}
