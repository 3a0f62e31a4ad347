import { NewVehicleScreen } from '../../src/features/vehicle-form/NewVehicleScreen';

export default NewVehicleScreen;
