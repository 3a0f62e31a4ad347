import {
  computePhotoTransform,
  getPhotoSizeError,
  JPEG_QUALITY,
} from '@treadlight/domain/photo-size';
import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';

import { DisplayableError } from '../api/errors';
import { deleteTemporaryFile } from './file-stores';

/** Replaces the temporary image at `sourceUri` with an upright JPEG of upload size, without metadata. */
export async function preparePhoto(sourceUri: string): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(sourceUri);
  // Native bitmaps take up to 200 MB each, too much to leave to the garbage collector.
  const nativeObjects: { release(): void }[] = [context];
  try {
    // The camera and the picker may report the size before the EXIF rotation, so measure the bitmap.
    const source = await context.renderAsync();
    nativeObjects.push(source);
    const sizeError = getPhotoSizeError(source);
    if (sizeError) throw new DisplayableError(sizeError);

    const { crop, outputSize } = computePhotoTransform(source);
    let output = source;
    if (outputSize.width < source.width || outputSize.height < source.height) {
      context.crop({
        originX: crop.left,
        originY: crop.top,
        width: crop.width,
        height: crop.height,
      });
      context.resize(outputSize);
      output = await context.renderAsync();
      nativeObjects.push(output);
    }
    return await output.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
    deleteTemporaryFile(sourceUri);
  }
}
