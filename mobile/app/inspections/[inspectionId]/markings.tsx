import { EditMarkingsScreen } from '../../../src/features/markings/EditMarkingsScreen';

export default EditMarkingsScreen;
