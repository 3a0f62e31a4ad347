import {
  FINDING_AREAS,
  type AnalysisResult,
  type Finding,
  type FindingArea,
  type MarkingValues,
  type Severity,
} from '@treadlight/domain/analysis';
import { listUnknownSteps } from '@treadlight/domain/rating';

const SUMMARIES: Record<Severity, string> = {
  none: 'Nothing of concern was seen.',
  minor: 'This looks like a surface mark.',
  moderate: 'The rubber is starting to crack. Have it looked at soon.',
  severe: 'The rubber is badly cracked. Have it checked before you drive.',
  unknown: "We couldn't see this part. Please retake the photo.",
};

/** Week 10 of last year, so that the tyre never reaches the age limit. */
export const RECENT_DOT_WEEK_YEAR = `10${String(new Date().getUTCFullYear() - 1).slice(2)}`;

/** Areas absent from `severities` get `none`; each `unknown` photo gets a quality note. */
export function buildAnalysisResult(
  severities: Partial<Record<FindingArea, Severity>> = {},
  markings: Partial<MarkingValues> = {},
): AnalysisResult {
  const findings = FINDING_AREAS.map((area) => buildFinding(area, severities[area] ?? 'none'));
  return {
    findings,
    markings: {
      brand: 'Michelin',
      sizeCode: '205/55R16',
      loadSpeed: '91V',
      dotWeekYear: RECENT_DOT_WEEK_YEAR,
      regions: { sizeCode: { step: 'sidewall', x: 0.3, y: 0.1, width: 0.4, height: 0.1 } },
      ...markings,
    },
    qualityNotes: listUnknownSteps(findings).map((step) => ({
      step,
      code: 'blur',
      message: 'This photo is blurred. Move back a little and hold still.',
    })),
  };
}

function buildFinding(area: FindingArea, severity: Severity): Finding {
  const hasRegion = area !== 'markings' && severity !== 'unknown';
  const region = hasRegion ? { step: area, x: 0.25, y: 0.3, width: 0.5, height: 0.4 } : null;
  return { area, severity, summary: SUMMARIES[severity], confidence: 0.9, region };
}

/** Null stands for a failed analysis. */
const NAMED_RESULTS = {
  done: buildAnalysisResult(),
  failed: null,
  severe_sidewall: buildAnalysisResult({ sidewall: 'severe' }),
  old_tyre: buildAnalysisResult({}, { dotWeekYear: '0315' }),
  unusable_tread: buildAnalysisResult({ tread: 'unknown' }),
  inconclusive: buildAnalysisResult({ tread: 'unknown', wheel: 'unknown' }),
};

export type StubOutcome = keyof typeof NAMED_RESULTS | AnalysisResult;

export function resolveStubOutcome(outcome: StubOutcome): AnalysisResult | null {
  return typeof outcome === 'string' ? NAMED_RESULTS[outcome] : outcome;
}
