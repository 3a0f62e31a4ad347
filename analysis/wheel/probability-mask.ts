import type { Point } from './wheel-geometry';

export const MASK_THRESHOLD = 0.5;

/** A square, row-major grid of probabilities. Cell (column, row) is centred on (+0.5, +0.5). */
export interface ProbabilityMask {
  values: Float32Array;
  size: number;
}

/** Interpolates bilinearly, and repeats the border cells outside the grid. */
export function sampleMask({ values, size }: ProbabilityMask, point: Point): number {
  const x = Math.min(Math.max(point.x - 0.5, 0), size - 1);
  const y = Math.min(Math.max(point.y - 0.5, 0), size - 1);
  const index = Math.floor(y) * size + Math.floor(x);
  const interpolateRow = (start: number) =>
    (values[start] ?? 0) * (1 - (x % 1)) + (values[start + 1] ?? 0) * (x % 1);
  return interpolateRow(index) * (1 - (y % 1)) + interpolateRow(index + size) * (y % 1);
}

/** Returns the centroid of the largest 4-connected region above the threshold, if there is one. */
export function findLargestRegionCentroid({ values, size }: ProbabilityMask): Point | null {
  const isUnvisited = Array.from(values, (value) => value > MASK_THRESHOLD);
  let largestRegion: number[] = [];
  for (let seedIndex = 0; seedIndex < values.length; seedIndex++) {
    if (!isUnvisited[seedIndex]) continue;
    const region = floodFill(seedIndex, isUnvisited, size);
    if (region.length > largestRegion.length) largestRegion = region;
  }
  if (largestRegion.length === 0) return null;

  const columnSum = largestRegion.reduce((sum, index) => sum + (index % size), 0);
  const rowSum = largestRegion.reduce((sum, index) => sum + Math.floor(index / size), 0);
  return { x: columnSum / largestRegion.length + 0.5, y: rowSum / largestRegion.length + 0.5 };
}

/** Returns the indices connected to `seedIndex`, and clears them in `isUnvisited`. */
function floodFill(seedIndex: number, isUnvisited: boolean[], size: number): number[] {
  const region: number[] = [];
  function visitCell(index: number): void {
    if (!isUnvisited[index]) return;
    isUnvisited[index] = false;
    region.push(index);
  }

  visitCell(seedIndex);
  // `region` is also the breadth-first queue.
  for (const index of region) {
    if (index % size > 0) visitCell(index - 1);
    if (index % size < size - 1) visitCell(index + 1);
    if (index >= size) visitCell(index - size);
    if (index < size * (size - 1)) visitCell(index + size);
  }
  return region;
}
