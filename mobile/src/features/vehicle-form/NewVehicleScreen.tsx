import { router } from 'expo-router';

import { useCreateVehicle } from '../../data/vehicles';
import { SaveFooter } from '../../ui/SaveFooter';
import { Screen } from '../../ui/Screen';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { TopBar } from '../../ui/TopBar';
import { useVehicleForm } from './use-vehicle-form';
import { VehicleFieldset } from './VehicleFieldset';

export function NewVehicleScreen() {
  const form = useVehicleForm();
  const createVehicle = useCreateVehicle();

  const saveVehicle = form.handleSubmit((fields) =>
    createVehicle.mutate(fields, {
      onSuccess: (vehicle) => {
        form.disableGuard();
        router.replace(`/vehicles/${vehicle.id}`);
      },
    }),
  );

  return (
    <Screen
      topBar={<TopBar />}
      footer={<SaveFooter mutation={createVehicle} onSave={saveVehicle} />}
    >
      <ScreenTitle overline="Garage" title="New vehicle" />
      <VehicleFieldset form={form} />
      {form.discardDialog}
    </Screen>
  );
}
