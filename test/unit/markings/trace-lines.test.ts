import { describe, expect, it } from 'vitest';

import { traceTextLines } from '@/analysis/markings/trace-lines';

function buildRow(left, right, y, overrides = {}) {
  return Array.from({ length: (right - left) / 4 }, (_, index) => ({
    x: left + 4 * index,
    y,
    directionX: 1,
    directionY: 0,
    capHeight: 20,
    pitch: 16,
    textProbability: 0.9,
    markingProbability: 0.5,
    ...overrides,
  }));
}

describe('traceTextLines', () => {
  it('joins words across a space', () => {
    expect(traceTextLines([...buildRow(0, 100, 50), ...buildRow(140, 240, 50)])).toHaveLength(1);
  });

  it('separates distant words', () => {
    expect(traceTextLines([...buildRow(0, 100, 50), ...buildRow(400, 500, 50)])).toHaveLength(2);
  });

  it('separates adjacent rows', () => {
    expect(traceTextLines([...buildRow(0, 100, 50), ...buildRow(0, 100, 76)])).toHaveLength(2);
  });

  it('follows a closed circle once', () => {
    const points = buildRow(0, 1884, 0).map((point) => {
      const [sine, cosine] = [Math.sin(point.x / 300), Math.cos(point.x / 300)];
      return { ...point, x: 300 * sine, y: -300 * cosine, directionX: cosine, directionY: sine };
    });
    expect(traceTextLines(points)).toHaveLength(1);
  });
});
