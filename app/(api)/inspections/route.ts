import { inspectionQuerySchema, inspectionSubmissionSchema } from '@treadlight/domain/inspection';

import { withPhotoUpload } from '@/lib/http/photo-upload';
import { readQuery } from '@/lib/http/request-input';
import { defineRoute } from '@/lib/http/route';
import { validateInput } from '@/lib/http/validate-input';
import { listInspections } from '@/lib/inspections/inspection-queries';
import { submitInspection } from '@/lib/inspections/submit-inspection';

export const GET = defineRoute((context) =>
  listInspections(context, readQuery(context, inspectionQuerySchema)),
);

export const POST = defineRoute((context) =>
  withPhotoUpload(context, async ({ fields, photos }) => {
    const submission = validateInput(inspectionSubmissionSchema, fields);
    const { inspection, isCreated } = await submitInspection(context, submission, photos);
    return Response.json(inspection, { status: isCreated ? 201 : 200 });
  }),
);
