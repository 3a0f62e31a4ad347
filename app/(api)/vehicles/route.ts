import { vehicleCreationSchema } from '@treadlight/domain/vehicle';

import { readJsonBody } from '@/lib/http/request-input';
import { defineRoute } from '@/lib/http/route';
import { createVehicle } from '@/lib/vehicles/vehicle-mutations';
import { listVehicles } from '@/lib/vehicles/vehicle-queries';

export const GET = defineRoute(listVehicles);

export const POST = defineRoute(async (context) => {
  const creation = await readJsonBody(context, vehicleCreationSchema);
  const { vehicle, isCreated } = await createVehicle(context, creation);
  return Response.json(vehicle, { status: isCreated ? 201 : 200 });
});
