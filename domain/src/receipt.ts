import { z } from 'zod';

export const PREMIUM_PRODUCT_ID = 'treadlight.premium.monthly';
export const RECEIPT_ALGORITHM = 'ES256';

/** The payload of a receipt, a compact JWS that the server verifies with `BILLING_PUBLIC_KEY`. */
export const receiptClaimsSchema = z.object({
  /** The id of the user who bought the subscription. */
  sub: z.uuid(),
  productId: z.literal(PREMIUM_PRODUCT_ID),
  /** The end of the paid period, in seconds since the Unix epoch. */
  exp: z.int(),
});
export type ReceiptClaims = z.infer<typeof receiptClaimsSchema>;

export const receiptInputSchema = z.object({ receipt: z.string().min(1).max(4096) });
