import { JPEG_QUALITY } from '@treadlight/domain/photo-size';
import sharp from 'sharp';

import type { PhotoVariant } from './photo-store';

type ReducedVariant = Exclude<PhotoVariant, 'full'>;

export const JPEG_OPTIONS = { quality: JPEG_QUALITY * 100 };

// `print` is about 270 dpi in a report, and keeps the report small enough to send by e-mail.
const LONG_SIDES_PX: Record<ReducedVariant, number> = { print: 800, thumbnail: 400 };

export function reducePhoto(jpeg: Buffer, variant: ReducedVariant): Promise<Buffer> {
  const sidePx = LONG_SIDES_PX[variant];
  return sharp(jpeg).resize(sidePx, sidePx, { fit: 'inside' }).jpeg(JPEG_OPTIONS).toBuffer();
}
