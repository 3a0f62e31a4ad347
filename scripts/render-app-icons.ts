import path from 'node:path';

import sharp from 'sharp';

const ASSET_DIRECTORY = 'mobile/assets';
const PAGE_COLOR = '#09090B';

const IMAGES = [
  { fileName: 'icon.png', sizePx: 1024, markScale: 0.72, isOpaque: true },
  // Android masks an adaptive icon to as little as the central 61% of the canvas.
  { fileName: 'adaptive-icon.png', sizePx: 1024, markScale: 0.5, isOpaque: false },
  { fileName: 'mark.png', sizePx: 640, markScale: 1, isOpaque: false },
  { fileName: 'favicon.png', sizePx: 96, markScale: 0.88, isOpaque: true },
];

for (const { fileName, sizePx, markScale, isOpaque } of IMAGES) {
  const marginPx = Math.round((sizePx * (1 - markScale)) / 2);
  const paddedMark = await sharp(path.join(ASSET_DIRECTORY, 'mark.svg'))
    .resize(sizePx - 2 * marginPx)
    .extend({
      top: marginPx,
      bottom: marginPx,
      left: marginPx,
      right: marginPx,
      background: 'transparent',
    })
    .toBuffer();
  await sharp(paddedMark)
    .flatten(isOpaque && { background: PAGE_COLOR })
    .png({ compressionLevel: 9 })
    .toFile(path.join(ASSET_DIRECTORY, fileName));
}
