import type { PhotoStep } from '@treadlight/domain/analysis';

import { convertToGrey } from '../grey-image';
import type { InferenceOptions } from '../model-session';
import type { RgbImage } from '../rgb-image';
import type { WheelGeometry } from '../wheel/wheel-geometry';
import { createLineReader } from './line-reader';
import { buildMarkingsResult, type MarkingsResult } from './markings-result';
import { combineReadings, type LineCandidates } from './line-candidates';
import { selectValues } from './select-values';
import { computeTextBox } from './text-region';
import { createCloseUpSurface, unwrapSidewall } from './text-surface';

export interface MarkingsPhoto {
  step: PhotoStep;
  image: RgbImage;
  wheel: WheelGeometry | null;
}

/** Further photos are skipped once every field has these log-odds. */
const CERTAIN_LOG_ODDS = 4;

export async function createMarkingsReader(options: InferenceOptions) {
  const { readLines } = await createLineReader(options);

  async function readPhoto({ step, image, wheel }: MarkingsPhoto): Promise<LineCandidates[]> {
    const photo = convertToGrey(image);
    const surface = wheel ? unwrapSidewall(photo, wheel) : await createCloseUpSurface(photo);
    const readingsByLine = await readLines(surface);
    return readingsByLine.flatMap((readings) =>
      combineReadings(readings, (columns) => ({
        step,
        ...computeTextBox(columns, surface, photo),
      })),
    );
  }

  /** Combines the text of the sidewall and wheel photos of one tyre. Tread photos are ignored. */
  async function readMarkings(photos: MarkingsPhoto[]): Promise<MarkingsResult> {
    const now = new Date();
    const lines: LineCandidates[] = [];
    for (const photo of photos.filter(({ step }) => step !== 'tread')) {
      const values = Object.values(selectValues(lines, now));
      if (values.every((value) => value && value.logOdds >= CERTAIN_LOG_ODDS)) break;
      lines.push(...(await readPhoto(photo)));
    }
    return buildMarkingsResult(selectValues(lines, now));
  }

  return { readMarkings };
}
