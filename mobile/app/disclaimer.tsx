import { DisclaimerScreen } from '../src/features/disclaimer/DisclaimerScreen';

export default DisclaimerScreen;
