import { RotationScreen } from '../../../../src/features/tyre-changes/RotationScreen';

export default RotationScreen;
