import { MARKING_FIELDS, type MarkingField, type PhotoStep } from '@treadlight/domain/analysis';

import type { GreyImage } from '../grey-image';
import type { InferenceOptions } from '../model-session';
import type { WheelGeometry } from '../wheel/wheel-geometry';
import { createLineReader } from './line-reader';
import { buildMarkingsResult, type MarkingsResult } from './markings-result';
import { combineReadings, type LineCandidates } from './line-candidates';
import { selectValues } from './select-values';
import { computeTextBox } from './text-region';
import { createCloseUpSurface, unwrapSidewall } from './text-surface';

export interface MarkingsPhoto {
  step: PhotoStep;
  greyImage: GreyImage;
  wheel: WheelGeometry | null;
}

/** Later photos are not searched for a field that has these log-odds. */
const CERTAIN_LOG_ODDS = 4;

function listUncertainFields(lines: LineCandidates[], now: Date): MarkingField[] {
  const values = selectValues(lines, now);
  return MARKING_FIELDS.filter((field) => (values[field]?.logOdds ?? 0) < CERTAIN_LOG_ODDS);
}

export async function createMarkingsReader(options: InferenceOptions) {
  const { readLines } = await createLineReader(options);

  async function readPhoto(
    { step, greyImage, wheel }: MarkingsPhoto,
    fields: MarkingField[],
  ): Promise<LineCandidates[]> {
    const surface = wheel
      ? unwrapSidewall(greyImage, wheel)
      : await createCloseUpSurface(greyImage);
    const readingsByLine = await readLines(surface, fields);
    return readingsByLine.flatMap((readings) =>
      combineReadings(readings, (columns) => ({
        step,
        ...computeTextBox(columns, surface, greyImage),
      })),
    );
  }

  /** Combines the text of the sidewall and wheel photos of one tyre. Tread photos are ignored. */
  async function readMarkings(photos: MarkingsPhoto[]): Promise<MarkingsResult> {
    const now = new Date();
    const lines: LineCandidates[] = [];
    for (const photo of photos.filter(({ step }) => step !== 'tread')) {
      const uncertainFields = listUncertainFields(lines, now);
      if (uncertainFields.length === 0) break;
      lines.push(...(await readPhoto(photo, uncertainFields)));
    }
    return buildMarkingsResult(selectValues(lines, now));
  }

  return { readMarkings };
}
