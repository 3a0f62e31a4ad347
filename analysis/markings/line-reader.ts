import { MARKING_FIELDS, type MarkingField } from '@treadlight/domain/analysis';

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

interface LineSource {
  pyramid: ImagePyramid;
  isWholeSidewall: boolean;
}

interface OrientedLine {
  points: LinePoint[];
  reading: LineReading;
}

const MAX_STRIP_LINE_COUNT = 20;
const MAX_CLOSE_UP_LINE_COUNT = 8;
const MAX_UPRIGHT_COST = 2;
const MAX_REREAD_COST = 7;
const MAX_REREAD_LINE_COUNTS: Record<MarkingField, number> = {
  brand: 1,
  sizeCode: 1,
  loadSpeed: 1,
  dotWeekYear: 2,
};
const KEPT_READING_COUNT = 3;
// Tune-split photos read best at about nine tenths of the detected cap height and pitch.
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

function getLowestCost({ matches }: LineReading, fields: readonly MarkingField[]): number {
  return Math.min(...fields.flatMap((field) => matches[field].map((match) => match.cost)));
}

/** Returns the lines with the cheapest candidates of each field, which bounds the time per photo. */
function selectLinesToReread(lines: OrientedLine[], fields: MarkingField[]): Set<OrientedLine> {
  const selectedLines = fields.flatMap((field) => {
    const getCost = ({ reading }: OrientedLine) => getLowestCost(reading, [field]);
    return lines
      .filter((line) => getCost(line) <= MAX_REREAD_COST)
      .sort((first, second) => getCost(first) - getCost(second))
      .slice(0, MAX_REREAD_LINE_COUNTS[field]);
  });
  return new Set(selectedLines);
}

export async function createLineReader(options: InferenceOptions) {
  const { detectTextPoints } = await createTextDetector(options);
  const { recogniseCrop } = await createTextRecogniser(options);

  async function readLine(source: LineSource, points: LinePoint[], variant: CropVariant) {
    const crop = cropLine(source.pyramid, points, variant);
    const frames = await recogniseCrop(crop);
    return {
      confidentFrameCount: countConfidentFrames(frames),
      matches: findFieldMatches(frames, source.isWholeSidewall),
      columns: crop.columns,
    };
  }

  /** Reads the line the other way up as well, and keeps the more legible orientation. */
  async function orientLine(source: LineSource, points: LinePoint[]) {
    const reading = await readLine(source, points, DEFAULT_VARIANT);
    if (source.isWholeSidewall || getLowestCost(reading, MARKING_FIELDS) <= MAX_UPRIGHT_COST)
      return { points, reading };

    const reversedPoints = reversePoints(points);
    const reversedReading = await readLine(source, reversedPoints, DEFAULT_VARIANT);
    return reversedReading.confidentFrameCount > reading.confidentFrameCount
      ? { points: reversedPoints, reading: reversedReading }
      : { points, reading };
  }

  /** Returns the most legible readings of each line of `surface` that may hold one of `fields`. */
  async function readLines(
    { image, isWholeSidewall }: TextSurface,
    fields: MarkingField[],
  ): Promise<LineReading[][]> {
    const pyramid = await buildImagePyramid(image);
    const lines = traceTextLines(await detectTextPoints(pyramid))
      .sort((first, second) => computePriority(second) - computePriority(first))
      .slice(0, isWholeSidewall ? MAX_STRIP_LINE_COUNT : MAX_CLOSE_UP_LINE_COUNT);

    const source = { pyramid, isWholeSidewall };
    const orientedLines: OrientedLine[] = [];
    for (const line of lines) orientedLines.push(await orientLine(source, line.points));

    const readingsByLine: LineReading[][] = [];
    for (const { points, reading } of selectLinesToReread(orientedLines, fields)) {
      const readings = [reading];
      for (const variant of REREAD_VARIANTS) {
        readings.push(await readLine(source, points, variant));
      }
      readings.sort((first, second) => second.confidentFrameCount - first.confidentFrameCount);
      readingsByLine.push(readings.slice(0, KEPT_READING_COUNT));
    }
    return readingsByLine;
  }

  return { readLines };
}
