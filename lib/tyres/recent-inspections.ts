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
import { serialiseMarkings } from '../inspections/serialise-inspection';

export interface VehicleTimeline extends TyreTimeline {
  vehicleId: string;
}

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
      markings: tyreMarkings,
    })
    .from(inspections)
    .leftJoin(tyreMarkings, eq(tyreMarkings.inspectionId, inspections.id))
    .where(buildIdCondition(timelines, [buildNewestIdsQuery(IS_DONE, MARKING_WINDOW_SIZE)]));

  const now = new Date();
  return rows.map((row) => ({
    ...row,
    capturedAt: row.capturedAt.toISOString(),
    markings: row.markings && serialiseMarkings(row.markings, now),
  }));
}

/** Matches the ids from `idQueries`, which read the fitments of `timelines` as the table `fitment`. */
function buildIdCondition(timelines: readonly VehicleTimeline[], idQueries: SQL[]): SQL {
  const fitmentRows = timelines.flatMap(({ id, vehicleId, fitments }) =>
    fitments.map(({ position, startsAt, endsAt }) => ({
      tyre_id: id,
      vehicle_id: vehicleId,
      position,
      starts_at: startsAt ?? '-infinity',
      ends_at: endsAt ?? 'infinity',
    })),
  );
  return sql`${inspections.id} = any(array(
    with fitment as (
      select * from jsonb_to_recordset(${JSON.stringify(fitmentRows)}::jsonb)
        as (tyre_id text, vehicle_id uuid, position text, starts_at timestamptz, ends_at timestamptz)
    )
    ${sql.join(idQueries, sql` union all `)}
  ))`;
}

/** Takes one index probe a fitment, however many inspections the vehicle has. */
function buildNewestIdsQuery(condition: SQL, limitPerTyre: number): SQL {
  return sql`
    select id from (
      select candidate.id, row_number() over (
        partition by fitment.tyre_id order by candidate.captured_at desc, candidate.id desc
      ) as recency
      from fitment, lateral (
        select history.id, history.captured_at from ${inspections} as history
        where history.vehicle_id = fitment.vehicle_id and history.position = fitment.position
          and history.captured_at >= fitment.starts_at and history.captured_at < fitment.ends_at
          and ${condition}
        order by history.captured_at desc, history.id desc
        limit ${limitPerTyre}
      ) as candidate
    ) as ranked
    where recency <= ${limitPerTyre}`;
}
