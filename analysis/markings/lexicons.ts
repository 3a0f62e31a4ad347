import { BRAND_NAMES, toBrandKey } from '@treadlight/domain/markings/brands';
import {
  MAX_LOAD_INDEX,
  MIN_LOAD_INDEX,
  SPEED_SYMBOLS,
} from '@treadlight/domain/markings/load-speed';
import { isPlausibleTyreSize, TRUCK_RIMS_INCHES } from '@treadlight/domain/markings/tyre-size';

import { buildLexicon, type LexiconEntry } from './lexicon-search';
import modelNamesByBrand from './model-names.json' with { type: 'json' };
import { computeSizePriorCost } from './value-priors';

// Brands that resemble ordinary sidewall words or parts of other manufacturers' model names.
const AMBIGUOUS_BRANDS = [
  'Federal',
  'Formula',
  'General',
  'GT Radial',
  'Imperial',
  'Infinity',
  'Radar',
];
const COMMON_BRANDS = Object.keys(modelNamesByBrand);
const NEUTRAL_SPELLING_LENGTH = 7;
const COST_PER_MISSING_LETTER = 1.4;
const MIN_SPELLING_COST = -3;
const SHORT_BRAND_COST = 5.5;
const RARE_BRAND_COST = 2;
const FRAGMENT_COST = 1;

function listRange(first: number, last: number, step = 1): number[] {
  return Array.from({ length: (last - first) / step + 1 }, (_, index) => first + index * step);
}

function createEntry(value: string, priorCost = 0): LexiconEntry {
  return { spelling: value.toUpperCase(), value, priorCost };
}

/** A short spelling matches other text by chance more easily, so it has a higher prior cost. */
function computeSpellingCost(spelling: string): number {
  const cost = COST_PER_MISSING_LETTER * (NEUTRAL_SPELLING_LENGTH - spelling.length);
  return Math.max(MIN_SPELLING_COST, Math.min(cost, SHORT_BRAND_COST));
}

function listNameEntries(name: string, brand: string): LexiconEntry[] {
  const spelling = toBrandKey(name);
  if (AMBIGUOUS_BRANDS.includes(name))
    return [{ spelling, value: brand, priorCost: SHORT_BRAND_COST }];
  if (!COMMON_BRANDS.includes(brand)) {
    const priorCost = Math.min(computeSpellingCost(spelling) + RARE_BRAND_COST, SHORT_BRAND_COST);
    return [{ spelling, value: brand, priorCost }];
  }

  // Logos stylise their initial, and photos cut off the ends of long names.
  const fragments = [
    ...(spelling.length >= 7 ? [spelling.slice(1)] : []),
    ...(spelling.length >= 8 ? [spelling.slice(0, -1)] : []),
    ...(spelling.length >= 11 ? [spelling.slice(2), spelling.slice(3), spelling.slice(0, -2)] : []),
  ];
  return [
    { spelling, value: brand, priorCost: computeSpellingCost(spelling) },
    ...fragments.map((fragment) => ({
      spelling: fragment,
      value: brand,
      priorCost: computeSpellingCost(fragment) + FRAGMENT_COST,
    })),
  ];
}

function listBrandEntries(): LexiconEntry[] {
  return BRAND_NAMES.flatMap((brand) => listNameEntries(brand, brand));
}

function listModelNameEntries(): LexiconEntry[] {
  return Object.entries(modelNamesByBrand).flatMap(([brand, modelNames]) =>
    modelNames.flatMap((modelName) => listNameEntries(modelName, brand)),
  );
}

