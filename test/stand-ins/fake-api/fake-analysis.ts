import { randomUUID } from 'node:crypto';

import {
  EMPTY_MARKING_VALUES,
  MARKING_FIELDS,
  type AnalysisResult,
  type DetectedMarkings,
  type MarkingValues,
} from '@treadlight/domain/analysis';
import type { Inspection } from '@treadlight/domain/inspection';
import { computeOverallRating, requiresRetake } from '@treadlight/domain/rating';
import { computeAgeYears } from '@treadlight/domain/tyre-age';

import type { FakeAccount } from './fake-account';

const NO_DETECTED_MARKINGS: DetectedMarkings = { ...EMPTY_MARKING_VALUES, regions: {} };

export const ANALYSING_FIELDS = {
  status: 'analysing',
  overall: null,
  completedAt: null,
  errorCode: null,
  countedAgainstAllowance: false,
  findings: [],
  markings: null,
  qualityNotes: [],
} satisfies Partial<Inspection>;

export function restartAnalysis(account: FakeAccount, inspection: Inspection): void {
  const typed = inspection.markings?.typed ?? EMPTY_MARKING_VALUES;
  if (inspection.countedAgainstAllowance) account.scansUsed -= 1;
  Object.assign(inspection, ANALYSING_FIELDS);
  if (Object.values(typed).some(Boolean)) updateMarkings(inspection, { typed });
}

/** A null `result` fails the inspection. */
export function finishAnalysis(
  account: FakeAccount,
  inspection: Inspection,
  result: AnalysisResult | null,
): void {
  inspection.completedAt = new Date().toISOString();
  if (!result) {
    Object.assign(inspection, { status: 'failed', errorCode: 'analysis_failed' });
    return;
  }
  if (requiresRetake(result.findings)) {
    Object.assign(inspection, { status: 'failed', errorCode: 'photo_unusable' });
  } else {
    Object.assign(inspection, { status: 'done', countedAgainstAllowance: true });
    account.scansUsed += 1;
  }
  inspection.findings = result.findings.map((finding) => ({ ...finding, id: randomUUID() }));
  inspection.qualityNotes = result.qualityNotes;
  updateMarkings(inspection, { detected: result.markings });
}

/** Applies `changes`, then recomputes the effective values, the age and the rating. */
export function updateMarkings(
  inspection: Inspection,
  changes: { detected?: DetectedMarkings; typed?: Partial<MarkingValues> },
): void {
  const now = new Date();
  const detected = changes.detected ?? inspection.markings?.detected ?? NO_DETECTED_MARKINGS;
  const typed = { ...EMPTY_MARKING_VALUES, ...inspection.markings?.typed, ...changes.typed };
  const values = { ...EMPTY_MARKING_VALUES };
  for (const field of MARKING_FIELDS) values[field] = typed[field] ?? detected[field];

  inspection.markings = {
    ...values,
    ageYears: computeAgeYears(values.dotWeekYear, now),
    detected,
    typed,
  };
  if (inspection.status === 'done') inspection.overall = computeOverallRating(inspection, now);
}
