import { TyreScreen } from '../../../../../src/features/tyres/TyreScreen';

export default TyreScreen;
