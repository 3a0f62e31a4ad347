import { Tensor } from 'onnxruntime-node';

import { getFloatOutput, type InferenceOptions, openModelSession } from '../model-session';
import { convertLogitsToFrames, type FrameCosts } from './ctc-frames';
import type { LineCrop } from './line-crop';
import config from './text-model-config.json' with { type: 'json' };

export async function createTextRecogniser(options: InferenceOptions) {
  const session = await openModelSession('text-recogniser.onnx', options);

  async function recogniseCrop({ luma, columns }: LineCrop): Promise<FrameCosts[]> {
    const image = new Tensor('float32', luma, [1, 1, config.cropHeightPx, columns.length]);
    return convertLogitsToFrames(getFloatOutput(await session.run({ image }), 'output'));
  }

  return { recogniseCrop };
}
