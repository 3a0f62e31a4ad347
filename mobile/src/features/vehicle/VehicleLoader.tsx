import type { Entitlement } from '@treadlight/domain/plan';
import type { Vehicle } from '@treadlight/domain/vehicle';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useAccount } from '../../data/account';
import { useVehicle } from '../../data/vehicles';
import { NotFoundScreen } from '../../navigation/NotFoundScreen';
import { QueryFallback } from '../../ui/QueryFallback';
import { Screen } from '../../ui/Screen';
import { TopBar } from '../../ui/TopBar';

export interface LoadedVehicle {
  vehicle: Vehicle;
  entitlement: Entitlement;
}

/** Renders `children` with the route's vehicle, or a loading, error or not-found screen. */
export function VehicleLoader({ children }: { children: (loaded: LoadedVehicle) => ReactNode }) {
  const { vehicleId } = useLocalSearchParams<{ vehicleId: string }>();
  const vehicle = useVehicle(vehicleId);
  const account = useAccount();

  if (vehicle.data === null) return <NotFoundScreen title="Vehicle not found" />;
  if (vehicle.data && account.data)
    return children({ vehicle: vehicle.data, entitlement: account.data.entitlement });
  return (
    <Screen topBar={<TopBar />}>
      <QueryFallback query={vehicle.data ? account : vehicle} />
    </Screen>
  );
}
