import { describe, expect, it } from 'vitest';

import { decodeBestPath } from '@/analysis/markings/ctc-frames';
import { findFieldMatches } from '@/analysis/markings/field-matches';
import { FIELD_GROUPS, listMarkingSpans } from '@/analysis/markings/marking-spans';
import config from '@/analysis/markings/text-model-config.json';
import { buildFrames } from '@/test/support/ctc-frames';

const [BRAND_GROUP, SIZE_GROUP, DATE_GROUP] = FIELD_GROUPS;
const MARGIN = '    ';

/** The first column of each character holds that character. */
function createReading(line) {
  const text = MARGIN + line + MARGIN;
  const frames = buildFrames(text);
  const columnsPerCharacter = (frames.length / text.length) * config.stridePx;
  const columns = [...text].flatMap((character) =>
    Array.from({ length: columnsPerCharacter }, (_, index) => ({
      character: index === 0 ? character : '',
    })),
  );
  return { text: decodeBestPath(frames), matches: findFieldMatches(frames, true), columns };
}

function listSpanTexts(lines, group) {
  const spans = listMarkingSpans(lines.map(createReading), group);
  return spans.map((columns) =>
    columns
      .map(({ character }) => character)
      .join('')
      .trim(),
  );
}

describe('listMarkingSpans', () => {
  it('cuts a brand out of a long line', () => {
    expect(listSpanTexts(['TUBELESS  MICHELIN  RADIAL'], BRAND_GROUP)).toEqual(['MICHELIN']);
  });

  it('keeps the load and speed with their size', () => {
    expect(listSpanTexts(['EXTRA LOAD  205/55R16 91V'], SIZE_GROUP)).toEqual(['205/55R16 91V']);
  });

  it('keeps the whole DOT code before a date', () => {
    expect(listSpanTexts(['DOT 1VR 100WNM 3724'], DATE_GROUP)).toEqual(['DOT 1VR 100WNM 3724']);
  });

  it('lists a misread size after a legible one', () => {
    expect(listSpanTexts(['X5/6XRX', '185/60R14'], SIZE_GROUP)).toEqual(['185/60R14', 'X5/6XRX']);
  });

  it('ignores text that does not resemble the fields', () => {
    expect(listSpanTexts(['MAX LOAD 690 KG'], SIZE_GROUP)).toEqual([]);
  });
});
