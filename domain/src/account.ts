import { z } from 'zod';

import { entitlementSchema } from './plan';

export const userSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  disclaimerAcceptedAt: z.iso.datetime().nullable(),
  createdAt: z.iso.datetime(),
});
export type User = z.infer<typeof userSchema>;

/** The response of `GET /me`, `POST /me/disclaimer` and `PUT /me/entitlement`. */
export const accountSchema = z.object({ user: userSchema, entitlement: entitlementSchema });
export type Account = z.infer<typeof accountSchema>;
