import { inspectionQuerySchema } from '@treadlight/domain/inspection';

import { readPathId, readQuery } from '@/lib/http/request-input';
import { defineRoute } from '@/lib/http/route';
import { listTyreInspections } from '@/lib/tyres/tyre-queries';

const querySchema = inspectionQuerySchema.pick({ cursor: true });

export const GET = defineRoute((context) =>
  listTyreInspections(context, {
    ...readQuery(context, querySchema),
    vehicleId: readPathId(context),
    tyreId: String(context.pathParameters.tyreId),
  }),
);
