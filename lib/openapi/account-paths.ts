import { accountSchema } from '@treadlight/domain/account';
import {
  codeRequestSchema,
  codeVerificationSchema,
  refreshTokenInputSchema,
  tokenPairSchema,
} from '@treadlight/domain/auth';
import { receiptInputSchema } from '@treadlight/domain/receipt';
import type { ZodOpenApiPathsObject } from 'zod-openapi';

import {
  buildJsonBody,
  buildJsonResponse,
  defineOperation,
  NO_CONTENT_RESPONSES,
} from './operation';

const ACCOUNT_RESPONSES = { 200: buildJsonResponse('The user and their plan.', accountSchema) };
const TOKEN_RESPONSES = { 200: buildJsonResponse('A new pair of tokens.', tokenPairSchema) };

export const ACCOUNT_PATHS: ZodOpenApiPathsObject = {
  '/auth/code': {
    post: defineOperation({
      operationId: 'sendSignInCode',
      summary: 'E-mail a one-time sign-in code',
      description: 'The response is the same whether or not the address has an account.',
      isPublic: true,
      requestBody: buildJsonBody(codeRequestSchema),
      responses: NO_CONTENT_RESPONSES,
      problemCodes: ['rate_limited'],
    }),
  },
  '/auth/verify': {
    post: defineOperation({
      operationId: 'verifySignInCode',
      summary: 'Exchange a sign-in code for tokens',
      description: 'The first sign-in creates the account.',
      isPublic: true,
      requestBody: buildJsonBody(codeVerificationSchema),
      responses: TOKEN_RESPONSES,
      problemCodes: ['code_invalid', 'rate_limited'],
    }),
  },
  '/auth/refresh': {
    post: defineOperation({
      operationId: 'refreshSession',
      summary: 'Rotate the tokens',
      description:
        'The previous refresh token is valid until its successor is used. Any other reuse ends the session.',
      isPublic: true,
      requestBody: buildJsonBody(refreshTokenInputSchema),
      responses: TOKEN_RESPONSES,
      problemCodes: ['refresh_rejected'],
    }),
  },
  '/auth/sign-out': {
    post: defineOperation({
      operationId: 'endSession',
      summary: "Revoke a session's tokens",
      isPublic: true,
      requestBody: buildJsonBody(refreshTokenInputSchema),
      responses: NO_CONTENT_RESPONSES,
    }),
  },
  '/me': {
    get: defineOperation({
      operationId: 'getAccount',
      summary: 'Get the account',
      responses: ACCOUNT_RESPONSES,
    }),
    delete: defineOperation({
      operationId: 'deleteAccount',
      summary: 'Delete the account with all its records and photos',
      responses: NO_CONTENT_RESPONSES,
    }),
  },
  '/me/disclaimer': {
    post: defineOperation({
      operationId: 'acceptDisclaimer',
      summary: 'Accept the safety disclaimer',
      responses: ACCOUNT_RESPONSES,
    }),
  },
  '/me/entitlement': {
    put: defineOperation({
      operationId: 'redeemReceipt',
      summary: 'Redeem a signed Premium receipt',
      requestBody: buildJsonBody(receiptInputSchema),
      responses: ACCOUNT_RESPONSES,
      problemCodes: ['receipt_invalid', 'billing_unavailable'],
    }),
  },
};
