import { computePhotoTransform, getPhotoSizeError } from '@treadlight/domain/photo-size';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

describe('getPhotoSizeError', () => {
  test('rejects 12000 × 3000 as a panorama', () => {
    expect(getPhotoSizeError({ width: 12000, height: 3000 })).toContain('panorama');
  });

  test('rejects 1000 × 799 as too small', () => {
    expect(getPhotoSizeError({ width: 1000, height: 799 })).toContain('too small');
  });

  test('accepts 1000 × 800', () => {
    expect(getPhotoSizeError({ width: 1000, height: 800 })).toBeNull();
  });
});

describe('computePhotoTransform', () => {
  test('centre-crops 4000 × 1800 to 2:1', () => {
    expect(computePhotoTransform({ width: 4000, height: 1800 })).toEqual({
      crop: { left: 200, top: 0, width: 3600, height: 1800 },
      outputSize: { width: 1600, height: 800 },
    });
  });

  test('does not upscale 1000 × 800', () => {
    const size = { width: 1000, height: 800 };
    expect(computePhotoTransform(size).outputSize).toEqual(size);
  });

  test('maps every accepted size to a size within both limits', () => {
    const sideLength = fc.integer({ min: 800, max: 9000 });
    const property = fc.property(fc.record({ width: sideLength, height: sideLength }), (size) => {
      fc.pre(getPhotoSizeError(size) === null);
      const { width, height } = computePhotoTransform(size).outputSize;
      expect(Math.min(width, height)).toBeGreaterThanOrEqual(800);
      expect(Math.max(width, height)).toBeLessThanOrEqual(1600);
    });
    fc.assert(property, { seed: 1, numRuns: 2000 });
  });
});
