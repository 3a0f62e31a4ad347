import type { LinePoint, TextPoint } from './text-detector';

export interface TextLine {
  /** The centre line in the most probable reading order. */
  points: LinePoint[];
  capHeight: number;
  textProbability: number;
  markingProbability: number;
  /** From 0 when the text is equally likely to be upside down to 1 when it is certainly not. */
  orientationConfidence: number;
}

// Distances are in cap heights.
const STEP_LENGTH = 0.8;
const WINDOW_HALF_LENGTH = 1.3;
const WINDOW_HALF_WIDTH = 0.42;
const MAX_GAP_STEPS = 5;
const MAX_HEIGHT_RATIO = 1.6;
const MIN_DIRECTION_COSINE = 0.85;
const MIN_SEED_PROBABILITY = 0.5;
const MIN_POINT_COUNT = 4;

export function advancePoint<Point extends LinePoint>(point: Point, distance: number): Point {
  return {
    ...point,
    x: point.x + distance * point.directionX,
    y: point.y + distance * point.directionY,
  };
}

export function reversePoints<Point extends LinePoint>(points: Point[]): Point[] {
  return points.map(reverseDirection).reverse();
}

function reverseDirection<Point extends LinePoint>(point: Point): Point {
  return { ...point, directionX: -point.directionX, directionY: -point.directionY };
}

function measureAlignment(first: LinePoint, second: LinePoint): number {
  return first.directionX * second.directionX + first.directionY * second.directionY;
}

function measureOffset(origin: LinePoint, point: LinePoint): number {
  return (point.y - origin.y) * origin.directionX - (point.x - origin.x) * origin.directionY;
}

function isInWindow(origin: LinePoint, point: LinePoint): boolean {
  const distance =
    (point.x - origin.x) * origin.directionX + (point.y - origin.y) * origin.directionY;
  return (
    Math.abs(distance) < WINDOW_HALF_LENGTH * origin.capHeight &&
    Math.abs(measureOffset(origin, point)) < WINDOW_HALF_WIDTH * origin.capHeight &&
    point.capHeight < origin.capHeight * MAX_HEIGHT_RATIO &&
    point.capHeight > origin.capHeight / MAX_HEIGHT_RATIO &&
    Math.abs(measureAlignment(origin, point)) > MIN_DIRECTION_COSINE
  );
}

function computeWeightedMean(points: TextPoint[], getValue: (point: TextPoint) => number): number {
  let weightedSum = 0;
  let totalWeight = 0;
  for (const point of points) {
    const weight = point.textProbability ** 2;
    weightedSum += weight * getValue(point);
    totalWeight += weight;
  }
  return weightedSum / totalWeight;
}

/** Moves `estimate` sideways onto the centre line of `neighbours` and adopts their geometry. */
function refinePoint(estimate: LinePoint, neighbours: TextPoint[]): LinePoint {
  const getSign = (point: LinePoint) => Math.sign(measureAlignment(estimate, point));
  const offset = computeWeightedMean(neighbours, (point) => measureOffset(estimate, point));
  const angle = Math.atan2(
    computeWeightedMean(neighbours, (point) => getSign(point) * point.directionY),
    computeWeightedMean(neighbours, (point) => getSign(point) * point.directionX),
  );
  return {
    x: estimate.x - offset * estimate.directionY,
    y: estimate.y + offset * estimate.directionX,
    directionX: Math.cos(angle),
    directionY: Math.sin(angle),
    capHeight: computeWeightedMean(neighbours, (point) => point.capHeight),
    pitch: computeWeightedMean(neighbours, (point) => point.pitch),
  };
}

/**
 * Follows the text from `start`, across gaps between words. Adds each point that it passes to
 * `orientations`, with that point's orientation relative to the direction of travel.
 */
function followLine(start: LinePoint, points: TextPoint[]) {
  const path: LinePoint[] = [];
  const orientations = new Map<TextPoint, number>();
  let position = start;
  for (let gapSteps = 0; gapSteps <= MAX_GAP_STEPS; gapSteps++) {
    const neighbours = points.filter((point) => isInWindow(position, point));
    if (neighbours.some((point) => !orientations.has(point))) {
      position = refinePoint(position, neighbours);
      for (const point of neighbours) {
        orientations.set(point, point.orientation * measureAlignment(position, point));
      }
      path.push(position);
      gapSteps = 0;
    }
    position = advancePoint(position, STEP_LENGTH * position.capHeight);
  }
  return { path, orientations };
}

/** Links detected points into lines of any direction and curvature, most probable seed first. */
export function traceTextLines(points: TextPoint[]): TextLine[] {
  const lines: TextLine[] = [];
  let remaining = points.toSorted(
    (first, second) => second.textProbability - first.textProbability,
  );
  while (remaining[0] && remaining[0].textProbability >= MIN_SEED_PROBABILITY) {
    const forward = followLine(remaining[0], remaining);
    const backward = followLine(reverseDirection(remaining[0]), remaining);
    const memberSet = new Set([...forward.orientations.keys(), ...backward.orientations.keys()]);
    remaining = remaining.slice(1).filter((point) => !memberSet.has(point));
    if (memberSet.size < MIN_POINT_COUNT) continue;

    const members = [...memberSet];
    const path = [...reversePoints(backward.path.slice(1)), ...forward.path];
    const orientation = computeWeightedMean(
      members,
      (point) => forward.orientations.get(point) ?? -(backward.orientations.get(point) ?? 0),
    );
    lines.push({
      points: orientation < 0 ? reversePoints(path) : path,
      capHeight: computeWeightedMean(members, (point) => point.capHeight),
      textProbability: computeWeightedMean(members, (point) => point.textProbability),
      markingProbability: computeWeightedMean(members, (point) => point.markingProbability),
      orientationConfidence: Math.abs(orientation),
    });
  }
  return lines;
}
