import { WalkRoundScreen } from '../src/features/walk-round/WalkRoundScreen';

export default WalkRoundScreen;
