import { MAX_LONG_SIDE_PX } from '@treadlight/domain/photo-size';
import sharp, { type Sharp } from 'sharp';

import type { RgbImage } from './rgb-image';

/** Decodes a photo to upright sRGB, at most upload size. Every stage reads these pixels. */
export async function decodePhoto(encodedPhoto: Uint8Array): Promise<RgbImage> {
  const pipeline = sharp(encodedPhoto, { autoOrient: true })
    .resize(MAX_LONG_SIDE_PX, MAX_LONG_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' });
  return renderRgbImage(pipeline);
}

/** Starts a sharp pipeline on decoded pixels without copying them. */
export function createPipeline({ pixels, width, height }: RgbImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

export async function renderRgbImage(pipeline: Sharp): Promise<RgbImage> {
  const { data, info } = await pipeline
    .toColourspace('srgb')
    .raw({ depth: 'uchar' })
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}
