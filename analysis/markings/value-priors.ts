import type { LoadSpeed } from '@treadlight/domain/markings/load-speed';
import type { TyreSize } from '@treadlight/domain/markings/tyre-size';

import commonSizes from './common-sizes.json' with { type: 'json' };

/** The standard and extra load indices of widely sold car sizes. */
const USUAL_LOAD_INDICES = new Map(Object.entries(commonSizes));
const UNCOMMON_SIZE_COST = 1.3;
/** A P-metric tyre is rated up to two indices below the metric tyre of its size. */
const P_METRIC_LOAD_COST = 1.3;
const UNUSUAL_LOAD_COST = 2.2;
const ZR_MISMATCH_COST = 2;
const COST_PER_INDEX = 0.7;
const MAX_CAR_LOAD_INDEX = 126;
const COMMERCIAL_SPEED_SYMBOLS = 'JKLMNPQRS';
const MAX_VAN_LOAD_INDEX = 135;
const TRUCK_SPEED_SYMBOLS = 'JKLM';
const RARE_SPEED_SYMBOLS = 'JKLMNPU';
const RARE_SPEED_SYMBOL_COST = 3;
const TRUCK_SIZE_COST = 1;
const MAX_SIZE_COST = 4.5;

function measureDistanceToRange(value: number, min: number, max: number): number {
  return Math.max(0, min - value, value - max);
}

function findUsualLoadIndices(size: Pick<TyreSize, 'widthMm' | 'aspectPercent' | 'rimInches'>) {
  return USUAL_LOAD_INDICES.get(`${size.widthMm}/${size.aspectPercent}R${size.rimInches}`);
}

function computeUnusualLoadCost(loadSpeed: LoadSpeed, size?: TyreSize): number {
  const indices = size && findUsualLoadIndices(size);
  if (!indices || loadSpeed.dualLoadIndex !== null) return 0;

  const shortfalls = indices.map((index) => index - loadSpeed.loadIndex);
  if (shortfalls.includes(0)) return 0;
  return shortfalls.includes(1) || shortfalls.includes(2) ? P_METRIC_LOAD_COST : UNUSUAL_LOAD_COST;
}

function getLoadIndexRange(loadSpeed: LoadSpeed, size?: TyreSize): [min: number, max: number] {
  const isCommercial =
    loadSpeed.dualLoadIndex !== null || COMMERCIAL_SPEED_SYMBOLS.includes(loadSpeed.speedSymbol);
  if (!size?.widthMm || !size.aspectPercent || !size.rimInches) {
    return [68, isCommercial ? Infinity : MAX_CAR_LOAD_INDEX];
  }
  // Approximates the standard load index of common car sizes, relative to 205/55R16.
  const standardIndex =
    90 +
    60 * Math.log(size.widthMm / 205) +
    30 * Math.log(size.aspectPercent / 55) +
    20 * Math.log(size.rimInches / 16);
  if (!Number.isInteger(size.rimInches)) return [standardIndex + 12, standardIndex + 40];
  if (size.isTemporarySpare) return [standardIndex, standardIndex + 35];
  return [standardIndex - 5, standardIndex + (isCommercial ? 22 : 7)];
}

/** Returns the negative log-odds that a tyre of `size` carries `loadSpeed`; 0 for a usual pairing. */
export function computeLoadSpeedPriorCost(loadSpeed: LoadSpeed, size?: TyreSize): number {
  const { loadIndex, speedSymbol } = loadSpeed;
  const [minIndex, maxIndex] = getLoadIndexRange(loadSpeed, size);
  const isRareSymbol =
    loadIndex > MAX_VAN_LOAD_INDEX
      ? !TRUCK_SPEED_SYMBOLS.includes(speedSymbol)
      : loadIndex < 100 && RARE_SPEED_SYMBOLS.includes(speedSymbol);
  const distance = measureDistanceToRange(loadIndex, minIndex, maxIndex);
  const contradictsZr = size?.code.includes('ZR') && !'WY'.includes(speedSymbol);
  return (
    Math.max(COST_PER_INDEX * distance, computeUnusualLoadCost(loadSpeed, size)) +
    (isRareSymbol ? RARE_SPEED_SYMBOL_COST : 0) +
    (contradictsZr ? ZR_MISMATCH_COST : 0)
  );
}

/** Returns the negative log-odds of a metric size; 0 for the proportions of common sizes. */
export function computeSizePriorCost(
  widthMm: number,
  aspectPercent: number,
  rimInches: number,
): number {
  if (!Number.isInteger(rimInches)) return TRUCK_SIZE_COST;
  if (findUsualLoadIndices({ widthMm, aspectPercent, rimInches })) return 0;
  const typicalWidthMm = 208 + 14 * (rimInches - 16);
  const sidewallHeightMm = (widthMm * aspectPercent) / 100;
  const maxWidthMm = typicalWidthMm + (sidewallHeightMm >= 150 ? 60 : 30);
  const widthCost = measureDistanceToRange(widthMm, typicalWidthMm - 25, maxWidthMm) / 10;
  const heightCost =
    measureDistanceToRange(sidewallHeightMm, rimInches >= 18 ? 78 : 88, 0.8 * widthMm) / 5;
  return Math.min(UNCOMMON_SIZE_COST + widthCost + heightCost, MAX_SIZE_COST);
}
