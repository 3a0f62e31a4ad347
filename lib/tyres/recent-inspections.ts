import type { Inspection } from '@treadlight/domain/inspection';
import type { TyreTimeline } from '@treadlight/domain/tyres/fitment';
import {
  MARKING_WINDOW_SIZE,
  type InspectionMarkings,
} from '@treadlight/domain/tyres/marking-comparison';
import { sql, type InferColumnsDataTypes, type SQL } from 'drizzle-orm';

import { aliasColumns } from '../db/alias-columns';
import type { Transaction } from '../db/database';
import { inspections } from '../db/schema/inspections';
import { tyreMarkings } from '../db/schema/tyre-markings';
import { findInspections } from '../inspections/inspection-queries';
import { MARKING_VALUE_COLUMNS } from '../inspections/inspection-rows';
import { resolveMarkingValues } from '../inspections/serialise-inspection';

export interface VehicleTimeline extends TyreTimeline {
  vehicleId: string;
}

type RecentMarkingRow = Omit<InspectionMarkings, 'markings'> &
  InferColumnsDataTypes<typeof MARKING_VALUE_COLUMNS>;

const IS_DONE = sql`history.status = 'done'`;
const IS_WARNING = sql`history.overall = 'seek_professional'`;

/** Loads each tyre's newest, newest `done` and newest `seek_professional` inspection. */
export function findStatusInspections(
  transaction: Transaction,
  timelines: readonly VehicleTimeline[],
): Promise<Inspection[]> {
  const newestIdQueries = [sql`true`, IS_DONE, IS_WARNING].map(
    (condition) => sql`(
      select candidate.id from ${buildCandidateTable(condition, 1)}
      order by fitment.recency limit 1
    )`,
  );
  const statusIdsQuery = sql`
    select unnest(array[${sql.join(newestIdQueries, sql`, `)}]) from ${buildTyreTable(timelines)}`;
  return findInspections(transaction, sql`${inspections.id} = any(array(${statusIdsQuery}))`);
}

/** Loads the markings of at least each tyre's newest `MARKING_WINDOW_SIZE` done inspections. */
export async function findRecentMarkings(
  transaction: Transaction,
  timelines: readonly VehicleTimeline[],
): Promise<InspectionMarkings[]> {
  const { rows } = await transaction.execute<RecentMarkingRow>(sql`
    select recent.id, recent.position, recent.captured_at as "capturedAt",
      ${aliasColumns(MARKING_VALUE_COLUMNS)}
    from ${buildTyreTable(timelines)}
    cross join lateral (
      select candidate.* from ${buildCandidateTable(IS_DONE, MARKING_WINDOW_SIZE)}
      order by fitment.recency fetch first ${MARKING_WINDOW_SIZE} rows with ties
    ) as recent
    left join ${tyreMarkings} on ${tyreMarkings.inspectionId} = recent.id`);
  return rows.map((row) => ({
    id: row.id,
    position: row.position,
    capturedAt: new Date(row.capturedAt).toISOString(),
    markings: resolveMarkingValues(row),
  }));
}

/** Defines the table `tyre`, with one row for each of `timelines` and its fitments newest first. */
function buildTyreTable(timelines: readonly VehicleTimeline[]): SQL {
  const tyreRows = timelines.map(({ vehicleId, fitments }) => {
    const newestFirst = fitments.toReversed();
    return {
      vehicle_id: vehicleId,
      positions: newestFirst.map(({ position }) => position),
      start_times: newestFirst.map(({ startsAt }) => startsAt ?? '-infinity'),
      end_times: newestFirst.map(({ endsAt }) => endsAt ?? 'infinity'),
    };
  });
  return sql`jsonb_to_recordset(${JSON.stringify(tyreRows)}::jsonb)
    as tyre (vehicle_id uuid, positions text[], start_times timestamptz[], end_times timestamptz[])`;
}

/**
 * Joins each `fitment` of one `tyre` to its newest matching inspections, as `candidate`. A query
 * that is ordered by `fitment.recency` stops probing the index when it reaches its limit.
 */
function buildCandidateTable(condition: SQL, limitPerFitment: number): SQL {
  return sql`
    unnest(tyre.positions, tyre.start_times, tyre.end_times)
      with ordinality as fitment (position, starts_at, ends_at, recency)
    cross join lateral (
      select history.id, history.position, history.captured_at from ${inspections} as history
      where history.vehicle_id = tyre.vehicle_id and history.position = fitment.position
        and history.captured_at >= fitment.starts_at and history.captured_at < fitment.ends_at
        and ${condition}
      order by history.captured_at desc, history.id desc
      limit ${limitPerFitment}
    ) as candidate`;
}
