import { ChecklistScreen } from '../../../src/features/checklist/ChecklistScreen';

export default ChecklistScreen;
