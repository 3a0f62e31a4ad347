import type { LoadSpeed } from '@treadlight/domain/markings/load-speed';
import type { TyreSize } from '@treadlight/domain/markings/tyre-size';

const COST_PER_INDEX = 0.7;
const MAX_CAR_LOAD_INDEX = 126;
const COMMERCIAL_SPEED_SYMBOLS = 'JKLMNPQRS';
const MAX_VAN_LOAD_INDEX = 135;
const TRUCK_SPEED_SYMBOLS = 'JKLM';
const RARE_SPEED_SYMBOLS = 'JKLMNPU';
const RARE_SPEED_SYMBOL_COST = 3;
const TRUCK_SIZE_COST = 1;
const MAX_SIZE_COST = 4;

function measureDistanceToRange(value: number, min: number, max: number): number {
  return Math.max(0, min - value, value - max);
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
  return COST_PER_INDEX * distance + (isRareSymbol ? RARE_SPEED_SYMBOL_COST : 0);
}

/** Returns the negative log-odds of a metric size; 0 for the proportions of common sizes. */
export function computeSizePriorCost(
  widthMm: number,
  aspectPercent: number,
  rimInches: number,
): number {
  if (!Number.isInteger(rimInches)) return TRUCK_SIZE_COST;
  const typicalWidthMm = 208 + 14 * (rimInches - 16);
  const sidewallHeightMm = (widthMm * aspectPercent) / 100;
  const maxWidthMm = typicalWidthMm + (sidewallHeightMm >= 150 ? 60 : 30);
  const widthCost = measureDistanceToRange(widthMm, typicalWidthMm - 25, maxWidthMm) / 10;
  const heightCost =
    measureDistanceToRange(sidewallHeightMm, rimInches >= 18 ? 78 : 88, 0.8 * widthMm) / 5;
  return Math.min(widthCost + heightCost, MAX_SIZE_COST);
}
