import type { Tyre, VehicleTyres } from '@treadlight/domain/tyres/tyre';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useVehicleTyres } from '../../data/tyres';
import { NotFoundScreen } from '../../navigation/NotFoundScreen';
import { QueryFallback } from '../../ui/QueryFallback';
import { Screen } from '../../ui/Screen';
import { TopBar } from '../../ui/TopBar';
import { VehicleLoader, type LoadedVehicle } from '../vehicle/VehicleLoader';

export interface LoadedTyres extends LoadedVehicle {
  vehicleTyres: VehicleTyres;
}

export interface LoadedTyre extends LoadedTyres {
  tyre: Tyre;
}

/** Extends `VehicleLoader` with the vehicle's tyres. */
export function TyresLoader({ children }: { children: (loaded: LoadedTyres) => ReactNode }) {
  const { vehicleId } = useLocalSearchParams<{ vehicleId: string }>();
  const query = useVehicleTyres(vehicleId);

  const renderContent = (loaded: LoadedVehicle) => {
    if (query.data) return children({ ...loaded, vehicleTyres: query.data });
    return (
      <Screen topBar={<TopBar />}>
        <QueryFallback query={query} />
      </Screen>
    );
  };
  return <VehicleLoader>{renderContent}</VehicleLoader>;
}

/** Extends `TyresLoader` with the tyre that the route's `tyreId` names. */
export function TyreLoader({ children }: { children: (loaded: LoadedTyre) => ReactNode }) {
  const { tyreId } = useLocalSearchParams<{ tyreId: string }>();

  const renderContent = (loaded: LoadedTyres) => {
    const tyre = loaded.vehicleTyres.tyres.find(({ id }) => id === tyreId);
    return tyre ? children({ ...loaded, tyre }) : <NotFoundScreen title="Tyre not found" />;
  };
  return <TyresLoader>{renderContent}</TyresLoader>;
}
