import { codeRequestSchema } from '@treadlight/domain/auth';

import { sendSignInCode } from '@/lib/auth/sign-in';
import { readJsonBody } from '@/lib/http/request-input';
import { definePublicRoute } from '@/lib/http/route';

export const POST = definePublicRoute(async (context) => {
  const { email } = await readJsonBody(context, codeRequestSchema);
  await sendSignInCode(context, email);
});