function listMetricSizeEntries(widthMm: number, aspectPercent: number, rimInches: number) {
  if (!isPlausibleTyreSize({ widthMm, aspectPercent, rimInches })) return [];
  const section = `${widthMm}/${aspectPercent}`;
  const radial = `${section}R${rimInches}`;
  const variants = [`P${radial}`];
  const rareVariants = [
    `${section}RF${rimInches}`,
    `${section}-${rimInches}`,
    `${section}VR${rimInches}`,
  ];
  if (aspectPercent <= 60) {
    variants.push(`${section}ZR${rimInches}`);
    rareVariants.push(`P${section}ZR${rimInches}`, `${section}ZRF${rimInches}`, `HL${radial}`);
  }
  if (aspectPercent >= 55) {
    variants.push(`${radial}C`, `LT${radial}`);
    rareVariants.push(`ST${radial}`);
  }
  const spares =
    aspectPercent >= 60 && widthMm <= 195 ? [`T${radial}`, `T${section}D${rimInches}`] : [];
  const priorCost = computeSizePriorCost(widthMm, aspectPercent, rimInches);
  return [
    createEntry(radial, priorCost),
    ...spares.map((code) => createEntry(code, 2)),
    ...variants.map((code) => createEntry(code, priorCost + 1)),
    ...rareVariants.map((code) => createEntry(code, priorCost + 2)),
  ];
}

function listSizeEntries(): LexiconEntry[] {
  const metricEntries = listRange(105, 445, 10).flatMap((width) =>
    listRange(25, 95, 5).flatMap((aspect) =>
      [...listRange(10, 24), ...TRUCK_RIMS_INCHES].flatMap((rim) =>
        listMetricSizeEntries(width, aspect, rim),
      ),
    ),
  );
  const noAspectCodes = listRange(135, 235, 10).flatMap((width) =>
    listRange(12, 16).flatMap((rim) => [`${width}R${rim}`, `${width}R${rim}C`]),
  );
  const flotationCodes = listRange(27, 40).flatMap((diameter) =>
    listRange(8, 15).flatMap((width) =>
      listRange(14, 22).flatMap((rim) =>
        ['', 'LT'].map((suffix) => `${diameter}x${width}.50R${rim}${suffix}`),
      ),
    ),
  );
  const numericCodes = ['5.20', '5.60', '6.00', '6.50', '7.00', '7.50', '8.25'].flatMap((width) =>
    listRange(10, 20).flatMap((rim) => [`${width}R${rim}`, `${width}-${rim}`]),
  );
  const millimetreRimCodes = listRange(195, 265, 10).flatMap((width) =>
    listRange(620, 790, 10).flatMap((diameter) =>
      [420, 460, 490, 540].map((rim) => `${width}-${diameter}R${rim}`),
    ),
  );
  const otherCodes = [...noAspectCodes, ...flotationCodes, ...numericCodes, ...millimetreRimCodes];
  return [...metricEntries, ...otherCodes.map((code) => createEntry(code, 2))];
}

function listLoadSpeedEntries(): LexiconEntry[] {
  return listRange(MIN_LOAD_INDEX, MAX_LOAD_INDEX).flatMap((loadIndex) =>
    [...SPEED_SYMBOLS].flatMap((symbol) => [
      createEntry(`${loadIndex}${symbol}`),
      ...listRange(Math.max(MIN_LOAD_INDEX, loadIndex - 6), loadIndex - 1).map((dualLoadIndex) =>
        createEntry(`${loadIndex}/${dualLoadIndex}${symbol}`),
      ),
    ]),
  );
}

/** Includes impossible dates, so that they compete with the valid dates that resemble them. */
function listFourDigitEntries(): LexiconEntry[] {
  return listRange(0, 9999).map((number) => createEntry(String(number).padStart(4, '0')));
}

export const BRAND_LEXICON = buildLexicon(listBrandEntries());
export const BRAND_OR_MODEL_LEXICON = buildLexicon([
  ...listBrandEntries(),
  ...listModelNameEntries(),
]);
export const SIZE_LEXICON = buildLexicon(listSizeEntries());
export const LOAD_SPEED_LEXICON = buildLexicon(listLoadSpeedEntries());
export const FOUR_DIGIT_LEXICON = buildLexicon(listFourDigitEntries());
export const DOT_LEXICON = buildLexicon([createEntry('DOT')]);
