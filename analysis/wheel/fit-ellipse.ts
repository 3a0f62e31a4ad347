import { Matrix, solve } from 'ml-matrix';

import type { Ellipse, Point } from './wheel-geometry';

const MIN_POINT_COUNT = 12;

/** Each refit keeps the points within this fraction of the previous fit's radius. */
const INLIER_TOLERANCES = [0.15, 0.08, 0.04];

export interface EllipseFit {
  ellipse: Ellipse;
  inlierCount: number;
}

/** Fits an ellipse to `points` by least squares, discarding outliers. */
export function fitEllipse(points: readonly Point[]): EllipseFit | null {
  return fitWithoutOutliers(points, solveEllipse);
}

/** Like `fitEllipse`, but keeps the rotation and axis ratio of `template`. */
export function fitSimilarEllipse(points: readonly Point[], template: Ellipse): EllipseFit | null {
  return fitWithoutOutliers(points, (inliers) => solveSimilarEllipse(inliers, template));
}

/** Maps `point` into the frame in which `ellipse` is the unit circle. */
export function normalisePoint(point: Point, ellipse: Ellipse): Point {
  const offset = { x: point.x - ellipse.centerX, y: point.y - ellipse.centerY };
  const { x, y } = rotatePoint(offset, -ellipse.rotationRadians);
  return { x: x / ellipse.radiusX, y: y / ellipse.radiusY };
}

function fitWithoutOutliers(
  points: readonly Point[],
  solveModel: (inliers: readonly Point[]) => Ellipse | null,
): EllipseFit | null {
  const fitInliers = (inliers: readonly Point[]) => {
    const ellipse = inliers.length < MIN_POINT_COUNT ? null : solveModel(inliers);
    return ellipse && { ellipse, inlierCount: inliers.length };
  };

  let fit = fitInliers(points);
  for (const tolerance of INLIER_TOLERANCES) {
    if (!fit) return null;
    const { ellipse } = fit;
    fit = fitInliers(points.filter((point) => computeResidual(point, ellipse) < tolerance));
  }
  return fit;
}

function computeResidual(point: Point, ellipse: Ellipse): number {
  const { x, y } = normalisePoint(point, ellipse);
  return Math.abs(Math.hypot(x, y) - 1);
}

/** Solves ax² + bxy + cy² + dx + ey = 1 about the mean point. Returns null for any other conic. */
function solveEllipse(points: readonly Point[]): Ellipse | null {
  const meanX = points.reduce((sum, { x }) => sum + x, 0) / points.length;
  const meanY = points.reduce((sum, { y }) => sum + y, 0) / points.length;
  const offsets = points.map(({ x, y }) => ({ x: x - meanX, y: y - meanY }));
  const [a = 0, b = 0, c = 0, d = 0, e = 0] = solveLeastSquares(
    offsets.map(({ x, y }) => [x * x, x * y, y * y, x, y]),
    offsets.map(() => 1),
  );
  const determinant = 4 * a * c - b * b;
  if (determinant <= 0 || a <= 0) return null;

  const offsetX = (b * e - 2 * c * d) / determinant;
  const offsetY = (b * d - 2 * a * e) / determinant;
  const level = 1 - (d * offsetX + e * offsetY) / 2;
  const eigenvalueGap = Math.hypot(a - c, b);
  return {
    centerX: meanX + offsetX,
    centerY: meanY + offsetY,
    radiusX: Math.sqrt((2 * level) / (a + c + eigenvalueGap)),
    radiusY: Math.sqrt((2 * level) / (a + c - eigenvalueGap)),
    rotationRadians: Math.atan2(b, a - c) / 2,
  };
}

/** Solves x² + y² = 2ax + 2by + c in the frame in which `template` is the unit circle. */
function solveSimilarEllipse(points: readonly Point[], template: Ellipse): Ellipse {
  const normalisedPoints = points.map((point) => normalisePoint(point, template));
  const [a = 0, b = 0, c = 0] = solveLeastSquares(
    normalisedPoints.map(({ x, y }) => [2 * x, 2 * y, 1]),
    normalisedPoints.map(({ x, y }) => x * x + y * y),
  );
  const scale = Math.sqrt(a * a + b * b + c);
  const { radiusX, radiusY, rotationRadians } = template;
  const offset = rotatePoint({ x: a * radiusX, y: b * radiusY }, rotationRadians);
  return {
    centerX: template.centerX + offset.x,
    centerY: template.centerY + offset.y,
    radiusX: scale * radiusX,
    radiusY: scale * radiusY,
    rotationRadians,
  };
}

function solveLeastSquares(rows: number[][], targets: number[]): number[] {
  // Singular value decomposition also accepts collinear points.
  const usesSvd = true;
  return solve(rows, Matrix.columnVector(targets), usesSvd).to1DArray();
}

function rotatePoint({ x, y }: Point, angleRadians: number): Point {
  const cosine = Math.cos(angleRadians);
  const sine = Math.sin(angleRadians);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}
