import { isMultipartRequest, withPhotoUpload } from '@/lib/http/photo-upload';
import { readPathId } from '@/lib/http/request-input';
import { defineRoute } from '@/lib/http/route';
import { retryInspection } from '@/lib/inspections/retry-inspection';

export const POST = defineRoute((context) => {
  const inspectionId = readPathId(context);
  if (!isMultipartRequest(context.request)) return retryInspection(context, inspectionId, []);
  return withPhotoUpload(context, ({ photos }) => retryInspection(context, inspectionId, photos));
});
