import { DepthFormScreen } from '../../../../../src/features/tread-depth/DepthFormScreen';

export default DepthFormScreen;
