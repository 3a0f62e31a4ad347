// PDFPage's drawText and drawRectangle shape each string and parse an SVG path on every call, which
// takes several times as long as these operators.
import {
  beginText,
  endText,
  fill,
  moveText,
  PDFHexString,
  PDFName,
  rectangle,
  setFillingColor,
  setFontAndSize,
  showText,
  type PDFPage,
  type RGB,
} from '@cantoo/pdf-lib';

import type { TextRun } from './line-breaking';

interface Placement {
  x: number;
  y: number;
  color: RGB;
}

export function fillRectangle(
  page: PDFPage,
  { x, y, width, height, color }: Placement & { width: number; height: number },
): void {
  page.pushOperators(setFillingColor(color), rectangle(x, y, width, height), fill());
}

export function drawTextRun(
  page: PDFPage,
  { font: { pdfFont }, glyphCodes }: TextRun,
  { x, y, size, color }: Placement & { size: number },
): void {
  page.node.setFontDictionary(PDFName.of(pdfFont.name), pdfFont.ref);
  page.pushOperators(
    beginText(),
    setFillingColor(color),
    setFontAndSize(pdfFont.name, size),
    moveText(x, y),
    showText(PDFHexString.of(glyphCodes)),
    endText(),
  );
}
