import { vehiclePatchSchema } from '@treadlight/domain/vehicle';

import { readJsonBody, readPathId } from '@/lib/http/request-input';
import { defineRoute } from '@/lib/http/route';
import { deleteVehicle, updateVehicle } from '@/lib/vehicles/vehicle-mutations';
import { getVehicle } from '@/lib/vehicles/vehicle-queries';

export const GET = defineRoute((context) => getVehicle(context, readPathId(context)));

export const PATCH = defineRoute(async (context) => {
  const patch = await readJsonBody(context, vehiclePatchSchema);
  return updateVehicle(context, readPathId(context), patch);
});

export const DELETE = defineRoute((context) => deleteVehicle(context, readPathId(context)));
