import { relations } from 'drizzle-orm';

import { findings } from './findings';
import { inspections } from './inspections';
import { photos } from './photos';
import { tyreMarkings } from './tyre-markings';

export const inspectionRelations = relations(inspections, ({ many, one }) => ({
  findings: many(findings),
  photos: many(photos),
  markings: one(tyreMarkings),
}));

export const findingRelations = relations(findings, ({ one }) => ({
  inspection: one(inspections, { fields: [findings.inspectionId], references: [inspections.id] }),
}));

export const photoRelations = relations(photos, ({ one }) => ({
  inspection: one(inspections, { fields: [photos.inspectionId], references: [inspections.id] }),
}));

export const tyreMarkingsRelations = relations(tyreMarkings, ({ one }) => ({
  inspection: one(inspections, {
    fields: [tyreMarkings.inspectionId],
    references: [inspections.id],
  }),
}));
