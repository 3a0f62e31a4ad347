import { ComparisonScreen } from '../../../../../src/features/comparison/ComparisonScreen';

export default ComparisonScreen;
