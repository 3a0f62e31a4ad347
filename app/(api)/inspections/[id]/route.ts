import { inspectionPatchSchema } from '@treadlight/domain/inspection';

import { readJsonBody, readPathId } from '@/lib/http/request-input';
import { defineRoute } from '@/lib/http/route';
import { deleteInspection, updateInspection } from '@/lib/inspections/inspection-mutations';
import { getInspection } from '@/lib/inspections/inspection-queries';

export const GET = defineRoute((context) => getInspection(context, readPathId(context)));

export const PATCH = defineRoute(async (context) => {
  const patch = await readJsonBody(context, inspectionPatchSchema);
  return updateInspection(context, readPathId(context), patch);
});

export const DELETE = defineRoute((context) => deleteInspection(context, readPathId(context)));
