import type { PhotoStep } from '@treadlight/domain/analysis';

import type { Defect } from './defect-detector';

export interface DefectGrade {
  minScore: number;
  severity: 'moderate' | 'severe';
  summary: string;
}

const BULGE =
  "There seems to be a bulge in the sidewall. Don't drive on this tyre; it could burst. Fit the spare or call for help.";
const POSSIBLE_BULGE =
  "The tyre may be swollen in the marked area, but the photo leaves some doubt. Feel it by hand. If it sticks out, don't drive on it.";
const BAD_CRACKS = 'The rubber looks badly cracked. Have it checked before you drive.';
const CRACKS = 'The rubber is starting to crack. Have it looked at soon.';
const POSSIBLE_CRACKS =
  'There may be fine cracks in the marked area, but the photo leaves some doubt. Look closely, and have the tyre checked soon if you see any.';
const WORN_OUT = 'The tread looks worn out or damaged. Have it checked before you drive.';
const WORN =
  'The tread looks well worn. Measure its depth and plan a replacement. Take care in the wet.';
const POSSIBLY_WORN =
  'The tread may be getting low, but the photo leaves some doubt. Measure its depth or have it looked at soon.';
const TORN_SIDEWALL = 'The rubber here looks worn or torn. Have it looked at soon.';

/**
 * The grades of each defect in each photo, highest `minScore` first. A lower score is no finding.
 * The thresholds belong to defects.onnx; docs/analysis.md says how they are chosen.
 */
export const DEFECT_GRADES: Record<PhotoStep, Partial<Record<Defect, DefectGrade[]>>> = {
  tread: {
    worn: [
      { minScore: 1.3, severity: 'severe', summary: WORN_OUT },
      { minScore: 0, severity: 'moderate', summary: WORN },
      { minScore: -1.35, severity: 'moderate', summary: POSSIBLY_WORN },
    ],
    cracked: [
      { minScore: 2.6, severity: 'moderate', summary: CRACKS },
      { minScore: 1.55, severity: 'moderate', summary: POSSIBLE_CRACKS },
    ],
    bulge: [{ minScore: 1.9, severity: 'moderate', summary: POSSIBLE_BULGE }],
  },
  sidewall: {
    bulge: [
      { minScore: 2.7, severity: 'severe', summary: BULGE },
      { minScore: 2.05, severity: 'moderate', summary: POSSIBLE_BULGE },
    ],
    cracked: [
      { minScore: 4.8, severity: 'severe', summary: BAD_CRACKS },
      { minScore: 2.6, severity: 'moderate', summary: CRACKS },
      { minScore: 1.55, severity: 'moderate', summary: POSSIBLE_CRACKS },
    ],
    worn: [{ minScore: 1.6, severity: 'moderate', summary: TORN_SIDEWALL }],
  },
  wheel: {
    bulge: [
      { minScore: 3.3, severity: 'severe', summary: BULGE },
      { minScore: 2.6, severity: 'moderate', summary: POSSIBLE_BULGE },
    ],
    cracked: [{ minScore: 1.55, severity: 'moderate', summary: POSSIBLE_CRACKS }],
  },
};

/** Platt scaling of each defect's score, fitted on held-out photos with equal class weights. */
const CALIBRATION: Record<Defect, { midpoint: number; slope: number }> = {
  worn: { midpoint: -0.55, slope: 1.3 },
  cracked: { midpoint: 1.75, slope: 3 },
  bulge: { midpoint: 1.4, slope: 3.1 },
};

export function computeDefectProbability(defect: Defect, score: number): number {
  const { midpoint, slope } = CALIBRATION[defect];
  return 1 / (1 + Math.exp(-slope * (score - midpoint)));
}
