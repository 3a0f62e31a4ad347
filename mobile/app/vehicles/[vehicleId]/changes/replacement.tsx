import { ReplacementScreen } from '../../../../src/features/tyre-changes/ReplacementScreen';

export default ReplacementScreen;
