import { getErrorMessage } from '@/mobile/src/api/errors';
import { useAccount } from '@/mobile/src/data/account';
import { usePurchasePremium, useRestorePremium } from '@/mobile/src/data/billing';

import { network } from './stand-ins/network';
import {
  launchWithHook,
  runAction,
  signInAs,
  signInWithVehicle,
  submitInspection,
} from './support/app';

async function grantEntitlement(userId: string) {
  return { receipt: network.api.createReceipt(userId), expiresAt: '2099-01-01T00:00:00.000Z' };
}

function launchWithBilling(overrides: object) {
  const billing = {
    getOffer: jest.fn(),
    purchase: async () => null,
    restore: async () => null,
    currentEntitlement: async () => null,
    ...overrides,
  };
  return launchWithHook(function usePlan() {
    return {
      plan: useAccount().data?.entitlement.plan,
      purchase: usePurchasePremium().mutateAsync,
      restore: useRestorePremium().mutateAsync,
    };
  }, billing);
}

describe('Billing', () => {
  it.each(['purchase', 'restore'] as const)('activates Premium after %s', async (method) => {
    await signInAs();
    const app = await launchWithBilling({ [method]: grantEntitlement });

    await runAction(() => app.current[method]());

    expect(app.current.plan).toBe('premium');
  });

  it('reports a cancelled purchase without an error', async () => {
    await signInAs();
    const app = await launchWithBilling({});

    expect(await runAction(() => app.current.purchase())).toBe('cancelled');
  });

  it("replaces the store's error with a message for the driver", async () => {
    await signInAs();
    const app = await launchWithBilling({
      purchase: () => Promise.reject(new Error('E_DEVELOPER_ERROR')),
    });

    const message = await runAction(() => app.current.purchase().catch(getErrorMessage));

    expect(message).toBe("The purchase didn't go through. Please try again.");
  });

  it('submits a receipt that the server lacks on start', async () => {
    await signInAs();

    const app = await launchWithBilling({ currentEntitlement: grantEntitlement });

    expect(app.current.plan).toBe('premium');
  });

  it('sends an inspection that the Free plan rejected after a purchase', async () => {
    const { serverAccount, vehicleId } = await signInWithVehicle();
    await submitInspection(vehicleId, 'RL');
    const app = await launchWithBilling({ purchase: grantEntitlement });

    await runAction(() => app.current.purchase());

    expect(serverAccount.inspections).toMatchObject([{ position: 'RL' }]);
  });
});
