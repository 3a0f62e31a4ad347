import type { Inspection, InspectionQuery } from '@treadlight/domain/inspection';
import type { Page } from '@treadlight/domain/page';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';

import type { Transaction } from '../db/database';
import { inspections } from '../db/schema/inspections';
import { withUserTransaction, type UserDatabase } from '../db/transaction';
import { loadEntitlement } from '../plans/entitlement';
import { createNotFoundError } from '../problem-error';
import { loadVehicleAccess } from '../vehicles/vehicle-access';
import { selectInspectionRows } from './inspection-rows';
import { decodeCursor, encodeCursor } from './page-cursor';
import { serialiseInspection } from './serialise-inspection';

const PAGE_SIZE = 20;
const NEWEST_FIRST = [desc(inspections.capturedAt), desc(inspections.id)];

/** Returns the inspections that match `condition`. Call `loadEntitlement` first, to apply due timeouts. */
export async function findInspections(
  transaction: Transaction,
  condition: SQL | undefined,
  sortOrder: SQL[] = [],
): Promise<Inspection[]> {
  const rows = await selectInspectionRows(transaction)
    .where(condition)
    .orderBy(...sortOrder);
  const now = new Date();
  return rows.map((row) => serialiseInspection(row, now));
}

export async function findInspection(
  transaction: Transaction,
  inspectionId: string,
): Promise<Inspection | undefined> {
  const [inspection] = await findInspections(transaction, eq(inspections.id, inspectionId));
  return inspection;
}

export async function loadInspection(
  transaction: Transaction,
  inspectionId: string,
): Promise<Inspection> {
  const inspection = await findInspection(transaction, inspectionId);
  if (!inspection) throw createNotFoundError('check');
  return inspection;
}

export function getInspection(context: UserDatabase, inspectionId: string): Promise<Inspection> {
  return withUserTransaction(context, async (transaction) => {
    // Applies due timeouts, so that the deadline holds when no worker is running.
    await loadEntitlement(transaction);
    return loadInspection(transaction, inspectionId);
  });
}

export function listInspections(
  context: UserDatabase,
  query: InspectionQuery,
): Promise<Page<Inspection>> {
  return withUserTransaction(context, async (transaction) => {
    const { plan } = await loadEntitlement(transaction);
    // An unknown vehicle is a 404, not an empty list.
    if (query.vehicleId) await loadVehicleAccess(transaction, query.vehicleId, plan);
    return loadInspectionPage(transaction, query);
  });
}

/** Loads the page of inspections that match both `query` and `extraCondition`. */
export async function loadInspectionPage(
  transaction: Transaction,
  query: InspectionQuery,
  extraCondition?: SQL,
): Promise<Page<Inspection>> {
  // Limiting the ids first stops PostgreSQL from loading child rows beyond the page.
  const pageIds = transaction
    .select({ id: inspections.id })
    .from(inspections)
    .where(and(buildCondition(query), extraCondition))
    .orderBy(...NEWEST_FIRST)
    .limit(PAGE_SIZE + 1);
  const matches = await findInspections(
    transaction,
    sql`${inspections.id} = any(array${pageIds})`,
    NEWEST_FIRST,
  );
  const items = matches.slice(0, PAGE_SIZE);
  const lastItem = items.at(-1);
  const hasNextPage = lastItem !== undefined && matches.length > PAGE_SIZE;
  return { items, nextCursor: hasNextPage ? encodeCursor(lastItem) : null };
}

function buildCondition({ vehicleId, position, cursor }: InspectionQuery): SQL | undefined {
  return and(
    vehicleId ? eq(inspections.vehicleId, vehicleId) : undefined,
    position ? eq(inspections.position, position) : undefined,
    cursor ? buildCursorCondition(cursor) : undefined,
  );
}

function buildCursorCondition(cursor: string): SQL {
  const { capturedAt, id } = decodeCursor(cursor);
  return sql`(${inspections.capturedAt}, ${inspections.id}) < (${capturedAt}::timestamptz, ${id}::uuid)`;
}
