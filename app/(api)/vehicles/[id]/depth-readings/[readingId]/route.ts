import { readPathId } from '@/lib/http/request-input';
import { defineRoute } from '@/lib/http/route';
import { deleteDepthReading } from '@/lib/tyres/depth-reading-mutations';

export const DELETE = defineRoute((context) =>
  deleteDepthReading(context, {
    vehicleId: readPathId(context),
    id: readPathId(context, 'readingId'),
  }),
);
