import { z } from 'zod';

import { positionSchema } from '../position';
import {
  depthUnitSchema,
  MAX_DEPTH_MM,
  parseDepth,
  roundDepth,
  type Depth,
  type DepthUnit,
} from './depth';
import { recordDaySchema } from './record-day';
import { recordTimeSchema } from './record-time';

const DEPTH_TEXT_MAX_LENGTH = 40;
const SYNTAX_MESSAGE = 'Enter the depth as a number, such as 4.5 or 6/32.';
const RANGE_MESSAGES: Record<DepthUnit, string> = {
  mm: `Enter a depth from 0 to ${MAX_DEPTH_MM} mm.`,
  '32nds': 'Enter a depth from 0 to 25/32 in.',
};

export const depthReadingSchema = z.object({
  id: z.uuid(),
  position: positionSchema,
  depthMm: z.number(),
  unit: depthUnitSchema,
  measuredAt: z.iso.datetime(),
  createdAt: z.iso.datetime(),
});
export type DepthReading = z.infer<typeof depthReadingSchema>;

const depthFieldsSchema = z.object({
  depth: z.union(
    [z.number(), z.string().max(DEPTH_TEXT_MAX_LENGTH, SYNTAX_MESSAGE)],
    SYNTAX_MESSAGE,
  ),
  /** Applies when `depth` names no unit. */
  unit: depthUnitSchema.default('mm'),
});

function resolveDepth(
  { depth: input, unit }: z.infer<typeof depthFieldsSchema>,
  context: z.RefinementCtx,
): Depth {
  const depth = parseDepth(String(input), unit);
  if (depth && depth.depthMm <= MAX_DEPTH_MM) return depth;

  const message = depth ? RANGE_MESSAGES[depth.unit] : SYNTAX_MESSAGE;
  context.addIssue({ code: 'custom', path: ['depth'], message });
  return z.NEVER;
}

export const depthFormSchema = depthFieldsSchema
  .extend({ day: recordDaySchema })
  .transform((fields, context) => ({ day: fields.day, ...resolveDepth(fields, context) }));

/** A client-generated `id` makes the request idempotent. `measuredAt` defaults to now. */
export const depthReadingInputSchema = depthFieldsSchema
  .extend({
    id: z.uuid().optional(),
    position: positionSchema,
    measuredAt: recordTimeSchema.optional(),
  })
  .transform(({ depth, unit, ...fields }, context) => ({
    ...fields,
    ...resolveDepth({ depth, unit }, context),
  }));
export type DepthReadingRequest = z.input<typeof depthReadingInputSchema>;
export type DepthReadingInput = z.output<typeof depthReadingInputSchema>;

export interface TreadLoss {
  lossMm: number;
  since: string;
}

/** `readings` are oldest first. Returns null unless the last is shallower than the first. */
export function computeTreadLoss(readings: readonly DepthReading[]): TreadLoss | null {
  const firstReading = readings.at(0);
  const lastReading = readings.at(-1);
  if (!firstReading || !lastReading) return null;

  const lossMm = roundDepth(firstReading.depthMm - lastReading.depthMm);
  return lossMm > 0 ? { lossMm, since: firstReading.measuredAt } : null;
}
