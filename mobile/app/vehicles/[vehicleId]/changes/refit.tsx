import { RefitScreen } from '../../../../src/features/tyre-changes/RefitScreen';

export default RefitScreen;
