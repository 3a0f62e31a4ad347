import { Tensor, type InferenceSession } from 'onnxruntime-node';

import { createPipeline, renderRgbImage } from '../decode-photo';
import { getFloatOutput } from '../model-session';
import type { RgbImage } from '../rgb-image';
import type { ProbabilityMask } from './probability-mask';
import type { Rectangle, SidewallDeflection } from './wheel-geometry';

const INPUT_SIZE_PX = 192;
const MASK_STRIDE_PX = 2;
const MASK_SIZE = INPUT_SIZE_PX / MASK_STRIDE_PX;
const LETTERBOX_COLOR = '#808080';

export interface WheelSegmentation {
  rim: ProbabilityMask;
  sidewall: ProbabilityMask;
  /** The whole unloaded wheel, including parts that are hidden or flattened. */
  disc: ProbabilityMask;
  /** The part of the masks that the photo covers, in mask cells. */
  frame: Rectangle;
  deflection: SidewallDeflection;
}

/** Runs the wheel network on the `crop` of `image`. */
export async function segmentWheel(
  session: InferenceSession,
  image: RgbImage,
  crop: Rectangle,
): Promise<WheelSegmentation> {
  const { left, top, width, height } = computeLetterbox(crop);
  const { pixels } = await renderRgbImage(
    createPipeline(image)
      .extract(crop)
      .resize(width, height, { fit: 'fill' })
      .extend({
        left,
        top,
        right: INPUT_SIZE_PX - left - width,
        bottom: INPUT_SIZE_PX - top - height,
        background: LETTERBOX_COLOR,
      }),
  );
  const outputs = await session.run({
    pixels: new Tensor('uint8', pixels, [1, INPUT_SIZE_PX, INPUT_SIZE_PX, 3]),
  });

  const readMask = (name: string) => ({ values: getFloatOutput(outputs, name), size: MASK_SIZE });
  const [heightRatio = NaN, standardError = NaN] = getFloatOutput(outputs, 'deflection');
  return {
    rim: readMask('rim'),
    sidewall: readMask('sidewall'),
    disc: readMask('disc'),
    frame: {
      left: left / MASK_STRIDE_PX,
      top: top / MASK_STRIDE_PX,
      width: width / MASK_STRIDE_PX,
      height: height / MASK_STRIDE_PX,
    },
    deflection: { heightRatio, standardError },
  };
}

function computeLetterbox(crop: Rectangle): Rectangle {
  const scale = INPUT_SIZE_PX / Math.max(crop.width, crop.height);
  const width = Math.max(Math.round(crop.width * scale), 1);
  const height = Math.max(Math.round(crop.height * scale), 1);
  return {
    left: Math.floor((INPUT_SIZE_PX - width) / 2),
    top: Math.floor((INPUT_SIZE_PX - height) / 2),
    width,
    height,
  };
}
