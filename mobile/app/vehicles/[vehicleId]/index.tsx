import { VehicleScreen } from '../../../src/features/vehicle/VehicleScreen';

export default VehicleScreen;
