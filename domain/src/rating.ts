import { z } from 'zod';

import { PHOTO_STEPS, type Finding, type PhotoStep } from './analysis';
import { computeAgeYears, exceedsMonitorAge } from './tyre-age';

export const RATINGS = ['good', 'monitor', 'seek_professional', 'inconclusive'] as const;
export const ratingSchema = z.enum(RATINGS);
export type Rating = z.infer<typeof ratingSchema>;

type RatedFinding = Pick<Finding, 'area' | 'severity'>;

export interface RatingInput {
  findings: readonly RatedFinding[];
  markings: { dotWeekYear: string | null } | null;
}

/** Rates the findings, then raises `good` or `inconclusive` to `monitor` for an old tyre. */
export function computeOverallRating({ findings, markings }: RatingInput, now: Date): Rating {
  const findingsRating = rateFindings(findings);
  const ageYears = computeAgeYears(markings?.dotWeekYear ?? null, now);
  if (findingsRating !== 'seek_professional' && exceedsMonitorAge(ageYears)) return 'monitor';
  return findingsRating;
}

export function listUnknownSteps(findings: readonly RatedFinding[]): PhotoStep[] {
  return PHOTO_STEPS.filter((step) =>
    findings.some((finding) => finding.area === step && finding.severity === 'unknown'),
  );
}

/**
 * True when the findings rate `good` although a photo's area is `unknown`; the inspection must then
 * fail with `photo_unusable`. Age is ignored because a typed date can remove the age floor later.
 */
export function requiresRetake(findings: readonly RatedFinding[]): boolean {
  return rateFindings(findings) === 'good' && listUnknownSteps(findings).length > 0;
}

function rateFindings(findings: readonly RatedFinding[]): Rating {
  const severities = findings.map((finding) => finding.severity);
  if (severities.includes('severe')) return 'seek_professional';
  if (severities.includes('moderate')) return 'monitor';
  const unknownCount = severities.filter((severity) => severity === 'unknown').length;
  return unknownCount >= 2 ? 'inconclusive' : 'good';
}
