import { readPathId } from '@/lib/http/request-input';
import { defineRoute } from '@/lib/http/route';
import { deleteTyreChange } from '@/lib/tyres/change-mutations';

export const DELETE = defineRoute((context) =>
  deleteTyreChange(context, {
    vehicleId: readPathId(context),
    id: readPathId(context, 'changeId'),
  }),
);
