import type { InferenceOptions } from '../model-session';
import { decodeBestPath } from './ctc-frames';
import { type FieldMatches, findFieldMatches } from './field-matches';
import { buildImagePyramid, type ImagePyramid } from './image-pyramid';
import { cropLine, type CropVariant } from './line-crop';
import { createTextDetector, type LinePoint } from './text-detector';
import { createTextRecogniser } from './text-recogniser';
import type { TextSurface } from './text-surface';
import { reversePoints, type TextLine, traceTextLines } from './trace-lines';

export interface LineReading {
  text: string;
  matches: FieldMatches;
  /** The surface position of each pixel column of the crop that was read. */
  columns: LinePoint[];
}

const MAX_LINE_COUNT = 40;
const MIN_ORIENTATION_CONFIDENCE = 0.7;
const MAX_REREAD_COST = 10;
const DETECTED_VARIANT: CropVariant = { heightScale: 1, pitchScale: 1, verticalShift: 0 };
const REREAD_VARIANTS: CropVariant[] = [
  { heightScale: 0.9, pitchScale: 0.86, verticalShift: 0 },
  { heightScale: 1.12, pitchScale: 1.14, verticalShift: 0 },
  { heightScale: 1.1, pitchScale: 0.92, verticalShift: 0.06 },
  { heightScale: 0.94, pitchScale: 1.08, verticalShift: -0.06 },
];

function computePriority(line: TextLine): number {
  const lengthFactor = Math.min(1, line.points.length / 6);
  return (
    line.textProbability *
    (0.3 + line.markingProbability) *
    Math.sqrt(line.capHeight) *
    lengthFactor
  );
}

function listReadingOrders({ points, orientationConfidence }: TextLine, isUpright: boolean) {
  if (isUpright)
    return [points.some((point) => point.directionX > 0) ? points : reversePoints(points)];
  return orientationConfidence >= MIN_ORIENTATION_CONFIDENCE
    ? [points]
    : [points, reversePoints(points)];
}

function hasCandidate({ matches }: LineReading): boolean {
  return Object.values(matches)
    .flat()
    .some((match) => match.cost <= MAX_REREAD_COST);
}

export async function createLineReader(options: InferenceOptions) {
  const { detectTextPoints } = await createTextDetector(options);
  const { recogniseCrop } = await createTextRecogniser(options);

  async function readLine(pyramid: ImagePyramid, points: LinePoint[], variant: CropVariant) {
    const crop = cropLine(pyramid, points, variant);
    const frames = await recogniseCrop(crop);
    return {
      text: decodeBestPath(frames),
      matches: findFieldMatches(frames),
      columns: crop.columns,
    };
  }

  /** Returns several readings of each line of `surface` that may hold a marking. */
  async function readLines(surface: TextSurface): Promise<LineReading[][]> {
    const pyramid = await buildImagePyramid(surface.image);
    const lines = traceTextLines(await detectTextPoints(pyramid))
      .sort((first, second) => computePriority(second) - computePriority(first))
      .flatMap((line) => listReadingOrders(line, surface.isUpright))
      .slice(0, MAX_LINE_COUNT);

    const readingsByLine: LineReading[][] = [];
    for (const points of lines) {
      const firstReading = await readLine(pyramid, points, DETECTED_VARIANT);
      if (!hasCandidate(firstReading)) continue;
      const readings = [firstReading];
      for (const variant of REREAD_VARIANTS)
        readings.push(await readLine(pyramid, points, variant));
      readingsByLine.push(readings);
    }
    return readingsByLine;
  }

  return { readLines };
}
