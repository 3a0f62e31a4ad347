import { PositionHistoryScreen } from '../../../../src/features/history/PositionHistoryScreen';

export default PositionHistoryScreen;
