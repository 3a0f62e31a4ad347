import type { Font } from '@cantoo/fontkit';
import { PDFName, type PDFDocument, type PDFFont } from '@cantoo/pdf-lib';

import { loadFontFile } from './font-files';
import type { FontRole } from './theme';

interface ShapedGrapheme {
  /** Hexadecimal glyph ids in the embedded subset. */
  glyphCodes: string;
  /** The advance width at a font size of 1. */
  unitWidth: number;
}

export interface EmbeddedFont {
  pdfFont: PDFFont;
  resourceName: PDFName;
  codePoints: ReadonlySet<number>;
  shapeGrapheme(grapheme: string): ShapedGrapheme;
}

/** The fonts of each role, in order of preference. */
export type ReportFonts = Record<FontRole, readonly [EmbeddedFont, ...EmbeddedFont[]]>;

// Inter covers Latin, Greek and Cyrillic; these add the remaining European scripts.
const SCRIPT_FONTS = [
  {
    pattern: /\p{Script=Armenian}/u,
    fileName: 'noto-sans-armenian/500Medium/NotoSansArmenian_500Medium.ttf',
  },
  {
    pattern: /\p{Script=Georgian}/u,
    fileName: 'noto-sans-georgian/500Medium/NotoSansGeorgian_500Medium.ttf',
  },
];

// Text is shaped by grapheme, so substitutions are off. pdf-lib ignores glyph positioning.
const DISABLED_FEATURE_TAGS = ['calt', 'ccmp', 'frac', 'liga', 'locl', 'kern', 'mark', 'mkmk'];

/** Embeds the brand's fonts, and a further font for each script that `userText` needs. */
export async function embedReportFonts(
  document: PDFDocument,
  userText: string,
): Promise<ReportFonts> {
  const scriptFonts = await Promise.all(
    SCRIPT_FONTS.filter(({ pattern }) => pattern.test(userText)).map(({ fileName }) =>
      embedFont(document, fileName),
    ),
  );
  return {
    display: [await embedFont(document, 'bebas-neue/400Regular/BebasNeue_400Regular.ttf')],
    regular: [await embedFont(document, 'inter/400Regular/Inter_400Regular.ttf'), ...scriptFonts],
    bold: [await embedFont(document, 'inter/700Bold/Inter_700Bold.ttf'), ...scriptFonts],
  };
}

export function hasGlyphs({ codePoints }: EmbeddedFont, text: string): boolean {
  return Array.from(text).every((character) => codePoints.has(character.codePointAt(0) ?? 0));
}

async function embedFont(document: PDFDocument, fileName: string): Promise<EmbeddedFont> {
  const { bytes, parsedFont, codePoints } = await loadFontFile(fileName);
  document.registerFontkit({ create: () => parsedFont });
  const pdfFont = await document.embedFont(bytes, {
    subset: true,
    features: Object.fromEntries(DISABLED_FEATURE_TAGS.map((tag) => [tag, false])),
  });
  const shapedGraphemes = new Map<string, ShapedGrapheme>();
  return {
    pdfFont,
    resourceName: PDFName.of(pdfFont.name),
    codePoints,
    shapeGrapheme(grapheme) {
      const shapedGrapheme = shapedGraphemes.get(grapheme) ?? {
        glyphCodes: pdfFont.encodeText(grapheme).asString(),
        unitWidth: measureUnitWidth(parsedFont, grapheme),
      };
      shapedGraphemes.set(grapheme, shapedGrapheme);
      return shapedGrapheme;
    },
  };
}

/** Unlike `PDFFont.widthOfTextAtSize`, does not shape `text` a second time. */
function measureUnitWidth(font: Font, text: string): number {
  const glyphs = font.glyphsForString(text);
  return glyphs.reduce((sum, { advanceWidth }) => sum + advanceWidth, 0) / font.unitsPerEm;
}
