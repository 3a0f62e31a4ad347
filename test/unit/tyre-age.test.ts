import {
  computeAgeYears,
  getAgeNote,
  getManufactureDate,
  isValidDotWeekYear,
} from '@treadlight/domain/tyre-age';
import { describe, expect, test } from 'vitest';

const NOW = new Date('2027-01-07T00:00:00Z');

describe('getManufactureDate', () => {
  test.each([
    ['0109', '2009-01-04'],
    ['0117', '2017-01-01'],
    ['5323', '2023-12-31'],
  ])('%s starts on %s', (dotWeekYear, expectedDate) => {
    expect(getManufactureDate(dotWeekYear)).toEqual(new Date(expectedDate));
  });
});

describe('isValidDotWeekYear', () => {
  test.each(['0100', '5323', '0227'])('accepts %s', (dotWeekYear) => {
    expect(isValidDotWeekYear(dotWeekYear, NOW)).toBe(true);
  });

  test.each(['0024', '5424', '2478', '0327', '219'])('rejects %s', (dotWeekYear) => {
    expect(isValidDotWeekYear(dotWeekYear, NOW)).toBe(false);
  });
});

describe('computeAgeYears', () => {
  test.each([
    ['0221', 5.99],
    ['0121', 6.01],
    ['0117', 10.015],
    ['0315', 11.97],
  ])('%s is %d years old', (dotWeekYear, expectedAgeYears) => {
    expect(computeAgeYears(dotWeekYear, NOW)).toBeCloseTo(expectedAgeYears, 2);
  });

  test('is zero for a week that has not started', () => {
    expect(computeAgeYears('0227', NOW)).toBe(0);
  });
});

describe('getAgeNote', () => {
  test('is null just under six years', () => {
    expect(getAgeNote(computeAgeYears('0221', NOW))).toBeNull();
  });

  test.each([
    [null, 'unknown'],
    ['0121', 'inspect'],
    ['0217', 'inspect'],
    ['0117', 'replace'],
  ])('for %s has kind %s', (dotWeekYear, expectedKind) => {
    expect(getAgeNote(computeAgeYears(dotWeekYear, NOW)).kind).toBe(expectedKind);
  });
});
