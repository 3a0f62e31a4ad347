import type { Inspection } from '@treadlight/domain/inspection';
import { POSITIONS, type Position } from '@treadlight/domain/position';
import type { PositionStatus, Vehicle } from '@treadlight/domain/vehicle';
import { sql } from 'drizzle-orm';

import type { Transaction } from '../db/database';
import { inspections } from '../db/schema/inspections';
import { findInspections } from '../inspections/inspection-queries';

export async function loadPositionStatuses(
  transaction: Transaction,
  vehicleIds: string[],
): Promise<Map<string, Vehicle['positions']>> {
  const latestInspections = await findLatestInspections(transaction, vehicleIds);
  return new Map(vehicleIds.map((id) => [id, buildPositionStatuses(latestInspections, id)]));
}

/** Loads each position's newest and newest `done` inspection with two index probes a position. */
function findLatestInspections(
  transaction: Transaction,
  vehicleIds: string[],
): Promise<Inspection[]> {
  const positionHistory = sql`
    select history.id from ${inspections} as history
    where history.vehicle_id = vehicle.id and history.position = vehicle_position.name`;
  const newestOnly = sql`order by history.captured_at desc, history.id desc limit 1`;
  const latestIds = sql`
    select latest.id
    from unnest(${sql.param(vehicleIds)}::uuid[]) as vehicle (id),
      unnest(${sql.param(POSITIONS)}::text[]) as vehicle_position (name),
      lateral (
        (${positionHistory} ${newestOnly})
        union all
        (${positionHistory} and history.status = 'done' ${newestOnly})
      ) as latest`;
  return findInspections(transaction, sql`${inspections.id} = any(array(${latestIds}))`);
}

/** `latestInspections` must be ordered newest first. */
function buildPositionStatuses(
  latestInspections: Inspection[],
  vehicleId: string,
): Vehicle['positions'] {
  function buildStatus(position: Position): PositionStatus {
    const candidates = latestInspections.filter(
      (inspection) => inspection.vehicleId === vehicleId && inspection.position === position,
    );
    const [newest] = candidates;
    return {
      latestInspection: candidates.find(({ status }) => status === 'done') ?? null,
      unfinishedInspection: newest && newest.status !== 'done' ? newest : null,
      standingWarning: null,
    };
  }
  return {
    FL: buildStatus('FL'),
    FR: buildStatus('FR'),
    RL: buildStatus('RL'),
    RR: buildStatus('RR'),
  };
}
