import { PlanScreen } from '../../src/features/plan/PlanScreen';

export default PlanScreen;
