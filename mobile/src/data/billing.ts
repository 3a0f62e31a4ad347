import { skipToken, useMutation, useQuery } from '@tanstack/react-query';

import { submitReceipt } from '../api/account';
import { DisplayableError } from '../api/errors';
import type { Billing, BillingEntitlement, BillingOffer } from '../services/billing';
import { useServices } from '../services/services';
import { useAccount } from './account';
import { cacheAccount } from './cache-updates';
import { clearAllRejections } from './outbox/queue';
import { DEVICE_KEY_PREFIX } from './query-keys';
import type { QueryState } from './query-state';
import { requireUserId } from './session';

const STORE_UNREACHABLE_MESSAGE = "We can't reach the store. Check your connection and try again.";
const PURCHASE_FAILED_MESSAGE = "The purchase didn't go through. Please try again.";

/** Replaces the store's developer-facing error with `failureMessage`. */
async function awaitStore<Result>(request: Result, failureMessage: string) {
  try {
    return await request;
  } catch (cause) {
    throw new DisplayableError(failureMessage, { cause });
  }
}

async function activatePremium({ receipt }: BillingEntitlement): Promise<void> {
  cacheAccount(await submitReceipt(receipt));
  // The higher limits may admit items that the server rejected on the Free plan.
  await clearAllRejections();
}

export function useOffer(): QueryState<BillingOffer> {
  const { billing } = useServices();
  return useQuery({
    queryKey: [DEVICE_KEY_PREFIX, 'offer'],
    queryFn: billing ? () => awaitStore(billing.getOffer(), STORE_UNREACHABLE_MESSAGE) : skipToken,
  });
}

export function usePurchasePremium() {
  const { billing } = useServices();
  return useMutation({
    async mutationFn(): Promise<'purchased' | 'cancelled'> {
      const entitlement = await awaitStore(
        billing?.purchase(requireUserId()),
        PURCHASE_FAILED_MESSAGE,
      );
      if (!entitlement) return 'cancelled';
      await activatePremium(entitlement);
      return 'purchased';
    },
  });
}

export function useRestorePremium() {
  const { billing } = useServices();
  return useMutation({
    async mutationFn(): Promise<'restored' | 'not_found'> {
      const entitlement = await awaitStore(
        billing?.restore(requireUserId()),
        STORE_UNREACHABLE_MESSAGE,
      );
      if (!entitlement) return 'not_found';
      await activatePremium(entitlement);
      return 'restored';
    },
  });
}

async function submitNewerReceipt(billing: Billing, premiumExpiresAt: string | null) {
  const entitlement = await billing.currentEntitlement(requireUserId());
  const serverExpiryMs = premiumExpiresAt ? Date.parse(premiumExpiresAt) : 0;
  if (entitlement && Date.parse(entitlement.expiresAt) > serverExpiryMs)
    await activatePremium(entitlement);
  return entitlement;
}

/**
 * On start, foreground and reconnection, submits a receipt that the server lacks: a renewal, or a
 * purchase whose `submitReceipt` request failed.
 */
export function useReceiptSync(): void {
  const { billing } = useServices();
  const account = useAccount().data;
  useQuery({
    queryKey: [DEVICE_KEY_PREFIX, 'store-entitlement', account?.user.id],
    queryFn:
      billing && account
        ? () => submitNewerReceipt(billing, account.entitlement.premiumExpiresAt)
        : skipToken,
  });
}
