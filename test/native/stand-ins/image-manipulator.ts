import type { PhotoSize } from '@treadlight/domain/photo-size';

import { readImage, writeTemporaryImage } from './images';

const FIRST_TRANSPOSED_ORIENTATION = 5;

export const SaveFormat = { JPEG: 'jpeg' };

function decodeUprightSize(uri: string): PhotoSize {
  const { width, height, exifOrientation = 1, isUndecodable } = readImage(uri);
  if (isUndecodable) throw new Error(`Cannot decode ${uri}.`);
  return exifOrientation >= FIRST_TRANSPOSED_ORIENTATION
    ? { width: height, height: width }
    : { width, height };
}

function manipulate(sourceUri: string) {
  let crop: PhotoSize | undefined;
  let resizedSize: PhotoSize | undefined;
  return {
    release: jest.fn(),
    crop: (rectangle: PhotoSize) => (crop = rectangle),
    resize: (size: PhotoSize) => (resizedSize = size),
    async renderAsync() {
      const { width, height } = resizedSize ?? crop ?? decodeUprightSize(sourceUri);
      return {
        width,
        height,
        release: jest.fn(),
        async saveAsync({ format, compress }: { format: 'jpeg'; compress: number }) {
          return {
            uri: writeTemporaryImage({ width, height, format, quality: compress, crop }),
            width,
            height,
          };
        },
      };
    },
  };
}

export const ImageManipulator = { manipulate };
