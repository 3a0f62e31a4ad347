import { canAddVehicle, type Plan } from '@treadlight/domain/plan';
import { router } from 'expo-router';

import { Button } from '../../ui/Button';
import { RestrictionNotice } from '../plan/RestrictionNotice';
import { describeVehicleLimit } from '../plan/restrictions';

export function AddVehicleAction({ plan, vehicleCount }: { plan: Plan; vehicleCount: number }) {
  const isAtLimit = !canAddVehicle(plan, vehicleCount);
  return (
    <>
      <Button
        label="Add vehicle"
        icon="plus"
        variant={isAtLimit ? 'outline' : 'primary'}
        isDisabled={isAtLimit}
        onPress={() => router.push('/vehicles/new')}
      />
      {isAtLimit && <RestrictionNotice restriction={describeVehicleLimit(plan)} />}
    </>
  );
}
