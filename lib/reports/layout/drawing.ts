// PDFPage's drawing methods shape each string and parse an SVG path on every call, and write numbers
// with up to 17 digits. These operators take a fraction of that time.
import {
  beginText,
  endText,
  fill,
  PDFHexString,
  PDFOperator,
  PDFOperatorNames,
  showText,
  type PDFPage,
  type RGB,
} from '@cantoo/pdf-lib';

import type { TextRun } from './line-breaking';

const ROUNDING_FACTOR = 1000;

interface Placement {
  x: number;
  y: number;
  color: RGB;
}

export function fillRectangle(
  page: PDFPage,
  { x, y, width, height, color }: Placement & { width: number; height: number },
): void {
  page.pushOperators(
    createFillColorOperator(color),
    PDFOperator.of(PDFOperatorNames.AppendRectangle, [x, y, width, height].map(formatOperand)),
    fill(),
  );
}

export function drawTextRun(
  page: PDFPage,
  { font: { pdfFont, resourceName }, glyphCodes }: TextRun,
  { x, y, size, color }: Placement & { size: number },
): void {
  page.node.setFontDictionary(resourceName, pdfFont.ref);
  page.pushOperators(
    beginText(),
    createFillColorOperator(color),
    PDFOperator.of(PDFOperatorNames.SetFontAndSize, [resourceName, formatOperand(size)]),
    PDFOperator.of(PDFOperatorNames.MoveText, [x, y].map(formatOperand)),
    showText(PDFHexString.of(glyphCodes)),
    endText(),
  );
}

function createFillColorOperator({ red, green, blue }: RGB): PDFOperator {
  return PDFOperator.of(
    PDFOperatorNames.NonStrokingColorRgb,
    [red, green, blue].map(formatOperand),
  );
}

function formatOperand(value: number): string {
  return String(Math.round(value * ROUNDING_FACTOR) / ROUNDING_FACTOR);
}
