import type { Region } from '@treadlight/domain/analysis';

import type { LinePoint } from './text-detector';
import type { TextSurface } from './text-surface';
import { advancePoint } from './trace-lines';

const HALF_HEIGHT_IN_CAP_HEIGHTS = 0.8;

function computeExtent(
  coordinates: number[],
  photoLength: number,
): [start: number, length: number] {
  const fractions = coordinates.map((value) => Math.max(0, Math.min(value / photoLength, 1)));
  const start = Math.min(...fractions);
  return [start, Math.max(...fractions) - start];
}

/** Returns the box in the photo that encloses the text along `columns` of `surface`. */
export function computeTextBox(
  columns: LinePoint[],
  surface: TextSurface,
  photo: { width: number; height: number },
): Omit<Region, 'step'> {
  // The recogniser emits each character at one point, so the text extends beyond both ends.
  const centreLine = [
    ...columns.slice(0, 1).map((column) => advancePoint(column, -column.pitch)),
    ...columns.filter((_, index) => index % 8 === 0),
    ...columns.slice(-1).map((column) => advancePoint(column, column.pitch)),
  ];
  const outline = centreLine.flatMap(({ x, y, directionX, directionY, capHeight }) =>
    [-1, 1].map((side) => {
      const offset = side * HALF_HEIGHT_IN_CAP_HEIGHTS * capHeight;
      return surface.toPhotoPoint({ x: x - offset * directionY, y: y + offset * directionX });
    }),
  );
  const [x, width] = computeExtent(
    outline.map((point) => point.x),
    photo.width,
  );
  const [y, height] = computeExtent(
    outline.map((point) => point.y),
    photo.height,
  );
  return { x, y, width, height };
}
