import { EditNotesScreen } from '../../../src/features/notes/EditNotesScreen';

export default EditNotesScreen;
