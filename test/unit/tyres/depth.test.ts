import { formatDepth, getDepthLevel, parseDepth } from '@treadlight/domain/tyres/depth';
import { computeTreadLoss, depthReadingInputSchema } from '@treadlight/domain/tyres/depth-reading';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  buildTyres,
  createAxleSwap,
  createDepthReading,
  createReplacement,
  getTyre,
} from '@/test/support/tyre-records';

function parseInput(depth, unit?) {
  return depthReadingInputSchema.safeParse({ position: 'FL', depth, unit });
}

describe('depthReadingInputSchema', () => {
  it.each([
    ['2,9', 2.9, 'mm'],
    [2.9, 2.9, 'mm'],
    [' 3 mm ', 3, 'mm'],
    ['3MM', 3, 'mm'],
    ['４．５', 4.5, 'mm'],
    ['.5', 0.5, 'mm'],
    ['0', 0, 'mm'],
    ['4/32', 3.18, '32nds'],
    ['4 / 32”', 3.18, '32nds'],
    ['4/32nds', 3.18, '32nds'],
    ['4 32nds', 3.18, '32nds'],
    ['⅛ in', 3.18, '32nds'],
  ])('parses %j as %f mm', (depth, depthMm, unit) => {
    expect(parseInput(depth).data).toMatchObject({ depthMm, unit });
  });

  it('applies the unit field to a bare number', () => {
    expect(parseInput('6', '32nds').data).toMatchObject({ depthMm: 4.76, unit: '32nds' });
  });

  it('prefers a unit in the text to the unit field', () => {
    expect(parseInput('6 mm', '32nds').data).toMatchObject({ depthMm: 6, unit: 'mm' });
  });

  it.each(['', 'deep', '-1', '3.2.1', '3 4', '4/0', '1e1', '3 cm', '9'.repeat(5000)])(
    'rejects the syntax of input %#',
    (depth) => {
      expect(parseInput(depth).error?.issues).toMatchObject([
        { path: ['depth'], message: 'Enter the depth as a number, such as 4.5 or 6/32.' },
      ]);
    },
  );

  it.each([
    ['29', 'from 0 to 20 mm'],
    ['26/32', 'from 0 to 25/32 in'],
  ])('rejects %s with the range in its own unit', (depth, expectedRange) => {
    expect(parseInput(depth).error?.issues[0].message).toContain(expectedRange);
  });
});

describe('formatDepth', () => {
  it('produces text that parses to the same depth', () => {
    const textArbitrary = fc.oneof(
      fc.integer({ min: 0, max: 2000 }).map((hundredths) => `${hundredths / 100} mm`),
      fc.integer({ min: 0, max: 50 }).map((halves) => `${halves / 2}/32`),
    );
    const property = fc.property(textArbitrary, (text) => {
      const depth = parseDepth(text, 'mm');

      expect(parseDepth(formatDepth(depth), 'mm')).toEqual(depth);
    });
    fc.assert(property, { seed: 20270108, numRuns: 500 });
  });
});

describe('getDepthLevel', () => {
  it.each([
    ['3', 'adequate'],
    ['4/32', 'adequate'],
    ['2.99', 'low'],
    ['1.7', 'low'],
    ['1.6', 'worn_out'],
    ['2/32', 'worn_out'],
  ])('classifies %s as %s', (text, expectedLevel) => {
    expect(getDepthLevel(parseDepth(text, 'mm').depthMm)).toBe(expectedLevel);
  });
});

describe('FL measured as 4.0 mm on 1 March and 2,9 on 10 September', () => {
  const marchReading = createDepthReading('FL', '4.0 mm', '2026-03-01');
  const septemberReading = createDepthReading('FL', '2,9', '2026-09-10');
  const depthReadings = [septemberReading, marchReading];

  it('has lost 1.1 mm', () => {
    const tyre = getTyre(buildTyres({ depthReadings }), 'FL');

    expect(computeTreadLoss(tyre.depthReadings)).toEqual({
      lossMm: 1.1,
      since: marchReading.measuredAt,
    });
  });

  it('has no readings after a new FL is fitted', () => {
    const tyres = buildTyres({ depthReadings, changes: [createReplacement(['FL'], '2026-09-11')] });

    expect(getTyre(tyres, 'FL').depthReadings).toEqual([]);
  });

  it('keeps its readings after a rotation', () => {
    const tyres = buildTyres({ depthReadings, changes: [createAxleSwap('2026-09-11')] });

    expect(getTyre(tyres, 'RL').depthReadings).toEqual([marchReading, septemberReading]);
  });
});
