import { fitEllipse, fitSimilarEllipse } from './fit-ellipse';
import {
  findLargestRegionCentroid,
  MASK_THRESHOLD,
  sampleMask,
  type ProbabilityMask,
} from './probability-mask';
import type { WheelSegmentation } from './segment-wheel';
import { getEllipsePoint, type Ellipse, type Point, type Rectangle } from './wheel-geometry';

const RAY_COUNT = 72;
const RAY_ANGLES = Array.from(
  { length: RAY_COUNT },
  (_, index) => (2 * Math.PI * index) / RAY_COUNT,
);
const RAY_STEP_CELLS = 0.25;

/** Where the rim borders anything but the sidewall, its edge is that of the arch that hides it. */
const MIN_EDGE_SIDEWALL_PROBABILITY = 0.3;
const MIN_INLIER_COUNT = 0.45 * RAY_COUNT;
const MIN_AXIS_RATIO = 0.3;
const MIN_RIM_RADIUS_CELLS = 6;
const MIN_RIM_TO_TYRE_RATIO = 0.35;
const MAX_RIM_TO_TYRE_RATIO = 0.96;
/** A close-up shows a shorter arc of the rim than this. */
const MIN_VISIBLE_RIM_FRACTION = 0.6;
const MIN_SIDEWALL_PROBABILITY = 0.5;

/** Ellipses in mask cells. */
export interface WheelFit {
  rim: Ellipse;
  tyre: Ellipse;
}

/** Returns null unless the masks show most of an elliptical rim with a sidewall around it. */
export function fitWheel(segmentation: WheelSegmentation): WheelFit | null {
  const center = findLargestRegionCentroid(segmentation.rim);
  if (!center) return null;

  const rimPoints = traceBoundary(segmentation.rim, center, segmentation.frame).filter(
    (point) => sampleMask(segmentation.sidewall, point) >= MIN_EDGE_SIDEWALL_PROBABILITY,
  );
  const rimFit = fitEllipse(rimPoints);
  if (!rimFit || rimFit.inlierCount < MIN_INLIER_COUNT) return null;

  const tyrePoints = traceBoundary(segmentation.disc, center, segmentation.frame);
  const tyreFit = fitSimilarEllipse(tyrePoints, rimFit.ellipse);
  if (!tyreFit) return null;

  const wheel = { rim: rimFit.ellipse, tyre: tyreFit.ellipse };
  const isWheel =
    hasWheelProportions(wheel) &&
    measureVisibleFraction(wheel.rim, segmentation.frame) >= MIN_VISIBLE_RIM_FRACTION &&
    measureSidewallProbability(wheel, segmentation) >= MIN_SIDEWALL_PROBABILITY;
  return isWheel ? wheel : null;
}

/** Returns where each ray from `center` leaves `mask`, omitting rays that leave `frame` first. */
function traceBoundary(mask: ProbabilityMask, center: Point, frame: Rectangle): Point[] {
  return RAY_ANGLES.flatMap((angle) => {
    const stepX = RAY_STEP_CELLS * Math.cos(angle);
    const stepY = RAY_STEP_CELLS * Math.sin(angle);
    let hasEnteredMask = false;
    for (
      let point = center;
      containsPoint(frame, point);
      point = { x: point.x + stepX, y: point.y + stepY }
    ) {
      const isInMask = sampleMask(mask, point) > MASK_THRESHOLD;
      if (hasEnteredMask && !isInMask) return { x: point.x - stepX / 2, y: point.y - stepY / 2 };
      hasEnteredMask = isInMask;
    }
    return [];
  });
}

function hasWheelProportions({ rim, tyre }: WheelFit): boolean {
  const majorRadius = Math.max(rim.radiusX, rim.radiusY);
  const minorRadius = Math.min(rim.radiusX, rim.radiusY);
  const rimToTyreRatio = rim.radiusX / tyre.radiusX;
  return (
    majorRadius >= MIN_RIM_RADIUS_CELLS &&
    minorRadius >= MIN_AXIS_RATIO * majorRadius &&
    rimToTyreRatio >= MIN_RIM_TO_TYRE_RATIO &&
    rimToTyreRatio <= MAX_RIM_TO_TYRE_RATIO
  );
}

function measureVisibleFraction(ellipse: Ellipse, frame: Rectangle): number {
  const points = RAY_ANGLES.map((angle) => getEllipsePoint(ellipse, angle));
  return points.filter((point) => containsPoint(frame, point)).length / RAY_COUNT;
}

/** Averages the sidewall mask along the visible part of the line midway between the ellipses. */
function measureSidewallProbability(
  { rim, tyre }: WheelFit,
  { sidewall, frame }: WheelSegmentation,
): number {
  const midpoints = RAY_ANGLES.map((angle) => {
    const inner = getEllipsePoint(rim, angle);
    const outer = getEllipsePoint(tyre, angle);
    return { x: (inner.x + outer.x) / 2, y: (inner.y + outer.y) / 2 };
  }).filter((point) => containsPoint(frame, point));
  const probabilitySum = midpoints.reduce((sum, point) => sum + sampleMask(sidewall, point), 0);
  return probabilitySum / Math.max(midpoints.length, 1);
}

function containsPoint({ left, top, width, height }: Rectangle, { x, y }: Point): boolean {
  return x >= left && x <= left + width && y >= top && y <= top + height;
}
