import sharp from 'sharp';

export function createTestImage(width = 1000, height = 800, background = '#444444') {
  return sharp({ create: { width, height, channels: 3, background } });
}

export function createTestJpeg(width?: number, height?: number): Promise<Buffer> {
  return createTestImage(width, height).jpeg().toBuffer();
}

/** The smallest photo that the server accepts. */
export const MINIMAL_JPEG = await createTestJpeg(800, 800);
