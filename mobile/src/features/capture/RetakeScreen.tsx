import { navigateBack } from '../../navigation/navigate';
import { InspectionLoader } from '../result/InspectionLoader';
import { VehicleLoader } from '../vehicle/VehicleLoader';
import { CaptureFlow } from './CaptureFlow';

export function RetakeScreen() {
  return (
    <VehicleLoader>
      {(loaded) => (
        <InspectionLoader>
          {(inspection) => (
            <CaptureFlow
              {...loaded}
              position={inspection.position}
              retakenInspection={inspection}
              onSubmitted={navigateBack}
              onClose={navigateBack}
            />
          )}
        </InspectionLoader>
      )}
    </VehicleLoader>
  );
}
