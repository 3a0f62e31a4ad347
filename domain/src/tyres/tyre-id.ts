import { z } from 'zod';

import { positionSchema, type Position } from '../position';

export const tyreIdSchema = z.templateLiteral([z.uuid(), '_', positionSchema]);
export type TyreId = z.infer<typeof tyreIdSchema>;

/**
 * Identifies a tyre by where it first appears. `originId` is the id of the replacement that fitted
 * it, or the vehicle's id for the four initial tyres.
 */
export function createTyreId(originId: string, position: Position): TyreId {
  return `${originId}_${position}`;
}
