import { CaptureScreen } from '../src/features/capture/CaptureScreen';

export default CaptureScreen;
