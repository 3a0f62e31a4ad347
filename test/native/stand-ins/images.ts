import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';

import { device } from './device';

/** An image file in these tests holds this description as JSON in place of pixels. */
export interface ImageDescription {
  /** The stored size, before `exifOrientation` is applied. */
  width: number;
  height: number;
  format: 'jpeg' | 'png' | 'heic';
  quality?: number;
  exifOrientation?: number;
  hasGpsTags?: boolean;
  isUndecodable?: boolean;
  crop?: object;
}

export const CAMERA_IMAGE: ImageDescription = { width: 3024, height: 4032, format: 'jpeg' };

export function writeTemporaryImage(image: ImageDescription): string {
  const uri = `${device.containerUri}/cache/${randomUUID()}.jpg`;
  device.files.set(uri, Buffer.from(JSON.stringify(image)));
  return uri;
}

export function parseImage(content: Uint8Array | ArrayBuffer | undefined): ImageDescription {
  if (!content) throw new Error('The image file does not exist.');
  return JSON.parse(Buffer.from(new Uint8Array(content)).toString());
}

export function readImage(uri: string): ImageDescription {
  return parseImage(device.files.get(uri));
}
