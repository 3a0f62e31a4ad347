import { codeVerificationSchema } from '@treadlight/domain/auth';

import { verifySignInCode } from '@/lib/auth/sign-in';
import { readJsonBody } from '@/lib/http/request-input';
import { definePublicRoute } from '@/lib/http/route';

export const POST = definePublicRoute(async (context) => {
  const credentials = await readJsonBody(context, codeVerificationSchema);
  return verifySignInCode(context, credentials);
});
