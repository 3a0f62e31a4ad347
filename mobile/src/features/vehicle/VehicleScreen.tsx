import { isPositionUnlocked } from '@treadlight/domain/plan';
import type { Position } from '@treadlight/domain/position';
import { router } from 'expo-router';
import { useState } from 'react';

import { invalidateServerQueries } from '../../data/query-client';
import { useVehicleTyres } from '../../data/tyres';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { TopBar } from '../../ui/TopBar';
import { RestrictionNotice } from '../plan/RestrictionNotice';
import { POSITION_LOCKED, VEHICLE_READ_ONLY } from '../plan/restrictions';
import { UpgradeDialog } from '../plan/UpgradeDialog';
import { VehicleReportButton } from '../sharing/VehicleReportButton';
import { TyreCareSection } from '../tyres/TyreCareSection';
import { QueuedVehicleNotice } from '../uploads/QueuedVehicleNotice';
import { DeleteVehicleButton } from '../vehicle-form/DeleteVehicleButton';
import { SummaryCard } from '../vehicle-summary/SummaryCard';
import { SummaryDetails } from '../vehicle-summary/SummaryDetails';
import { WalkRoundButton } from '../walk-round/WalkRoundButton';
import { CarDiagram } from './CarDiagram';
import { NewInspectionButton } from './NewInspectionButton';
import { formatVehicleModel, hasPositionHistory } from './vehicle-status';
import { VehicleLoader, type LoadedVehicle } from './VehicleLoader';

export function VehicleScreen() {
  return <VehicleLoader>{(loaded) => <VehicleDetail {...loaded} />}</VehicleLoader>;
}

function VehicleDetail({ vehicle, entitlement }: LoadedVehicle) {
  const [isUpgradeVisible, setIsUpgradeVisible] = useState(false);
  const tyres = useVehicleTyres(vehicle.id).data?.tyres ?? [];

  const openPosition = (position: Position) => {
    if (
      isPositionUnlocked(entitlement.plan, position) ||
      hasPositionHistory(vehicle, tyres, position)
    ) {
      router.push(`/vehicles/${vehicle.id}/positions/${position}`);
    } else {
      setIsUpgradeVisible(true);
    }
  };

  const editButton = (
    <IconButton
      icon="edit-2"
      label="Edit vehicle"
      onPress={() => router.push(`/vehicles/${vehicle.id}/edit`)}
    />
  );

  return (
    <Screen
      topBar={<TopBar action={!vehicle.isReadOnly && editButton} />}
      footer={
        !vehicle.isReadOnly && <NewInspectionButton vehicle={vehicle} entitlement={entitlement} />
      }
      onRefresh={invalidateServerQueries}
    >
      <ScreenTitle
        overline={vehicle.registration ?? 'Vehicle'}
        title={vehicle.nickname}
        description={formatVehicleModel(vehicle)}
      />
      <QueuedVehicleNotice vehicleId={vehicle.id} />
      {vehicle.isReadOnly && <RestrictionNotice restriction={VEHICLE_READ_ONLY} />}
      <SummaryCard vehicle={vehicle} />
      <CarDiagram vehicle={vehicle} plan={entitlement.plan} onPressPosition={openPosition} />
      {!vehicle.isReadOnly && <WalkRoundButton vehicleId={vehicle.id} />}
      <SummaryDetails vehicle={vehicle} />
      <TyreCareSection vehicle={vehicle} />
      <VehicleReportButton vehicle={vehicle} />
      {vehicle.isReadOnly && <DeleteVehicleButton vehicle={vehicle} />}
      <UpgradeDialog
        isVisible={isUpgradeVisible}
        restriction={POSITION_LOCKED}
        onClose={() => setIsUpgradeVisible(false)}
      />
    </Screen>
  );
}
