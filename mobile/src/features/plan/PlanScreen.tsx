import { PLANS } from '@treadlight/domain/plan';

import { useAccount } from '../../data/account';
import { useServices } from '../../services/services';
import { Notice } from '../../ui/Notice';
import { QueryFallback } from '../../ui/QueryFallback';
import { Screen } from '../../ui/Screen';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { Wordmark } from '../../ui/Wordmark';
import { AllowanceCard } from './AllowanceCard';
import { PlanCard } from './PlanCard';
import { PurchaseAction } from './PurchaseAction';
import { RestoreAction } from './RestoreAction';

export function PlanScreen() {
  const account = useAccount();
  const hasBilling = useServices().billing !== null;
  const entitlement = account.data?.entitlement;

  return (
    <Screen
      onRefresh={account.refetch}
      footer={hasBilling && entitlement?.plan === 'free' && <PurchaseAction />}
    >
      <Wordmark />
      <ScreenTitle
        overline="Your allowance"
        title="Plan"
        description="Only a finished check uses a scan."
      />
      {entitlement ? (
        <>
          <AllowanceCard entitlement={entitlement} />
          {PLANS.map((plan) => (
            <PlanCard key={plan} plan={plan} isCurrent={plan === entitlement.plan} />
          ))}
          {hasBilling ? (
            <RestoreAction />
          ) : (
            <Notice message="This build of Treadlight can't take purchases." />
          )}
        </>
      ) : (
        <QueryFallback query={account} />
      )}
    </Screen>
  );
}
