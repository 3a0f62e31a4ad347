import { RetakeScreen } from '../src/features/capture/RetakeScreen';

export default RetakeScreen;
