import { refreshTokenInputSchema } from '@treadlight/domain/auth';

import { endSession } from '@/lib/auth/sessions';
import { readJsonBody } from '@/lib/http/request-input';
import { definePublicRoute } from '@/lib/http/route';

export const POST = definePublicRoute(async (context) => {
  const { refreshToken } = await readJsonBody(context, refreshTokenInputSchema);
  await endSession(context, refreshToken);
});
