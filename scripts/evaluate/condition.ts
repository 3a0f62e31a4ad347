import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { PhotoStep, Severity } from '@treadlight/domain/analysis';
import { PHOTO_STEPS } from '@treadlight/domain/analysis';
import { z } from 'zod';

import { assessCondition } from '@/analysis/assess-condition';
import { examinePhotos } from '@/analysis/examine-photos';
import type { InferenceOptions } from '@/analysis/model-session';
import { createAnalysisStages, type AnalysisStages } from '@/analysis/stages';

import { readLabelRows, splitSchema, type Split } from './labels';
import { dimPhoto, resizeToUploadSize } from './photo-copies';

const conditionRowSchema = z.object({
  file: z.string(),
  source: z.string(),
  view: z.enum([...PHOTO_STEPS, 'close-up', 'other']),
  label: z.enum(['sound', 'worn', 'scrap', 'cracked', 'bulge', 'flat', 'rim-damage', 'not-a-tyre']),
  split: splitSchema,
});
export type ConditionRow = z.infer<typeof conditionRowSchema>;

export interface ConditionOutcome extends ConditionRow {
  /** The worst severity that the photo was given. */
  severity: Severity;
  /** The same for a dimmed copy; set for `RUBBER_DEFECT_LABELS` only. */
  dimmedSeverity?: Severity;
}

export interface ConditionOptions extends InferenceOptions {
  /** Analyse copies at the app's upload size instead of the files as they are. */
  useUploadSize: boolean;
}

export const RUBBER_DEFECT_LABELS: ConditionRow['label'][] = ['worn', 'scrap', 'cracked', 'bulge'];

const SEVERITIES_WORST_FIRST: Severity[] = ['severe', 'moderate', 'minor', 'none'];

/** A photo with no tyre is tried as every step, and must be rejected as each. */
const STEPS_BY_VIEW: Record<ConditionRow['view'], readonly PhotoStep[]> = {
  tread: ['tread'],
  sidewall: ['sidewall'],
  'close-up': ['sidewall'],
  wheel: ['wheel'],
  other: PHOTO_STEPS,
};

export async function readConditionRows(photoDirectory: string, split: Split) {
  const rows = await readLabelRows(path.join(photoDirectory, 'condition.csv'), conditionRowSchema);
  return rows.filter((row) => row.split === split);
}

export async function evaluateCondition(
  photoDirectory: string,
  split: Split,
  options: ConditionOptions,
): Promise<ConditionOutcome[]> {
  const rows = await readConditionRows(photoDirectory, split);
  const stages = await createAnalysisStages(options);
  const outcomes: ConditionOutcome[] = [];
  for (const row of rows) {
    const original = await readFile(path.join(photoDirectory, row.file));
    const photo = options.useUploadSize ? await resizeToUploadSize(original) : original;
    const steps = STEPS_BY_VIEW[row.view];
    const severity = await findWorstSeverity(stages, photo, steps);
    const dimmedSeverity = RUBBER_DEFECT_LABELS.includes(row.label)
      ? await findWorstSeverity(stages, await dimPhoto(photo), steps)
      : undefined;
    outcomes.push({ ...row, severity, dimmedSeverity });
  }
  return outcomes;
}

async function findWorstSeverity(
  stages: AnalysisStages,
  photo: Uint8Array,
  steps: readonly PhotoStep[],
): Promise<Severity> {
  const severities = new Set<Severity>();
  for (const step of steps) {
    const findings = assessCondition(await examinePhotos(stages, { [step]: photo }));
    for (const finding of findings) severities.add(finding.severity);
  }
  return SEVERITIES_WORST_FIRST.find((severity) => severities.has(severity)) ?? 'unknown';
}
