import type { InferenceOptions } from '../model-session';
import { countConfidentFrames } from './ctc-frames';
import { type FieldMatches, findFieldMatches } from './field-matches';
import { buildImagePyramid, type ImagePyramid } from './image-pyramid';
import { cropLine, type CropVariant } from './line-crop';
import { createTextDetector, type LinePoint } from './text-detector';
import { createTextRecogniser } from './text-recogniser';
import type { TextSurface } from './text-surface';
import { reversePoints, type TextLine, traceTextLines } from './trace-lines';

export interface LineReading {
  confidentFrameCount: number;
  matches: FieldMatches;
  /** The surface position of each pixel column of the crop that was read. */
  columns: LinePoint[];
}

const MAX_STRIP_LINE_COUNT = 28;
const MAX_CLOSE_UP_LINE_COUNT = 10;
const MAX_UPRIGHT_COST = 2;
const MAX_REREAD_COST = 7;
const KEPT_READING_COUNT = 3;
// On photos the detector overestimates cap height and pitch by about a tenth.
const DEFAULT_VARIANT: CropVariant = { heightScale: 0.88, pitchScale: 0.87, verticalShift: 0 };
const REREAD_VARIANTS: CropVariant[] = [
  { heightScale: 1, pitchScale: 1, verticalShift: 0 },
  { heightScale: 0.78, pitchScale: 1, verticalShift: 0 },
  { heightScale: 0.9, pitchScale: 0.72, verticalShift: 0 },
  { heightScale: 1.05, pitchScale: 0.85, verticalShift: 0.06 },
  { heightScale: 0.9, pitchScale: 1.15, verticalShift: -0.06 },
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

function getLowestCost({ matches }: LineReading): number {
  return Math.min(...Object.values(matches).flatMap((list) => list.map((match) => match.cost)));
}

export async function createLineReader(options: InferenceOptions) {
  const { detectTextPoints } = await createTextDetector(options);
  const { recogniseCrop } = await createTextRecogniser(options);

  async function readLine(pyramid: ImagePyramid, points: LinePoint[], variant: CropVariant) {
    const crop = cropLine(pyramid, points, variant);
    const frames = await recogniseCrop(crop);
    return {
      confidentFrameCount: countConfidentFrames(frames),
      matches: findFieldMatches(frames),
      columns: crop.columns,
    };
  }

  /** Reads the line the other way up as well, and keeps the more legible orientation. */
  async function orientLine(pyramid: ImagePyramid, points: LinePoint[], isUpright: boolean) {
    const reading = await readLine(pyramid, points, DEFAULT_VARIANT);
    if (isUpright || getLowestCost(reading) <= MAX_UPRIGHT_COST) return { points, reading };

    const reversedPoints = reversePoints(points);
    const reversedReading = await readLine(pyramid, reversedPoints, DEFAULT_VARIANT);
    return reversedReading.confidentFrameCount > reading.confidentFrameCount
      ? { points: reversedPoints, reading: reversedReading }
      : { points, reading };
  }

  /** Returns the most legible readings of each line of `surface` that may hold a marking. */
  async function readLines({ image, isUpright }: TextSurface): Promise<LineReading[][]> {
    const pyramid = await buildImagePyramid(image);
    const lines = traceTextLines(await detectTextPoints(pyramid))
      .sort((first, second) => computePriority(second) - computePriority(first))
      .slice(0, isUpright ? MAX_STRIP_LINE_COUNT : MAX_CLOSE_UP_LINE_COUNT);

    const readingsByLine: LineReading[][] = [];
    for (const line of lines) {
      const { points, reading } = await orientLine(pyramid, line.points, isUpright);
      if (getLowestCost(reading) > MAX_REREAD_COST) continue;
      const readings = [reading];
      for (const variant of REREAD_VARIANTS) {
        readings.push(await readLine(pyramid, points, variant));
      }
      readings.sort((first, second) => second.confidentFrameCount - first.confidentFrameCount);
      readingsByLine.push(readings.slice(0, KEPT_READING_COUNT));
    }
    return readingsByLine;
  }

  return { readLines };
}
