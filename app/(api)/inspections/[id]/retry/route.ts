import { isMultipartRequest, readPhotoUpload } from '@/lib/http/photo-upload';
import { readPathId } from '@/lib/http/request-input';
import { defineRoute } from '@/lib/http/route';
import { retryInspection } from '@/lib/inspections/retry-inspection';

export const POST = defineRoute(async (context) => {
  const upload = isMultipartRequest(context.request) ? await readPhotoUpload(context) : null;
  return retryInspection(context, readPathId(context), upload?.photos ?? []);
});
