import { z } from 'zod';

import { normaliseSingleLineText } from './text';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

export const emailSchema = z
  .string('Enter your e-mail address.')
  .overwrite((text) => normaliseSingleLineText(text).toLowerCase())
  .max(254, 'That e-mail address is too long.')
  .pipe(z.email('Enter an e-mail address like name@example.com.'));

const signInCodeSchema = z
  .string('Enter the six-digit code.')
  .overwrite((text) => text.normalize('NFKC').replace(/[\s\p{Pd}\p{Cf}]/gu, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), 'Enter the six-digit code.');

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeVerificationSchema = z.object({ email: emailSchema, code: signInCodeSchema });

export const refreshTokenInputSchema = z.object({ refreshToken: z.string().min(1).max(512) });

export const tokenPairSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type TokenPair = z.infer<typeof tokenPairSchema>;
