import sharp, { type Sharp } from 'sharp';

import type { RgbImage } from './rgb-image';

/** The app uploads at this size; larger files are reduced so that analysis time is bounded. */
const MAX_SIDE_PX = 1600;

/** Decodes a photo to upright sRGB. Every analysis stage reads the returned pixels. */
export async function decodePhoto(encodedPhoto: Uint8Array): Promise<RgbImage> {
  const pipeline = sharp(encodedPhoto, { autoOrient: true })
    .resize(MAX_SIDE_PX, MAX_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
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
