import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { PhotoStep } from '@treadlight/domain/analysis';

export type SampleName = 'sound' | 'worn';

export function getSamplePhotoPaths(sampleName: SampleName): Record<PhotoStep, string> {
  const sampleDirectory = path.join(import.meta.dirname, 'samples', sampleName);
  return {
    tread: path.join(sampleDirectory, 'tread.jpg'),
    sidewall: path.join(sampleDirectory, 'sidewall.jpg'),
    wheel: path.join(sampleDirectory, 'wheel.jpg'),
  };
}

export async function readSamplePhotos(sampleName: SampleName) {
  const paths = getSamplePhotoPaths(sampleName);
  return {
    tread: await readFile(paths.tread),
    sidewall: await readFile(paths.sidewall),
    wheel: await readFile(paths.wheel),
  };
}
