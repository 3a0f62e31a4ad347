import { z } from 'zod';

import { positionSchema } from '../position';
import { recordTimeSchema } from './record-time';

export const CHECKLIST_ITEMS = ['pressure', 'innerWall', 'nails', 'rimAndNuts'] as const;
export const checklistItemSchema = z.enum(CHECKLIST_ITEMS);
export type ChecklistItem = z.infer<typeof checklistItemSchema>;

export const CHECKLIST_ANSWERS = ['ok', 'problem'] as const;
const checklistAnswerSchema = z.enum(CHECKLIST_ANSWERS);
export type ChecklistAnswer = z.infer<typeof checklistAnswerSchema>;

/** Every item is optional; an omitted item keeps its previous answer. */
const checklistAnswersSchema = z.object({
  positions: z
    .partialRecord(positionSchema, z.partialRecord(checklistItemSchema, checklistAnswerSchema))
    .default({}),
  spare: checklistAnswerSchema.nullable().default(null),
});
export type ChecklistAnswers = z.infer<typeof checklistAnswersSchema>;

export function countAnswers({ positions, spare }: ChecklistAnswers): number {
  const tyreAnswers = Object.values(positions).flatMap((answers) => Object.values(answers));
  return tyreAnswers.length + (spare === null ? 0 : 1);
}

/** A client-generated `id` makes the request idempotent. `checkedAt` defaults to now. */
export const checklistInputSchema = z.object({
  id: z.uuid().optional(),
  answers: checklistAnswersSchema.refine(
    (answers) => countAnswers(answers) > 0,
    'Answer at least one item.',
  ),
  checkedAt: recordTimeSchema.optional(),
});
export type ChecklistInput = z.infer<typeof checklistInputSchema>;

export const checklistSchema = z.object({
  id: z.uuid(),
  answers: checklistAnswersSchema,
  checkedAt: z.iso.datetime(),
  createdAt: z.iso.datetime(),
});
export type Checklist = z.infer<typeof checklistSchema>;

/** The newest answer to one item. */
export const checklistResultSchema = z.object({
  answer: checklistAnswerSchema,
  checkedAt: z.iso.datetime(),
});
export type ChecklistResult = z.infer<typeof checklistResultSchema>;
