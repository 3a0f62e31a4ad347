import { FINDING_AREAS, PHOTO_STEPS, SEVERITIES } from '@treadlight/domain/analysis';
import { computeOverallRating, requiresRetake } from '@treadlight/domain/rating';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const NOW = new Date('2027-01-07T00:00:00Z');

function createFindings(severitiesByArea) {
  return FINDING_AREAS.map((area) => ({ area, severity: severitiesByArea[area] ?? 'none' }));
}

function computeRating(severitiesByArea, dotWeekYear = null) {
  const findings = createFindings(severitiesByArea);
  return computeOverallRating({ findings, markings: { dotWeekYear } }, NOW);
}

describe('computeOverallRating', () => {
  test.each([
    [{}, 'good'],
    [{ sidewall: 'minor' }, 'good'],
    [{ markings: 'unknown' }, 'good'],
    [{ tread: 'moderate' }, 'monitor'],
    [{ tread: 'moderate', wheel: 'unknown', markings: 'unknown' }, 'monitor'],
    [{ tread: 'moderate', sidewall: 'severe' }, 'seek_professional'],
    [{ wheel: 'unknown', markings: 'unknown' }, 'inconclusive'],
  ])('rates %j as %s', (severitiesByArea, expectedRating) => {
    expect(computeRating(severitiesByArea)).toBe(expectedRating);
  });

  test.each([
    [{}, 'monitor'],
    [{ tread: 'unknown', wheel: 'unknown' }, 'monitor'],
    [{ tread: 'severe' }, 'seek_professional'],
  ])('rates %j on a tyre over six years old as %s', (severitiesByArea, expectedRating) => {
    expect(computeRating(severitiesByArea, '0121')).toBe(expectedRating);
  });
});

describe('requiresRetake', () => {
  test.each(PHOTO_STEPS)('is true when only %s is unknown', (step) => {
    expect(requiresRetake(createFindings({ [step]: 'unknown' }))).toBe(true);
  });

  test('is false when only the markings are unknown', () => {
    expect(requiresRetake(createFindings({ markings: 'unknown' }))).toBe(false);
  });

  test('is false when another area is severe', () => {
    expect(requiresRetake(createFindings({ tread: 'severe', wheel: 'unknown' }))).toBe(false);
  });

  test('lets no inspection with an unknown photo area be rated good', () => {
    const severity = fc.constantFrom(...SEVERITIES);
    const property = fc.property(
      fc.record({ tread: severity, sidewall: severity, wheel: severity, markings: severity }),
      fc.constantFrom(...PHOTO_STEPS),
      (generatedSeverities, unknownStep) => {
        const severitiesByArea = { ...generatedSeverities, [unknownStep]: 'unknown' };
        fc.pre(!requiresRetake(createFindings(severitiesByArea)));
        expect(computeRating(severitiesByArea)).not.toBe('good');
      },
    );
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});
