import { receiptInputSchema } from '@treadlight/domain/receipt';

import { readJsonBody } from '@/lib/http/request-input';
import { defineRoute } from '@/lib/http/route';
import { redeemReceipt } from '@/lib/plans/premium';

export const PUT = defineRoute(async (context) => {
  const { receipt } = await readJsonBody(context, receiptInputSchema);
  return redeemReceipt(context, receipt);
});
