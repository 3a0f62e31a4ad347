import { positionSchema } from '@treadlight/domain/position';
import { router, useLocalSearchParams } from 'expo-router';

import { navigateBack } from '../../navigation/navigate';
import { NotFoundScreen } from '../../navigation/NotFoundScreen';
import { VehicleLoader } from '../vehicle/VehicleLoader';
import { CaptureFlow } from './CaptureFlow';

export function CaptureScreen() {
  const position = positionSchema.safeParse(useLocalSearchParams().position).data;
  if (!position) return <NotFoundScreen title="Tyre not found" />;
  return (
    <VehicleLoader>
      {(loaded) => (
        <CaptureFlow
          {...loaded}
          position={position}
          onSubmitted={(inspectionId) => router.replace(`/inspections/${inspectionId}`)}
          onClose={navigateBack}
        />
      )}
    </VehicleLoader>
  );
}
