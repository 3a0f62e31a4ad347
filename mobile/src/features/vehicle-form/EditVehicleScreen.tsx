import type { Vehicle } from '@treadlight/domain/vehicle';

import { useUpdateVehicle } from '../../data/vehicles';
import { navigateBack } from '../../navigation/navigate';
import { SaveFooter } from '../../ui/SaveFooter';
import { Screen } from '../../ui/Screen';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { TopBar } from '../../ui/TopBar';
import { VehicleLoader } from '../vehicle/VehicleLoader';
import { DeleteVehicleButton } from './DeleteVehicleButton';
import { useVehicleForm } from './use-vehicle-form';
import { VehicleFieldset } from './VehicleFieldset';

export function EditVehicleScreen() {
  return <VehicleLoader>{({ vehicle }) => <EditVehicleForm vehicle={vehicle} />}</VehicleLoader>;
}

function EditVehicleForm({ vehicle }: { vehicle: Vehicle }) {
  const form = useVehicleForm(vehicle);
  const updateVehicle = useUpdateVehicle(vehicle.id);

  const saveVehicle = form.handleSubmit((fields) =>
    updateVehicle.mutate(fields, {
      onSuccess: () => {
        form.disableGuard();
        navigateBack();
      },
    }),
  );

  return (
    <Screen
      topBar={<TopBar />}
      footer={<SaveFooter mutation={updateVehicle} onSave={saveVehicle} />}
    >
      <ScreenTitle overline="Garage" title="Edit vehicle" />
      <VehicleFieldset form={form} />
      <DeleteVehicleButton vehicle={vehicle} onDeleted={form.disableGuard} />
      {form.discardDialog}
    </Screen>
  );
}
