import { tyreChangeInputSchema } from '@treadlight/domain/tyres/tyre-change';

import { readJsonBody, readPathId } from '@/lib/http/request-input';
import { defineRoute } from '@/lib/http/route';
import { createTyreChange } from '@/lib/tyres/change-mutations';

export const POST = defineRoute(async (context) => {
  const input = await readJsonBody(context, tyreChangeInputSchema);
  const { record, isCreated } = await createTyreChange(context, readPathId(context), input);
  return Response.json(record, { status: isCreated ? 201 : 200 });
});
