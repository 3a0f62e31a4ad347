import { TyresScreen } from '../../../../src/features/tyres/TyresScreen';

export default TyresScreen;
