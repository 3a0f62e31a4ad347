import type { Finding, PhotoStep, QualityNote } from '@treadlight/domain/analysis';

import type { DefectMaps } from '../condition/defect-detector';
import { computePeakScore } from '../condition/defect-map';
import { computeSimilarity, type PhotoMeasurements } from './photo-measurements';
import type { ViewClassification } from './view-classifier';

export interface QualityEvidence {
  step: PhotoStep;
  measurements: PhotoMeasurements;
  view: ViewClassification;
  overview: DefectMaps;
  /** Set for a wheel photo in which the wheel was found. */
  inflation?: Finding;
}

export interface QualityIssue extends Omit<QualityNote, 'step'> {
  /** True when the photo cannot show that the tyre is free of defects. */
  isBlocking: boolean;
}

const MIN_USABLE_HIGHLIGHT_LEVEL = 24;
const MIN_WELL_LIT_HIGHLIGHT_LEVEL = 60;
const MAX_USABLE_CLIPPED_FRACTION = 0.5;
const MAX_GLARE_FREE_CLIPPED_FRACTION = 0.2;
const MIN_SHARPNESS = 0.32;
const MIN_TYRE_SCORE = 1.28;
const TYRE_MAP_WEIGHT = 0.2;
const TYRE_MAP_PEAK_CELL_COUNT = 100;
const MIN_EXPECTED_VIEW_PROBABILITY = 0.03;
const MIN_DUPLICATE_SIMILARITY = 0.97;

const FRAMING_ADVICE: Record<PhotoStep, string> = {
  tread: 'Point the camera straight at the grooves and fill the frame with them.',
  sidewall: 'Fill the frame with the side of the tyre, where the lettering is.',
  wheel: 'Step back, crouch and include the whole wheel and the ground under it.',
};

const TOO_DARK: QualityIssue = {
  code: 'dark',
  isBlocking: true,
  message: 'This photo is too dark. Turn on the torch or move into better light.',
};
const DIM: QualityIssue = {
  code: 'dark',
  isBlocking: false,
  message: 'This photo is dim, so small faults may not show. More light will help next time.',
};
const WASHED_OUT: QualityIssue = {
  code: 'glare',
  isBlocking: true,
  message: 'Glare hides most of this photo. Shade the tyre or try another angle.',
};
const PARTIAL_GLARE: QualityIssue = {
  code: 'glare',
  isBlocking: false,
  message: 'Glare hides part of this photo. Shading the tyre will help next time.',
};
const BLURRED: QualityIssue = {
  code: 'blur',
  isBlocking: true,
  message: 'This photo is blurred. Move back a little, hold still and let the camera focus.',
};

/** Returns the one issue that blocks the photo, or else any advisory issues. */
export function findQualityIssues(
  photo: QualityEvidence,
  otherPhotos: readonly QualityEvidence[],
): QualityIssue[] {
  const blockingIssue =
    findCaptureIssue(photo.measurements) ??
    findNoTyreIssue(photo) ??
    findDuplicateIssue(photo, otherPhotos) ??
    findWrongViewIssue(photo);
  if (blockingIssue) return [blockingIssue];

  const { highlightLevel, clippedFraction } = photo.measurements;
  const advisoryIssues = [];
  if (highlightLevel < MIN_WELL_LIT_HIGHLIGHT_LEVEL) advisoryIssues.push(DIM);
  if (clippedFraction > MAX_GLARE_FREE_CLIPPED_FRACTION) advisoryIssues.push(PARTIAL_GLARE);
  return advisoryIssues;
}

function findCaptureIssue(measurements: PhotoMeasurements): QualityIssue | null {
  if (measurements.highlightLevel < MIN_USABLE_HIGHLIGHT_LEVEL) return TOO_DARK;
  if (measurements.clippedFraction > MAX_USABLE_CLIPPED_FRACTION) return WASHED_OUT;
  if (measurements.sharpness < MIN_SHARPNESS) return BLURRED;
  return null;
}

/** The view network knows many objects and the defect network knows rubber, so both vote. */
function findNoTyreIssue({ step, view, overview }: QualityEvidence): QualityIssue | null {
  const mapScore = computePeakScore(overview.tyre, TYRE_MAP_PEAK_CELL_COUNT);
  if (view.tyreScore + TYRE_MAP_WEIGHT * mapScore >= MIN_TYRE_SCORE) return null;
  return {
    code: 'no_tyre',
    isBlocking: true,
    message: `We couldn't find a tyre in this photo. ${FRAMING_ADVICE[step]}`,
  };
}

/** Of the steps that share one photo, the step whose view it best matches keeps it. */
function findDuplicateIssue(
  photo: QualityEvidence,
  otherPhotos: readonly QualityEvidence[],
): QualityIssue | null {
  const [original] = otherPhotos
    .filter(
      (other) =>
        computeSimilarity(photo.measurements, other.measurements) >= MIN_DUPLICATE_SIMILARITY,
    )
    .toSorted(
      (first, second) =>
        second.view.probabilities[second.step] - first.view.probabilities[first.step],
    );
  if (
    !original ||
    original.view.probabilities[original.step] < photo.view.probabilities[photo.step]
  )
    return null;
  return {
    code: 'duplicate',
    isBlocking: true,
    message: `This is the same as the ${original.step} photo. ${FRAMING_ADVICE[photo.step]}`,
  };
}

function findWrongViewIssue({ step, view, inflation }: QualityEvidence): QualityIssue | null {
  const showsSubject =
    step === 'wheel'
      ? inflation !== undefined && inflation.severity !== 'unknown'
      : view.probabilities[step] >= MIN_EXPECTED_VIEW_PROBABILITY;
  if (showsSubject) return null;

  const subject = step === 'wheel' ? 'whole wheel' : step;
  return {
    code: 'wrong_view',
    isBlocking: true,
    message: `This photo doesn't seem to show the ${subject}. ${FRAMING_ADVICE[step]}`,
  };
}
