/** An upright, decoded photo: 8-bit sRGB, 3 interleaved channels, row-major. */
export interface RgbImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}
