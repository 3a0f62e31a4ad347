import type { Region } from '@treadlight/domain/analysis';

/** The network's output for one 16-pixel square of its input. */
export interface DefectCell {
  logit: number;
  column: number;
  row: number;
}

export interface DefectMap {
  cells: DefectCell[];
  columnCount: number;
  rowCount: number;
}

export type Box = Omit<Region, 'step'>;

/** A region covers the cells whose logit is within this distance of the peak. */
const REGION_LOGIT_RANGE = 2;

export function createDefectMap(logits: Float32Array, columnCount: number): DefectMap {
  const cells = Array.from(logits, (logit, index) => ({
    logit,
    column: index % columnCount,
    row: Math.floor(index / columnCount),
  }));
  return { cells, columnCount, rowCount: logits.length / columnCount };
}

/** Returns the mean of the `cellCount` highest logits, or -Infinity for an empty map. */
export function computePeakScore({ cells }: DefectMap, cellCount: number): number {
  const logits = Float32Array.from(cells, (cell) => cell.logit).sort();
  const peakLogits = logits.subarray(-cellCount);
  if (peakLogits.length === 0) return -Infinity;
  return peakLogits.reduce((sum, logit) => sum + logit, 0) / peakLogits.length;
}

/** Returns the box around the connected strong cells that include the peak, with a margin. */
export function findPeakBox({ cells, columnCount, rowCount }: DefectMap): Box {
  const [peak, ...otherCells] = cells.toSorted((first, second) => second.logit - first.logit);
  if (!peak) return { x: 0, y: 0, width: 1, height: 1 };

  const strongCells = otherCells.filter((cell) => cell.logit >= peak.logit - REGION_LOGIT_RANGE);
  const unvisitedCells = new Set(strongCells);
  const component = [peak];
  for (const cell of component) {
    for (const candidate of unvisitedCells) {
      if (!areAdjacent(cell, candidate)) continue;
      unvisitedCells.delete(candidate);
      component.push(candidate);
    }
  }

  const [x, width] = computeExtent(
    component.map((cell) => cell.column),
    columnCount,
  );
  const [y, height] = computeExtent(
    component.map((cell) => cell.row),
    rowCount,
  );
  return { x, y, width, height };
}

function areAdjacent(first: DefectCell, second: DefectCell): boolean {
  return Math.abs(first.column - second.column) <= 1 && Math.abs(first.row - second.row) <= 1;
}

function computeExtent(indices: number[], cellCount: number): [start: number, length: number] {
  const start = Math.max(0, (Math.min(...indices) - 0.5) / cellCount);
  const end = Math.min(1, (Math.max(...indices) + 1.5) / cellCount);
  return [start, end - start];
}
