import { TyreHistoryScreen } from '../../../../../src/features/tyres/TyreHistoryScreen';

export default TyreHistoryScreen;
