import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { MARKING_FIELDS, type MarkingField, type MarkingValues } from '@treadlight/domain/analysis';
import { z } from 'zod';

import { createAnalyser } from '@/analysis/analyser';
import type { InferenceOptions } from '@/analysis/model-session';

import { readLabelRows, type Split, splitSchema } from './labels';
import { ALL_SOURCES, type Measure } from './measure';

const ABSENT_LABEL = '-';
const UNSCORED_LABEL = '?';

const labelRowSchema = z.object({
  file: z.string(),
  view: z.enum(['sidewall', 'wheel']),
  brand: z.string(),
  size: z.string(),
  load_speed: z.string(),
  dot_wwyy: z.string(),
  split: splitSchema,
});

type PhotoReader = (photoPath: string, view: 'sidewall' | 'wheel') => Promise<MarkingValues>;

interface FieldOutcome {
  field: MarkingField;
  isReadable: boolean;
  isGiven: boolean;
  isCorrect: boolean;
}

/** Labels omit the P, LT, C and Z of a size. */
function toLabelSpelling(field: MarkingField, value: string): string {
  return field === 'sizeCode' ? value.replace(/P|LT|C|Z/g, '') : value;
}

function measureByField(
  name: string,
  outcomes: FieldOutcome[],
  isCounted: (outcome: FieldOutcome) => boolean,
): Measure[] {
  return [ALL_SOURCES, ...MARKING_FIELDS].map((source) => {
    const selected = outcomes.filter(({ field }) => source === ALL_SOURCES || field === source);
    return { name, source, count: selected.filter(isCounted).length, total: selected.length };
  });
}

/** Scores `readPhoto` on the photos of markings.csv. `namePrefix` starts each measure's name. */
export async function measureMarkingsReader(
  photoDirectory: string,
  split: Split,
  namePrefix: string,
  readPhoto: PhotoReader,
): Promise<Measure[]> {
  const rows = await readLabelRows(join(photoDirectory, 'markings.csv'), labelRowSchema);
  const outcomes: FieldOutcome[] = [];
  for (const row of rows.filter((candidate) => candidate.split === split)) {
    const values = await readPhoto(join(photoDirectory, row.file), row.view);
    const labels = {
      brand: row.brand,
      sizeCode: row.size,
      loadSpeed: row.load_speed,
      dotWeekYear: row.dot_wwyy,
    };
    for (const field of MARKING_FIELDS.filter((name) => labels[name] !== UNSCORED_LABEL)) {
      const value = values[field];
      outcomes.push({
        field,
        isReadable: labels[field] !== ABSENT_LABEL,
        isGiven: value !== null,
        isCorrect: value !== null && toLabelSpelling(field, value) === labels[field],
      });
    }
  }
  const readable = outcomes.filter((outcome) => outcome.isReadable);
  const given = outcomes.filter((outcome) => outcome.isGiven);
  return [
    ...measureByField(`${namePrefix} read exactly`, readable, (outcome) => outcome.isCorrect),
    ...measureByField(`${namePrefix} given but wrong`, given, (outcome) => !outcome.isCorrect),
  ];
}

/** Runs the whole analyser on each photo, so that a rejected photo counts as unread. */
export async function evaluateMarkings(
  photoDirectory: string,
  split: Split,
  options: InferenceOptions,
): Promise<Measure[]> {
  const analyser = await createAnalyser(options);
  return measureMarkingsReader(photoDirectory, split, 'Markings', async (photoPath, view) => {
    const result = await analyser.analysePhotos({ [view]: await readFile(photoPath) });
    return result.markings;
  });
}
