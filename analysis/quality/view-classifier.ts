import type { PhotoStep } from '@treadlight/domain/analysis';
import { Tensor } from 'onnxruntime-node';

import { createPipeline, renderRgbImage } from '../decode-photo';
import { getFloatOutput, openModelSession, type InferenceOptions } from '../model-session';
import type { RgbImage } from '../rgb-image';

/** The probability of each view of a tyre, and of a photo with no tyre (`other`). They sum to 1. */
export type ViewProbabilities = Record<PhotoStep | 'other', number>;

export interface ViewClassifier {
  classifyView(image: RgbImage): Promise<ViewProbabilities>;
}

const INPUT_SIDE_PX = 256;

export async function createViewClassifier(options: InferenceOptions): Promise<ViewClassifier> {
  const session = await openModelSession('view.onnx', options);
  return {
    async classifyView(image) {
      const { pixels } = await renderRgbImage(
        createPipeline(image).resize(INPUT_SIDE_PX, INPUT_SIDE_PX, { fit: 'fill' }),
      );
      const outputs = await session.run({
        pixels: new Tensor('uint8', pixels, [1, INPUT_SIDE_PX, INPUT_SIDE_PX, 3]),
      });
      const [other = 0, sidewall = 0, tread = 0, wheel = 0] = getFloatOutput(
        outputs,
        'probabilities',
      );
      return { other, sidewall, tread, wheel };
    },
  };
}
