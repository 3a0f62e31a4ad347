import type { Position } from '@treadlight/domain/position';
import { computeOverallRating, type Rating } from '@treadlight/domain/rating';
import type { Vehicle } from '@treadlight/domain/vehicle';

import { useNow } from '../../services/clock';

export type PositionRatings = Record<Position, Rating | null>;

/** Returns today's rating of each position's latest completed inspection, or null if it has none. */
export function usePositionRatings(vehicle: Vehicle): PositionRatings {
  const now = useNow();
  const ratePosition = (position: Position) => {
    const { latestInspection } = vehicle.positions[position];
    return latestInspection && computeOverallRating(latestInspection, now);
  };
  return {
    FL: ratePosition('FL'),
    FR: ratePosition('FR'),
    RL: ratePosition('RL'),
    RR: ratePosition('RR'),
  };
}
