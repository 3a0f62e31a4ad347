import { createJpegResponse } from '@/lib/http/jpeg-response';
import { readPathId } from '@/lib/http/request-input';
import { defineRoute } from '@/lib/http/route';
import { readOwnedPhoto } from '@/lib/photos/read-photo';

export const GET = defineRoute(async (context) =>
  createJpegResponse(await readOwnedPhoto(context, readPathId(context), 'full')),
);
