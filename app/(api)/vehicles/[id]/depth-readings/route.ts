import { depthReadingInputSchema } from '@treadlight/domain/tyres/depth-reading';

import { readJsonBody, readPathId } from '@/lib/http/request-input';
import { defineRoute } from '@/lib/http/route';
import { createDepthReading } from '@/lib/tyres/depth-reading-mutations';

export const POST = defineRoute(async (context) => {
  const input = await readJsonBody(context, depthReadingInputSchema);
  const { record, isCreated } = await createDepthReading(context, readPathId(context), input);
  return Response.json(record, { status: isCreated ? 201 : 200 });
});
