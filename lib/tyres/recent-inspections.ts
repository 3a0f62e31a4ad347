import type { Inspection } from '@treadlight/domain/inspection';
import type { TyreTimeline } from '@treadlight/domain/tyres/fitment';
import { sql, type SQL } from 'drizzle-orm';

import type { Transaction } from '../db/database';
import { inspections } from '../db/schema/inspections';
import { findInspections } from '../inspections/inspection-queries';

export interface VehicleTimeline extends TyreTimeline {
  vehicleId: string;
}

/**
 * Loads, for each tyre, its newest inspection, its newest `seek_professional` and its newest
 * `doneCount` in status `done`. Each takes one index probe a fitment, however long the history is.
 */
export function findRecentInspections(
  transaction: Transaction,
  timelines: readonly VehicleTimeline[],
  doneCount: number,
): Promise<Inspection[]> {
  const fitments = timelines.flatMap(({ id, vehicleId, fitments }) =>
    fitments.map(({ position, startsAt, endsAt }) => ({
      tyre_id: id,
      vehicle_id: vehicleId,
      position,
      starts_at: startsAt ?? '-infinity',
      ends_at: endsAt ?? 'infinity',
    })),
  );
  const inspectionIds = sql`
    with fitment as (
      select * from jsonb_to_recordset(${JSON.stringify(fitments)}::jsonb)
        as (tyre_id text, vehicle_id uuid, position text, starts_at timestamptz, ends_at timestamptz)
    )
    ${buildNewestIdsQuery(sql`true`, 1)}
    union all ${buildNewestIdsQuery(sql`history.overall = 'seek_professional'`, 1)}
    union all ${buildNewestIdsQuery(sql`history.status = 'done'`, doneCount)}`;
  return findInspections(transaction, sql`${inspections.id} = any(array(${inspectionIds}))`);
}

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
