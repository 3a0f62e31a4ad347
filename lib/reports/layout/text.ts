import type { Block } from './blocks';
import { drawTextRun } from './drawing';
import { hasGlyphs, type ReportFonts } from './fonts';
import { breakLines, measureRuns } from './line-breaking';
import type { TextStyle } from './theme';

const CAP_HEIGHT_RATIO = 0.71;
// Inter Bold is much wider than Bebas Neue at the same size.
const DISPLAY_FALLBACK_SCALE = 0.68;
const UNPRINTABLE_PATTERN = /[\p{Default_Ignorable_Code_Point}\p{Private_Use}]/gu;
const ALIGNMENT_FACTORS = { left: 0, center: 0.5, right: 1 };

export function createText(rawText: string, requestedStyle: TextStyle): Block {
  const text = rawText.replace(UNPRINTABLE_PATTERN, '');
  return (width, fonts) => {
    const style = resolveStyle(text, requestedStyle, fonts);
    const { size, lineHeight, color, align = 'left' } = style;
    const lines = breakLines(text, fonts[style.font], size, width);
    const baselineOffset = (lineHeight + size * CAP_HEIGHT_RATIO) / 2;
    return {
      height: lines.length * lineHeight,
      draw(page, left, top) {
        for (const [lineIndex, runs] of lines.entries()) {
          const y = top - baselineOffset - lineIndex * lineHeight;
          let x = left + (width - measureRuns(runs)) * ALIGNMENT_FACTORS[align];
          for (const run of runs) {
            drawTextRun(page, run, { x, y, size, color });
            x += run.width;
          }
        }
      },
    };
  };
}

/** Bebas Neue has only Latin letters, so a title in another script is set entirely in bold. */
function resolveStyle(text: string, style: TextStyle, fonts: ReportFonts): TextStyle {
  if (style.font !== 'display' || hasGlyphs(fonts.display[0], text)) return style;
  return { ...style, font: 'bold', size: style.size * DISPLAY_FALLBACK_SCALE };
}
