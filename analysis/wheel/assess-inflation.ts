import type { Finding, Region } from '@treadlight/domain/analysis';

import { getEllipseBounds, type SidewallDeflection, type WheelGeometry } from './wheel-geometry';

// A car's weight leaves an inflated tyre 65% to 90% of its sidewall height under the rim.
const FLAT_HEIGHT_RATIO = 0.47;
const LOW_HEIGHT_RATIO = 0.6;

// The standard error was learnt on rendered wheels, so it understates the doubt about a photo.
const MAX_CONFIDENCE = 0.95;
const LOGISTIC_SCALE_PER_STANDARD_ERROR = Math.sqrt(3) / Math.PI;

const SUMMARIES = {
  severe:
    'The tyre looks flat. Check the pressure before moving the car. If it is very low, get help.',
  moderate:
    'The tyre may be low: it looks squashed where it meets the ground. Check the pressure before your next drive.',
  none: "The tyre doesn't look flat. A photo can't show pressure, so check that with a gauge.",
  unknown:
    "We couldn't see where the tyre meets the ground. Please retake the photo with the whole wheel in view.",
};

/** Judges only whether the tyre looks flat; it examines neither the rim nor the nuts. */
export function assessInflation(geometry: WheelGeometry): Finding {
  const { deflection } = geometry;
  if (!deflection) return createFinding('unknown', 0, null);

  const region = getContactRegion(geometry);
  if (deflection.heightRatio >= LOW_HEIGHT_RATIO) {
    return createFinding(
      'none',
      1 - computeProbabilityBelow(deflection, FLAT_HEIGHT_RATIO),
      region,
    );
  }
  const severity = deflection.heightRatio < FLAT_HEIGHT_RATIO ? 'severe' : 'moderate';
  return createFinding(severity, computeProbabilityBelow(deflection, LOW_HEIGHT_RATIO), region);
}

function createFinding(
  severity: keyof typeof SUMMARIES,
  probability: number,
  region: Region | null,
): Finding {
  const confidence = Math.min(probability, MAX_CONFIDENCE);
  return { area: 'wheel', severity, summary: SUMMARIES[severity], confidence, region };
}

function computeProbabilityBelow(
  { heightRatio, standardError }: SidewallDeflection,
  limit: number,
): number {
  const scale = LOGISTIC_SCALE_PER_STANDARD_ERROR * standardError;
  return 1 / (1 + Math.exp((heightRatio - limit) / scale));
}

/** The lowest quarter of the wheel, across the rim's width. */
function getContactRegion({ rim, tyre, imageWidth, imageHeight }: WheelGeometry): Region {
  const image = { width: imageWidth, height: imageHeight };
  const rimBounds = getEllipseBounds(rim, image);
  const tyreBounds = getEllipseBounds(tyre, image);
  const height = tyreBounds.height / 4;
  return {
    step: 'wheel',
    x: rimBounds.left / imageWidth,
    y: (tyreBounds.top + tyreBounds.height - height) / imageHeight,
    width: rimBounds.width / imageWidth,
    height: height / imageHeight,
  };
}
