import { EditVehicleScreen } from '../../../src/features/vehicle-form/EditVehicleScreen';

export default EditVehicleScreen;
