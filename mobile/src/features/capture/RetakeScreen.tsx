import { navigateBack } from '../../navigation/navigate';
import { InspectionLoader } from '../result/InspectionLoader';
import { CaptureFlow } from './CaptureFlow';

export function RetakeScreen() {
  return (
    <InspectionLoader>
      {({ inspection, vehicle, entitlement }) => (
        <CaptureFlow
          vehicle={vehicle}
          entitlement={entitlement}
          position={inspection.position}
          retakenInspection={inspection}
          onSubmitted={navigateBack}
          onClose={navigateBack}
        />
      )}
    </InspectionLoader>
  );
}
