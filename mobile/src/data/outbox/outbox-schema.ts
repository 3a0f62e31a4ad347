import { photoStepSchema } from '@treadlight/domain/analysis';
import { inspectionSchema } from '@treadlight/domain/inspection';
import { positionSchema } from '@treadlight/domain/position';
import { problemSchema } from '@treadlight/domain/problem';
import { checklistSchema } from '@treadlight/domain/tyres/checklist';
import { depthReadingSchema } from '@treadlight/domain/tyres/depth-reading';
import { vehicleSchema } from '@treadlight/domain/vehicle';
import { z } from 'zod';

// This is a stored format: a change must still parse every row that a released app wrote.

const localPhotoSchema = z.object({
  id: z.uuid(),
  /** Relative to `documentStore`. */
  path: z.string(),
  width: z.int(),
  height: z.int(),
  capturedAt: z.iso.datetime(),
});
export type LocalPhoto = z.infer<typeof localPhotoSchema>;

const localPhotosSchema = z.partialRecord(photoStepSchema, localPhotoSchema);
export type LocalPhotos = z.infer<typeof localPhotosSchema>;

const rejectionSchema = problemSchema.pick({ code: true, detail: true, resetsOn: true });
export type Rejection = z.infer<typeof rejectionSchema>;

const baseItemSchema = z.object({
  /** The id of the resource to create; it makes the request idempotent. */
  id: z.uuid(),
  queuedAt: z.iso.datetime(),
  rejection: rejectionSchema.nullable(),
});

const queuedVehicleSchema = baseItemSchema.extend({
  kind: z.literal('vehicle'),
  fields: vehicleSchema.pick({
    nickname: true,
    make: true,
    model: true,
    year: true,
    registration: true,
  }),
  /** True once `fields` may differ from a request whose response was lost. */
  isEdited: z.boolean(),
});
export type QueuedVehicle = z.infer<typeof queuedVehicleSchema>;

const queuedInspectionSchema = baseItemSchema.extend({
  kind: z.literal('inspection'),
  vehicleId: z.uuid(),
  position: positionSchema,
  capturedAt: z.iso.datetime(),
  photos: localPhotosSchema,
  /** For a retake, the photos that the server held when it was queued; null for a new inspection. */
  serverPhotos: inspectionSchema.shape.photos.nullable(),
});
export type QueuedInspection = z.infer<typeof queuedInspectionSchema>;

const queuedChecklistSchema = baseItemSchema.extend({
  kind: z.literal('checklist'),
  vehicleId: z.uuid(),
  record: checklistSchema,
});

const queuedDepthReadingSchema = baseItemSchema.extend({
  kind: z.literal('depthReading'),
  vehicleId: z.uuid(),
  record: depthReadingSchema,
});

const queueItemSchema = z.discriminatedUnion('kind', [
  queuedVehicleSchema,
  queuedInspectionSchema,
  queuedChecklistSchema,
  queuedDepthReadingSchema,
]);
export type QueueItem = z.infer<typeof queueItemSchema>;

/** Drafts and the queue share one row, so submitting a draft is a single atomic write. */
export const outboxSchema = z.object({
  queue: z.array(queueItemSchema),
  /** Keyed by `getDraftKey`. */
  drafts: z.record(z.string(), localPhotosSchema),
});
export type Outbox = z.infer<typeof outboxSchema>;
