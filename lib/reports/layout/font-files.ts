import { readFile } from 'node:fs/promises';
import path from 'node:path';

import fontkit, { type Font } from '@cantoo/fontkit';

export interface FontFile {
  bytes: Uint8Array;
  parsedFont: Font;
  codePoints: ReadonlySet<number>;
}

const fontFilesByName = new Map<string, FontFile>();

/** Parses each font once a process. `fileName` is relative to `node_modules/@expo-google-fonts`. */
export async function loadFontFile(fileName: string): Promise<FontFile> {
  const fontFile = fontFilesByName.get(fileName) ?? (await parseFontFile(fileName));
  fontFilesByName.set(fileName, fontFile);
  return fontFile;
}

async function parseFontFile(fileName: string): Promise<FontFile> {
  const fontPath = path.join(
    /* turbopackIgnore: true */ process.cwd(),
    'node_modules/@expo-google-fonts',
    fileName,
  );
  const bytes = await readFile(fontPath);
  const parsedFont = fontkit.create(bytes);
  if (!parsedFont || !('characterSet' in parsedFont)) {
    throw new Error(`fileName ${fileName} is not a single font`);
  }
  const codePoints = new Set(parsedFont.characterSet);
  // fontkit keeps the code points of a glyph's first lookup. Subsetting "ż" looks up "z" with none,
  // which would drop that letter from the extracted text of later documents.
  for (const codePoint of codePoints) parsedFont.glyphForCodePoint(codePoint);
  return { bytes, parsedFont, codePoints };
}
