import { parseLeadingLoadSpeed } from '@treadlight/domain/markings/load-speed';
import { findTyreSize, isPlausibleTyreSize } from '@treadlight/domain/markings/tyre-size';
import { describe, expect, it } from 'vitest';

describe('findTyreSize', () => {
  it.each([
    ['205/55 R16 91V', '205/55R16', 'metric'],
    ['205/55 zr 16 91w', '205/55ZR16', 'metric'],
    ['P215/65R15XL', 'P215/65R15', 'metric'],
    ['LT235/85R16 120/116Q', 'LT235/85R16', 'metric'],
    ['ST205/75R14D', 'ST205/75R14', 'metric'],
    ['HL245/40R19 101Y XL', 'HL245/40R19', 'metric'],
    ['195/75R16C 107/105R', '195/75R16C', 'metric'],
    ['205/70VR14', '205/70VR14', 'metric'],
    ['245/40ZRF19', '245/40ZRF19', 'metric'],
    ['315/70 R 22,5', '315/70R22.5', 'metric'],
    ['2O5/55RI6', '205/55R16', 'metric'],
    ['185R14C 102/100R', '185R14C', 'noAspect'],
    ['31x10.50R15', '31x10.50R15', 'flotation'],
    ['31×10,5 R15 LT', '31x10.50R15LT', 'flotation'],
    ['7.50R16', '7.50R16', 'numeric'],
    ['5.20-10', '5.20-10', 'numeric'],
    ['255-720 R490 AC 117H', '255-720R490', 'millimetreRim'],
    ['220/55R390', '220/55R390', 'millimetreRim'],
  ])('parses %s as %s', (text, code, form) => {
    expect(findTyreSize(text)?.size).toMatchObject({ code, form });
  });

  it('stores no aspect ratio for a size without one', () => {
    expect(findTyreSize('185R14C 102/100R')?.size).toMatchObject({
      widthMm: 185,
      aspectPercent: null,
      rimInches: 14,
    });
  });

  it('marks a T prefix as a temporary spare', () => {
    expect(findTyreSize('T145/80D18 103M')?.size.isTemporarySpare).toBe(true);
  });

  it('does not take the last letter of a word as a prefix', () => {
    expect(findTyreSize('SPORT 205/55R16')?.size.code).toBe('205/55R16');
  });

  it.each(['05/55R16', '205/55', '1205/55R16', 'MAX LOAD 690 kg'])('finds none in %s', (text) => {
    expect(findTyreSize(text)).toBeNull();
  });
});

describe('isPlausibleTyreSize', () => {
  it.each([
    ['205/55R16', true],
    ['385/65R22.5', true],
    ['206/55R16', false],
    ['205/56R16', false],
    ['355/85R24', false],
  ])('rates %s as %s', (text, expected) => {
    const match = findTyreSize(text);
    expect(match && isPlausibleTyreSize(match.size)).toBe(expected);
  });
});

describe('parseLeadingLoadSpeed', () => {
  it.each([
    ['205/55R1691V', '91V'],
    ['205/55 zr 16 91w', '91W'],
    ['185R14C 102/100R', '102/100R'],
    ['245/40ZR18 (97Y)', '(97Y)'],
    ['245/40R19 XL 98Y', '98Y'],
    ['205/55R16 91V TUBELESS', '91V'],
    ['255-720 R490 AC 117H', '117H'],
  ])('parses the service description of %s', (text, code) => {
    expect(parseLeadingLoadSpeed(findTyreSize(text)?.textAfter ?? '')?.loadSpeed.code).toBe(code);
  });

  it.each(['91', '91Z', '19V', '100/102R', '80 PSI'])('rejects %s', (text) => {
    expect(parseLeadingLoadSpeed(text)).toBeNull();
  });
});
