import { readFile } from 'node:fs/promises';

import { PHOTO_STEPS, type PhotoStep } from '@treadlight/domain/analysis';

type SampleName = 'sound' | 'worn';

export function getSamplePath(name: SampleName, step: PhotoStep): string {
  return `dev/samples/${name}/${step}.jpg`;
}

export function listSamplePaths(name: SampleName): string[] {
  return PHOTO_STEPS.map((step) => getSamplePath(name, step));
}

export async function readSamplePhotos(name: SampleName) {
  return {
    tread: await readFile(getSamplePath(name, 'tread')),
    sidewall: await readFile(getSamplePath(name, 'sidewall')),
    wheel: await readFile(getSamplePath(name, 'wheel')),
  };
}
