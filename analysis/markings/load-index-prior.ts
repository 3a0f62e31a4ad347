import type { LoadSpeed } from '@treadlight/domain/markings/load-speed';
import type { TyreSize } from '@treadlight/domain/markings/tyre-size';

const COST_PER_INDEX = 0.7;
const MAX_CAR_LOAD_INDEX = 126;
const COMMERCIAL_SPEED_SYMBOLS = 'JKLMNPQRS';
const RARE_SPEED_SYMBOLS = 'JKLMNPU';
const RARE_SPEED_SYMBOL_COST = 2;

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
  const isRareSymbol = loadIndex < 100 && RARE_SPEED_SYMBOLS.includes(speedSymbol);
  const distance = Math.max(0, minIndex - loadIndex, loadIndex - maxIndex);
  return COST_PER_INDEX * distance + (isRareSymbol ? RARE_SPEED_SYMBOL_COST : 0);
}
