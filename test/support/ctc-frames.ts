import { BLANK_CLASS, CLASS_COUNT, getSymbolClass } from '@/analysis/markings/ctc-frames';

const IMPOSSIBLE_COST = 20;

function buildFrame(costsByClass) {
  const frame = new Float32Array(CLASS_COUNT).fill(IMPOSSIBLE_COST);
  for (const [symbolClass, cost] of costsByClass) frame[symbolClass] = cost;
  return frame;
}

/** Builds recogniser output for `text`. In `[56]`, 5 is the most probable symbol and 6 costs 1. */
export function buildFrames(text) {
  return [...text.matchAll(/\[(.+?)\]|./g)].flatMap(([symbol, alternatives = symbol]) => [
    buildFrame([...alternatives].map((alternative, rank) => [getSymbolClass(alternative), rank])),
    buildFrame([[BLANK_CLASS, 0]]),
  ]);
}
