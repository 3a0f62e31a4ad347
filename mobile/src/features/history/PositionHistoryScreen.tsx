import type { Inspection } from '@treadlight/domain/inspection';
import { POSITION_LABELS, positionSchema, type Position } from '@treadlight/domain/position';
import { useLocalSearchParams } from 'expo-router';

import { useInspections } from '../../data/inspections';
import { openCapture } from '../../navigation/navigate';
import { NotFoundScreen } from '../../navigation/NotFoundScreen';
import { Button } from '../../ui/Button';
import { EmptyView } from '../../ui/EmptyView';
import { formatDateTime } from '../../ui/format-date';
import { Screen } from '../../ui/Screen';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { TopBar } from '../../ui/TopBar';
import { RestrictionNotice } from '../plan/RestrictionNotice';
import { getPositionRestriction } from '../plan/restrictions';
import { FittedTyreLink } from '../tyres/TyreLinks';
import { VehicleLoader, type LoadedVehicle } from '../vehicle/VehicleLoader';
import { InspectionList } from './InspectionList';
import { InspectionRow } from './InspectionRow';

export function PositionHistoryScreen() {
  const position = positionSchema.safeParse(useLocalSearchParams().position).data;
  if (!position) return <NotFoundScreen />;
  return (
    <VehicleLoader>{(loaded) => <PositionHistory {...loaded} position={position} />}</VehicleLoader>
  );
}

function PositionHistory({
  vehicle,
  entitlement,
  position,
}: LoadedVehicle & { position: Position }) {
  const query = useInspections({ vehicleId: vehicle.id, position });
  const restriction = getPositionRestriction(entitlement.plan, vehicle, position);

  const header = (
    <>
      <ScreenTitle
        overline={vehicle.nickname}
        title={POSITION_LABELS[position]}
        description="Every check at this corner, newest first."
      />
      <FittedTyreLink vehicleId={vehicle.id} position={position} />
      {restriction && <RestrictionNotice restriction={restriction} />}
    </>
  );

  return (
    <Screen
      isScrollable={false}
      topBar={<TopBar title="Tyre history" />}
      footer={
        !restriction && (
          <Button
            label="New check"
            icon="camera"
            onPress={() => openCapture(vehicle.id, position)}
          />
        )
      }
    >
      <InspectionList
        query={query}
        header={header}
        emptyView={
          <EmptyView
            icon="disc"
            title="No checks for this tyre yet"
            message="A check takes three photos: the tread, the sidewall and the whole wheel."
          />
        }
        renderRow={renderRow}
      />
    </Screen>
  );
}

function renderRow(inspection: Inspection) {
  const { markings, notes, position, capturedAt } = inspection;
  const tyreName = [markings?.brand, markings?.sizeCode].filter(Boolean).join(' ');
  return (
    <InspectionRow
      inspection={inspection}
      title={formatDateTime(capturedAt)}
      subtitle={notes || tyreName || POSITION_LABELS[position]}
    />
  );
}
