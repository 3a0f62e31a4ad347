import { extractText } from 'unpdf';

/** Returns the text of each page, with each run of whitespace reduced to one space. */
export async function extractPdfPages(pdf: Uint8Array): Promise<string[]> {
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map((pageText) => pageText.replace(/\s+/g, ' '));
}
