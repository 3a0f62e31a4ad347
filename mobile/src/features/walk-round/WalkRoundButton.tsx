import { router } from 'expo-router';

import { Button } from '../../ui/Button';

export function WalkRoundButton({ vehicleId }: { vehicleId: string }) {
  return (
    <Button
      label="Walk round the car"
      icon="rotate-cw"
      variant="outline"
      onPress={() => router.push({ pathname: '/walk-round', params: { vehicleId } })}
    />
  );
}
