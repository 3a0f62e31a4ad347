import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';

import { Busboy, type BusboyFileStream, type BusboyInstance } from '@fastify/busboy';
import { PHOTO_STEPS, photoStepSchema, type PhotoStep } from '@treadlight/domain/analysis';

import type { UserContext } from '../context';
import { validatePhotoHeader, type UploadedPhoto } from '../photos/normalise-photo';
import { createFieldProblem, ProblemError } from '../problem-error';
import { consumeRateLimit } from '../rate-limits/rate-limits';
import { readBodyChunks } from './request-body';
import type { RequestContext } from './route';

const MAX_PHOTO_MEGABYTES = 10;
const MAX_PHOTO_BYTES = MAX_PHOTO_MEGABYTES * 1024 * 1024;
const MAX_TEXT_BYTES = 64 * 1024;
const PART_LIMITS = { fileSize: MAX_PHOTO_BYTES, fieldSize: 256, parts: 16 };
const BODY_LIMIT = {
  maxBytes: PHOTO_STEPS.length * MAX_PHOTO_BYTES + MAX_TEXT_BYTES,
  message: `The upload is too large. Each photo can be up to ${MAX_PHOTO_MEGABYTES} MB.`,
};

export interface PhotoUpload {
  fields: Record<string, string>;
  photos: UploadedPhoto[];
}

export function isMultipartRequest(request: Request): boolean {
  return /^multipart\/form-data\b/i.test(request.headers.get('Content-Type') ?? '');
}

/** Parses a multipart body as it arrives, and stops reading at the first invalid part. */
export async function readPhotoUpload(context: RequestContext & UserContext): Promise<PhotoUpload> {
  await consumeRateLimit(context, 'RATE_LIMIT_UPLOADS_PER_USER', context.userId);
  try {
    return await parseParts(createParser(context.request), readBodyChunks(context, BODY_LIMIT));
  } catch (error) {
    if (error instanceof ProblemError) throw error;
    throw createMalformedUploadError();
  }
}

function createParser(request: Request): BusboyInstance {
  if (!isMultipartRequest(request)) throw createMalformedUploadError();
  return new Busboy({
    headers: { 'content-type': request.headers.get('Content-Type') ?? '' },
    limits: PART_LIMITS,
    isPartAFile: (partName) => photoStepSchema.safeParse(partName).success,
  });
}

async function parseParts(
  parser: BusboyInstance,
  body: AsyncIterable<Uint8Array>,
): Promise<PhotoUpload> {
  const fields = new Map<string, string>();
  const photoReads = new Map<PhotoStep, Promise<UploadedPhoto>>();

  parser.on('field', (name, value) => fields.set(name, value));
  parser.on('partsLimit', () => parser.destroy(createMalformedUploadError()));
  parser.on('file', (partName, stream) => {
    const step = photoStepSchema.parse(partName);
    const photoRead = readPhotoPart(step, stream);
    photoRead.catch((error: Error) => parser.destroy(error));
    if (photoReads.has(step)) {
      parser.destroy(
        createFieldProblem('photo_invalid', { [step]: `The ${step} photo was sent twice.` }),
      );
    }
    photoReads.set(step, photoRead);
  });

  await pipeline(body, parser);
  return { fields: Object.fromEntries(fields), photos: await Promise.all(photoReads.values()) };
}

async function readPhotoPart(step: PhotoStep, stream: BusboyFileStream): Promise<UploadedPhoto> {
  stream.on('limit', () => {
    const message = `The ${step} photo is larger than ${MAX_PHOTO_MEGABYTES} MB.`;
    stream.destroy(createFieldProblem('payload_too_large', { [step]: message }));
  });
  const photo = { step, bytes: await buffer(stream) };
  await validatePhotoHeader(photo);
  return photo;
}

function createMalformedUploadError(): ProblemError {
  return new ProblemError('malformed_request', 'The upload is not valid multipart form data.');
}
