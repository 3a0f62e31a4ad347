import { confirmationKindSchema } from '@treadlight/domain/tyres/confirmation';

import { readPathId } from '@/lib/http/request-input';
import { defineRoute, type RequestContext } from '@/lib/http/route';
import { createNotFoundError } from '@/lib/problem-error';
import {
  deleteConfirmation,
  saveConfirmation,
  type ConfirmationKey,
} from '@/lib/tyres/confirmation-mutations';

function readConfirmationKey(context: RequestContext): ConfirmationKey {
  const kind = confirmationKindSchema.safeParse(context.pathParameters.kind).data;
  if (!kind) throw createNotFoundError('item');
  return { inspectionId: readPathId(context), kind };
}

export const PUT = defineRoute((context) =>
  saveConfirmation(context, readConfirmationKey(context)),
);

export const DELETE = defineRoute((context) =>
  deleteConfirmation(context, readConfirmationKey(context)),
);
