import { eq, sql, type InferColumnsDataTypes, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { aliasColumns } from '../db/alias-columns';
import type { Transaction } from '../db/database';
import { findings } from '../db/schema/findings';
import { inspections } from '../db/schema/inspections';
import { photos } from '../db/schema/photos';
import { tyreMarkings } from '../db/schema/tyre-markings';

export const MARKING_VALUE_COLUMNS = {
  brand: tyreMarkings.brand,
  sizeCode: tyreMarkings.sizeCode,
  loadSpeed: tyreMarkings.loadSpeed,
  dotWeekYear: tyreMarkings.dotWeekYear,
  typedBrand: tyreMarkings.typedBrand,
  typedSizeCode: tyreMarkings.typedSizeCode,
  typedLoadSpeed: tyreMarkings.typedLoadSpeed,
  typedDotWeekYear: tyreMarkings.typedDotWeekYear,
};

const INSPECTION_FIELDS = {
  id: inspections.id,
  vehicleId: inspections.vehicleId,
  position: inspections.position,
  status: inspections.status,
  capturedAt: inspections.capturedAt,
  createdAt: inspections.createdAt,
  completedAt: inspections.completedAt,
  errorCode: inspections.errorCode,
  notes: inspections.notes,
  countedAgainstAllowance: inspections.countedAgainstAllowance,
  qualityNotes: inspections.qualityNotes,
  findingRows: aggregateChildRows(findings, {
    id: findings.id,
    area: findings.area,
    severity: findings.severity,
    summary: findings.summary,
    confidence: findings.confidence,
    region: findings.region,
  }),
  photoRows: aggregateChildRows(photos, {
    id: photos.id,
    step: photos.step,
    width: photos.width,
    height: photos.height,
  }),
  markingRows: aggregateChildRows(tyreMarkings, {
    ...MARKING_VALUE_COLUMNS,
    regions: tyreMarkings.regions,
  }),
};

export type InspectionWithChildRows = Awaited<ReturnType<typeof selectInspectionRows>>[number];

/** Selects the columns that an `Inspection` is serialised from. */
export function selectInspectionRows(transaction: Transaction) {
  return transaction.select(INSPECTION_FIELDS).from(inspections);
}

/** The rows arrive as JSON and are not decoded further, so `columns` must not include a timestamp. */
function aggregateChildRows<Columns extends Record<string, PgColumn>>(
  table: typeof findings | typeof photos | typeof tyreMarkings,
  columns: Columns,
): SQL<InferColumnsDataTypes<Columns>[]> {
  return sql`(
    select coalesce(json_agg(child), '[]') from (
      select ${aliasColumns(columns)} from ${table}
      where ${eq(table.inspectionId, inspections.id)}
    ) as child
  )`;
}
