import config from './text-model-config.json' with { type: 'json' };

/**
 * One time step of the recogniser's CTC output: for each class, its negative log-likelihood
 * relative to the most probable class, which therefore costs 0.
 */
export type FrameCosts = Float32Array;

export const BLANK_CLASS = 0;
export const SPACE_CLASS = getSymbolClass(' ');
export const CLASS_COUNT = config.alphabet.length + 1;
const CONFIDENT_COST = 2;

export function getSymbolClass(symbol: string): number {
  const index = config.alphabet.indexOf(symbol);
  if (index < 0) throw new Error(`symbol "${symbol}" is not in the recogniser's alphabet`);
  return index + 1;
}

export function convertLogitsToFrames(logits: Float32Array): FrameCosts[] {
  return Array.from({ length: logits.length / CLASS_COUNT }, (_, frameIndex) => {
    const frame = logits.subarray(frameIndex * CLASS_COUNT, (frameIndex + 1) * CLASS_COUNT);
    const maxLogit = frame.reduce((max, logit) => Math.max(max, logit));
    return frame.map((logit) => maxLogit - logit);
  });
}

/** Returns the most probable text, in which `<` and `>` are the ends of an oval mould plate. */
export function decodeBestPath(frames: FrameCosts[]): string {
  return frames
    .map((frame) => frame.indexOf(0))
    .filter(
      (symbolClass, index, classes) =>
        symbolClass !== BLANK_CLASS && symbolClass !== classes[index - 1],
    )
    .map((symbolClass) => config.alphabet[symbolClass - 1])
    .join('');
}

/** Counts the frames that emit a character with no close alternative. */
export function countConfidentFrames(frames: FrameCosts[]): number {
  return frames.filter(
    (frame) =>
      frame.indexOf(0) > SPACE_CLASS && frame.every((cost) => cost === 0 || cost > CONFIDENT_COST),
  ).length;
}
