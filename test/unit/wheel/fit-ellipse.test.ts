import { describe, expect, it } from 'vitest';

import { fitEllipse, fitSimilarEllipse } from '@/analysis/wheel/fit-ellipse';
import { getEllipsePoint } from '@/analysis/wheel/wheel-geometry';

const ELLIPSE = { centerX: 50, centerY: 44, radiusX: 20, radiusY: 32, rotationRadians: 0.4 };

function samplePoints(ellipse, turnFraction = 1) {
  return Array.from({ length: 60 }, (_, index) =>
    getEllipsePoint(ellipse, (2 * Math.PI * turnFraction * index) / 60),
  );
}

function matchEllipse(ellipse) {
  return Object.fromEntries(
    Object.entries(ellipse).map(([name, value]) => [name, expect.closeTo(value, 3)]),
  );
}

describe('fitEllipse', () => {
  it('recovers a rotated ellipse', () => {
    expect(fitEllipse(samplePoints(ELLIPSE))?.ellipse).toEqual(matchEllipse(ELLIPSE));
  });

  it('recovers an ellipse from 60% of its arc', () => {
    expect(fitEllipse(samplePoints(ELLIPSE, 0.6))?.ellipse).toEqual(matchEllipse(ELLIPSE));
  });

  it('discards outliers', () => {
    const points = [...samplePoints(ELLIPSE), { x: 85, y: 44 }, { x: 52, y: 40 }];
    expect(fitEllipse(points)).toEqual({ ellipse: matchEllipse(ELLIPSE), inlierCount: 60 });
  });

  it('returns null for too few points', () => {
    expect(fitEllipse(samplePoints(ELLIPSE).slice(0, 5))).toBeNull();
  });
});

describe('fitSimilarEllipse', () => {
  it("recovers a larger, offset ellipse of the template's shape", () => {
    const expected = { ...ELLIPSE, centerX: 52, centerY: 41, radiusX: 30, radiusY: 48 };
    expect(fitSimilarEllipse(samplePoints(expected), ELLIPSE)?.ellipse).toEqual(
      matchEllipse(expected),
    );
  });
});
