import { createAccountExport } from '@/lib/export/create-export';
import { createDownloadResponse } from '@/lib/http/download-response';
import { defineRoute } from '@/lib/http/route';

export const GET = defineRoute(async (context) =>
  createDownloadResponse(await createAccountExport(context)),
);
