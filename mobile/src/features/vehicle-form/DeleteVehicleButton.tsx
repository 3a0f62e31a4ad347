import type { Vehicle } from '@treadlight/domain/vehicle';
import { router } from 'expo-router';

import { useDeleteVehicle } from '../../data/vehicles';
import { showToast } from '../../services/toast';
import { ConfirmButton } from '../../ui/ConfirmButton';

interface DeleteVehicleButtonProps {
  vehicle: Vehicle;
  /** Called before navigating to the Garage. */
  onDeleted?: () => void;
}

export function DeleteVehicleButton({ vehicle, onDeleted }: DeleteVehicleButtonProps) {
  const deleteVehicle = useDeleteVehicle();

  const handleConfirm = async () => {
    await deleteVehicle.mutateAsync(vehicle.id);
    onDeleted?.();
    router.dismissTo('/');
    showToast('Vehicle deleted');
  };

  return (
    <ConfirmButton
      label="Delete vehicle"
      title="Delete this vehicle?"
      message={`${vehicle.nickname} will be removed with all its checks and photos. This can't be undone.`}
      confirmLabel="Delete"
      onConfirm={handleConfirm}
    />
  );
}
