import sharp from 'sharp';

import type { RgbImage } from './rgb-image';

/** 8-bit luma, row-major. */
export interface GreyImage {
  luma: Uint8Array;
  width: number;
  height: number;
}

/** Uses the BT.601 weights, in 1/256ths, that the defect network was trained with. */
export function convertToGrey({ pixels, width, height }: RgbImage): GreyImage {
  const luma = new Uint8Array(width * height);
  for (let index = 0; index < luma.length; index++) {
    const red = pixels[3 * index] ?? 0;
    const green = pixels[3 * index + 1] ?? 0;
    const blue = pixels[3 * index + 2] ?? 0;
    luma[index] = (77 * red + 150 * green + 29 * blue + 128) >> 8;
  }
  return { luma, width, height };
}

export async function resizeGreyImage(
  image: GreyImage,
  { width, height }: { width: number; height: number },
): Promise<GreyImage> {
  const raw = { width: image.width, height: image.height, channels: 1 } as const;
  const luma = await sharp(image.luma, { raw })
    .resize(width, height, { fit: 'fill' })
    .toColourspace('b-w')
    .raw()
    .toBuffer();
  return { luma, width, height };
}

/**
 * Returns the size with the aspect ratio of `image` and an area of about `sidePx` squared.
 * Working at a fixed area gives the same result for a photo and for its enlarged copy.
 */
export function computeWorkingSize(image: GreyImage, sidePx: number, multiplePx = 1) {
  const scale = sidePx / Math.sqrt(image.width * image.height);
  const scaleLength = (length: number) =>
    Math.max(1, Math.round(Math.min(length * scale, 2 * sidePx) / multiplePx)) * multiplePx;
  return { width: scaleLength(image.width), height: scaleLength(image.height) };
}
