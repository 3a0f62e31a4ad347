import { PhotoViewerScreen } from '../../../src/features/photos/PhotoViewerScreen';

export default PhotoViewerScreen;
