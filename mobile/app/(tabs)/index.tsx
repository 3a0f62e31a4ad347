import { GarageScreen } from '../../src/features/garage/GarageScreen';

export default GarageScreen;
