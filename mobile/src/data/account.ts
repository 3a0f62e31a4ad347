import { useMutation, useQuery } from '@tanstack/react-query';
import type { Account } from '@treadlight/domain/account';
import { POLL_INTERVAL_MS } from '@treadlight/domain/inspection';
import { getAllowancePeriod, type Entitlement } from '@treadlight/domain/plan';

import { acceptDisclaimer, fetchAccount } from '../api/account';
import { useNow } from '../services/clock';
import { cacheAccount } from './cache-updates';
import type { QueueItem } from './outbox/outbox-schema';
import { useQueue } from './outbox/outbox-store';
import { listSendableItems } from './outbox/queued-resources';
import { ACCOUNT_KEY } from './query-keys';
import { replaceQueryData, type QueryState } from './query-state';
import { useSession } from './session';

/** Starts a new period if the cached one has ended, and reserves a scan for each queued inspection. */
function projectEntitlement(cached: Entitlement, queue: QueueItem[], now: Date): Entitlement {
  const period = getAllowancePeriod(now);
  const hasPeriodEnded = period.periodStart > cached.periodStart;
  const current = hasPeriodEnded ? { ...cached, ...period, scansUsed: 0, scansPending: 0 } : cached;
  const queuedScanCount = listSendableItems(queue).filter(
    ({ kind }) => kind === 'inspection',
  ).length;
  return { ...current, scansPending: current.scansPending + queuedScanCount };
}

export function useAccount(): QueryState<Account> {
  const isSignedIn = useSession((session) => session.userId !== null);
  const queue = useQueue();
  const now = useNow();
  const query = useQuery({
    queryKey: ACCOUNT_KEY,
    queryFn: fetchAccount,
    enabled: isSignedIn,
    refetchInterval: ({ state }) =>
      state.data?.entitlement.scansPending ? POLL_INTERVAL_MS : false,
  });
  const account = query.data && {
    user: query.data.user,
    entitlement: projectEntitlement(query.data.entitlement, queue, now),
  };
  return replaceQueryData(query, account);
}

export function useAcceptDisclaimer() {
  return useMutation({ mutationFn: acceptDisclaimer, onSuccess: cacheAccount });
}
