import { reportQuerySchema } from '@treadlight/domain/report';

import { createDownloadResponse } from '@/lib/http/download-response';
import { readPathId, readQuery } from '@/lib/http/request-input';
import { defineRoute } from '@/lib/http/route';
import { createVehicleReport } from '@/lib/reports/create-report';

export const GET = defineRoute(async (context) => {
  const query = readQuery(context, reportQuerySchema);
  return createDownloadResponse(await createVehicleReport(context, readPathId(context), query));
});
