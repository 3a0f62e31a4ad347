import { randomUUID } from 'node:crypto';

import { PHOTO_STEPS, type PhotoStep } from '@treadlight/domain/analysis';
import type { Photo } from '@treadlight/domain/inspection';
import { Hono } from 'hono';

import { createFieldProblem, createNotFoundError } from '../../../lib/problem-error';
import type { FakeAccount, SignedInEnvironment } from './fake-account';

/** The fake never decodes a photo. */
const NOMINAL_PHOTO_SIZE = { width: 1200, height: 1600 };

type PhotoFiles = Map<PhotoStep, ArrayBuffer>;

export async function readPhotoFiles(parts: Record<string, string | File>): Promise<PhotoFiles> {
  const files: PhotoFiles = new Map();
  for (const step of PHOTO_STEPS) {
    const part = parts[step];
    if (typeof part === 'object') files.set(step, await part.arrayBuffer());
  }
  return files;
}

/** Returns one photo for each step: from `files` if present, else from `currentPhotos`. */
export function storePhotos(
  account: FakeAccount,
  files: PhotoFiles,
  currentPhotos: Photo[] = [],
): Photo[] {
  return PHOTO_STEPS.map((step) => {
    const file = files.get(step);
    const currentPhoto = currentPhotos.find((photo) => photo.step === step);
    if (!file && currentPhoto) return currentPhoto;
    if (!file)
      throw createFieldProblem('photo_invalid', { [step]: `The ${step} photo is missing.` });

    if (currentPhoto) account.photoFilesById.delete(currentPhoto.id);
    const id = randomUUID();
    account.photoFilesById.set(id, file);
    return {
      id,
      step,
      url: `/photos/${id}`,
      thumbnailUrl: `/photos/${id}/thumbnail`,
      ...NOMINAL_PHOTO_SIZE,
    };
  });
}

export const photoRoutes = new Hono<SignedInEnvironment>().get('/:id/:variant?', (context) => {
  const file = context.var.account.photoFilesById.get(context.req.param('id'));
  if (!file) throw createNotFoundError('photo');
  return context.body(file, 200, { 'Content-Type': 'image/jpeg' });
});
