import { z } from 'zod';

export const PHOTO_STEPS = ['tread', 'sidewall', 'wheel'] as const;
export const photoStepSchema = z.enum(PHOTO_STEPS);
export type PhotoStep = z.infer<typeof photoStepSchema>;

export const FINDING_AREAS = [...PHOTO_STEPS, 'markings'] as const;
export const findingAreaSchema = z.enum(FINDING_AREAS);
export type FindingArea = z.infer<typeof findingAreaSchema>;

export const SEVERITIES = ['none', 'minor', 'moderate', 'severe', 'unknown'] as const;
export const severitySchema = z.enum(SEVERITIES);
export type Severity = z.infer<typeof severitySchema>;

const unitIntervalSchema = z.number().min(0).max(1);

/** An axis-aligned box in the photo of `step`, in fractions of that photo's width and height. */
export const regionSchema = z.object({
  step: photoStepSchema,
  x: unitIntervalSchema,
  y: unitIntervalSchema,
  width: unitIntervalSchema,
  height: unitIntervalSchema,
});
export type Region = z.infer<typeof regionSchema>;

export const findingSchema = z.object({
  area: findingAreaSchema,
  severity: severitySchema,
  summary: z.string().min(1).max(300),
  confidence: unitIntervalSchema,
  /** The defect's location, or the examined area when `severity` is `none`. */
  region: regionSchema.nullable(),
});
export type Finding = z.infer<typeof findingSchema>;

export const MARKING_FIELDS = ['brand', 'sizeCode', 'loadSpeed', 'dotWeekYear'] as const;
export const markingFieldSchema = z.enum(MARKING_FIELDS);
export type MarkingField = z.infer<typeof markingFieldSchema>;

export const markingValuesSchema = z.object({
  brand: z.string().nullable(),
  sizeCode: z.string().nullable(),
  loadSpeed: z.string().nullable(),
  dotWeekYear: z.string().nullable(),
});
export type MarkingValues = z.infer<typeof markingValuesSchema>;

export const EMPTY_MARKING_VALUES: MarkingValues = {
  brand: null,
  sizeCode: null,
  loadSpeed: null,
  dotWeekYear: null,
};

export const detectedMarkingsSchema = markingValuesSchema.extend({
  regions: z.partialRecord(markingFieldSchema, regionSchema),
});
export type DetectedMarkings = z.infer<typeof detectedMarkingsSchema>;

export const QUALITY_CODES = [
  'dark',
  'glare',
  'blur',
  'no_tyre',
  'wrong_view',
  'duplicate',
] as const;

export const qualityNoteSchema = z.object({
  step: photoStepSchema,
  code: z.enum(QUALITY_CODES),
  /** Shown to the driver: what is wrong with the photo and how to retake it. */
  message: z.string(),
});
export type QualityNote = z.infer<typeof qualityNoteSchema>;

export interface AnalysisResult {
  /** Exactly one finding for each of `FINDING_AREAS`. */
  findings: Finding[];
  markings: DetectedMarkings;
  qualityNotes: QualityNote[];
}

export interface Analyser {
  /** Stored with each inspection to identify the weights and rules that produced it. */
  version: string;
  analysePhotos(encodedPhotos: Record<PhotoStep, Uint8Array>): Promise<AnalysisResult>;
}
