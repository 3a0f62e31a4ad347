import type { Inspection } from '@treadlight/domain/inspection';
import type { TyreTimeline } from '@treadlight/domain/tyres/fitment';
import {
  MARKING_WINDOW_SIZE,
  type InspectionMarkings,
} from '@treadlight/domain/tyres/marking-comparison';
import { eq, sql, type SQL } from 'drizzle-orm';

import type { Transaction } from '../db/database';
import { inspections } from '../db/schema/inspections';
import { tyreMarkings } from '../db/schema/tyre-markings';
import { findInspections } from '../inspections/inspection-queries';
import { resolveMarkingValues } from '../inspections/serialise-inspection';

export interface VehicleTimeline extends TyreTimeline {
  vehicleId: string;
}

// Drizzle takes a left-joined row to be missing if its first column is null.
const MARKING_VALUE_COLUMNS = {
  inspectionId: tyreMarkings.inspectionId,
  brand: tyreMarkings.brand,
  sizeCode: tyreMarkings.sizeCode,
  loadSpeed: tyreMarkings.loadSpeed,
  dotWeekYear: tyreMarkings.dotWeekYear,
  typedBrand: tyreMarkings.typedBrand,
  typedSizeCode: tyreMarkings.typedSizeCode,
  typedLoadSpeed: tyreMarkings.typedLoadSpeed,
  typedDotWeekYear: tyreMarkings.typedDotWeekYear,
};

const IS_DONE = sql`history.status = 'done'`;
const IS_WARNING = sql`history.overall = 'seek_professional'`;

/** Loads each tyre's newest, newest `done` and newest `seek_professional` inspection. */
export function findStatusInspections(
  transaction: Transaction,
  timelines: readonly VehicleTimeline[],
): Promise<Inspection[]> {
  const idQueries = [sql`true`, IS_DONE, IS_WARNING].map((condition) =>
    buildNewestIdsQuery(condition, 1),
  );
  return findInspections(transaction, buildIdCondition(timelines, idQueries));
}

/** Loads the markings of each tyre's newest `MARKING_WINDOW_SIZE` done inspections. */
export async function findRecentMarkings(
  transaction: Transaction,
  timelines: readonly VehicleTimeline[],
): Promise<InspectionMarkings[]> {
  const rows = await transaction
    .select({
      id: inspections.id,
      position: inspections.position,
      capturedAt: inspections.capturedAt,
      markings: MARKING_VALUE_COLUMNS,
    })
    .from(inspections)
    .leftJoin(tyreMarkings, eq(tyreMarkings.inspectionId, inspections.id))
    .where(buildIdCondition(timelines, [buildNewestIdsQuery(IS_DONE, MARKING_WINDOW_SIZE)]));
  return rows.map((row) => ({
    ...row,
    capturedAt: row.capturedAt.toISOString(),
    markings: row.markings && resolveMarkingValues(row.markings),
  }));
}

/** Matches the ids from `idQueries`, which read `timelines` as the table `tyre`. */
function buildIdCondition(timelines: readonly VehicleTimeline[], idQueries: SQL[]): SQL {
  const tyreRows = timelines.map(({ vehicleId, fitments }) => {
    const newestFirst = fitments.toReversed();
    return {
      vehicle_id: vehicleId,
      positions: newestFirst.map(({ position }) => position),
      start_times: newestFirst.map(({ startsAt }) => startsAt ?? '-infinity'),
      end_times: newestFirst.map(({ endsAt }) => endsAt ?? 'infinity'),
    };
  });
  return sql`${inspections.id} = any(array(
    with tyre as (
      select * from jsonb_to_recordset(${JSON.stringify(tyreRows)}::jsonb)
        as (vehicle_id uuid, positions text[], start_times timestamptz[], end_times timestamptz[])
    )
    ${sql.join(idQueries, sql` union all `)}
  ))`;
}

/** Probes the index once for each fitment, newest first, until the tyre has `limitPerTyre` ids. */
function buildNewestIdsQuery(condition: SQL, limitPerTyre: number): SQL {
  return sql`
    select newest.id from tyre, lateral (
      select candidate.id
      from unnest(tyre.positions, tyre.start_times, tyre.end_times)
        with ordinality as fitment (position, starts_at, ends_at, recency),
        lateral (
          select history.id, history.captured_at from ${inspections} as history
          where history.vehicle_id = tyre.vehicle_id and history.position = fitment.position
            and history.captured_at >= fitment.starts_at and history.captured_at < fitment.ends_at
            and ${condition}
          order by history.captured_at desc, history.id desc
          limit ${limitPerTyre}
        ) as candidate
      order by fitment.recency, candidate.captured_at desc, candidate.id desc
      limit ${limitPerTyre}
    ) as newest`;
}
