import type { FindingArea, MarkingField, Severity } from './analysis';
import type { Rating } from './rating';

// Driver-facing wording that the app and the PDF report share.

export const RATING_LABELS: Record<Rating, string> = {
  good: 'Good',
  monitor: 'Monitor',
  seek_professional: 'Seek professional',
  inconclusive: 'Inconclusive',
};

export const RATING_DESCRIPTIONS: Record<Rating, string> = {
  good: 'Nothing of concern was seen in these photos.',
  monitor: 'Something needs watching. Have this tyre looked at soon.',
  seek_professional: 'Have this tyre checked by a professional before you drive.',
  inconclusive: "These photos didn't show enough to judge the tyre.",
};

export const AREA_LABELS: Record<FindingArea, string> = {
  tread: 'Tread',
  sidewall: 'Sidewall',
  wheel: 'Wheel area',
  markings: 'Markings',
};

export const SEVERITY_LABELS: Record<Severity, string> = {
  none: 'Nothing seen',
  minor: 'Minor',
  moderate: 'Moderate',
  severe: 'Severe',
  unknown: 'Not judged',
};

export const MARKING_LABELS: Record<MarkingField, string> = {
  brand: 'Brand',
  sizeCode: 'Size',
  loadSpeed: 'Load and speed',
  dotWeekYear: 'DOT date',
};
