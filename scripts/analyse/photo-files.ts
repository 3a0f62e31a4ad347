import { readFile } from 'node:fs/promises';

import { PHOTO_STEPS, type PhotoStep } from '@treadlight/domain/analysis';

import type { EncodedPhotos } from '@/analysis/examine-photos';
import { OperatorError } from '@/lib/process/operator-error';

import { resolveArgumentPath } from './command-line';

export interface PhotoFile {
  step: PhotoStep;
  file: string;
}

/** Splits `files` into consecutive tread, sidewall and wheel photos. */
export function groupIntoInspections(files: readonly string[]): PhotoFile[][] {
  if (files.length % PHOTO_STEPS.length !== 0) {
    throw new OperatorError(
      `Expected 3 files for each check (tread, sidewall, wheel), got ${files.length} in all.`,
    );
  }
  const inspections = [];
  for (let start = 0; start < files.length; start += PHOTO_STEPS.length) {
    inspections.push(
      PHOTO_STEPS.map((step, index) => ({ step, file: files[start + index] ?? '' })),
    );
  }
  return inspections;
}

export async function readPhotoFiles(photoFiles: readonly PhotoFile[]): Promise<EncodedPhotos> {
  const encodedPhotos: EncodedPhotos = {};
  for (const { step, file } of photoFiles) {
    encodedPhotos[step] = await readFile(resolveArgumentPath(file)).catch((error: Error) => {
      throw new OperatorError(`Cannot read the ${step} photo: ${error.message}`);
    });
  }
  return encodedPhotos;
}
