import { readPathId } from '@/lib/http/request-input';
import { defineRoute } from '@/lib/http/route';
import { getVehicleTyres } from '@/lib/tyres/tyre-queries';

export const GET = defineRoute((context) => getVehicleTyres(context, readPathId(context)));
