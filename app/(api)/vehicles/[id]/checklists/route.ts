import { checklistInputSchema } from '@treadlight/domain/tyres/checklist';

import { readJsonBody, readPathId } from '@/lib/http/request-input';
import { defineRoute } from '@/lib/http/route';
import { createChecklist } from '@/lib/tyres/checklist-mutations';

export const POST = defineRoute(async (context) => {
  const input = await readJsonBody(context, checklistInputSchema);
  const { record, isCreated } = await createChecklist(context, readPathId(context), input);
  return Response.json(record, { status: isCreated ? 201 : 200 });
});
