import {
  canRetryInspection,
  inspectionPatchSchema,
  inspectionQuerySchema,
  inspectionSubmissionSchema,
  type Inspection,
  type InspectionSubmission,
} from '@treadlight/domain/inspection';
import { countRemainingScans } from '@treadlight/domain/plan';
import { min } from 'date-fns/min';
import { Hono } from 'hono';

import { validateInput } from '../../../lib/http/validate-input';
import { ProblemError } from '../../../lib/problem-error';
import { getSortKey, type FakeAccount, type SignedInEnvironment } from './fake-account';
import { ANALYSING_FIELDS, restartAnalysis, updateMarkings } from './fake-analysis';
import { readPhotoFiles, storePhotos } from './fake-photos';

const PAGE_SIZE = 20;

export const inspectionRoutes = new Hono<SignedInEnvironment>()
  .get('/', (context) => {
    const { account } = context.var;
    const { cursor, ...filter } = validateInput(inspectionQuerySchema, context.req.query());
    if (filter.vehicleId) account.getVehicle(filter.vehicleId);
    const matches = account
      .listInspections(filter)
      .filter((inspection) => !cursor || getSortKey(inspection) < cursor);
    const nextCursor = matches.length > PAGE_SIZE ? getSortKey(matches[PAGE_SIZE - 1]) : null;
    return context.json({ items: matches.slice(0, PAGE_SIZE), nextCursor });
  })
  .post('/', async (context) => {
    const { account } = context.var;
    const parts = await context.req.parseBody();
    const photoFiles = await readPhotoFiles(parts);
    const submission = validateInput(inspectionSubmissionSchema, parts);
    const existingInspection = account.inspections.find(({ id }) => id === submission.id);
    if (existingInspection) return context.json(existingInspection);

    account.assertNotDeleted(submission.id);
    assertAttemptAllowed(account, submission);
    const now = new Date();
    const inspection: Inspection = {
      ...submission,
      ...ANALYSING_FIELDS,
      capturedAt: min([submission.capturedAt ?? now, now]).toISOString(),
      createdAt: now.toISOString(),
      notes: null,
      photos: storePhotos(account, photoFiles),
    };
    account.inspections.push(inspection);
    return context.json(inspection, 201);
  })
  .get('/:id', (context) =>
    context.json(context.var.account.getInspection(context.req.param('id'))),
  )
  .patch('/:id', async (context) => {
    const patch = validateInput(inspectionPatchSchema, await context.req.json());
    const inspection = context.var.account.getInspection(context.req.param('id'));
    context.var.account.assertWritable(inspection);
    if (patch.notes !== undefined) inspection.notes = patch.notes;
    if (patch.markings) updateMarkings(inspection, { typed: patch.markings });
    return context.json(inspection);
  })
  .delete('/:id', (context) => {
    const { account } = context.var;
    account.deleteInspection(account.getInspection(context.req.param('id')));
    return context.body(null, 204);
  })
  .post('/:id/retry', async (context) => {
    const { account } = context.var;
    const photoFiles = await readPhotoFiles(await context.req.parseBody());
    const inspection = account.getInspection(context.req.param('id'));
    if (!canRetryInspection(inspection, new Date())) {
      throw new ProblemError('retry_not_allowed', "This check can't be retried.");
    }
    assertAttemptAllowed(account, inspection, inspection.countedAgainstAllowance ? 1 : 0);
    inspection.photos = storePhotos(account, photoFiles, inspection.photos);
    restartAnalysis(account, inspection);
    return context.json(inspection);
  });

function assertAttemptAllowed(
  account: FakeAccount,
  target: InspectionSubmission,
  refundCount = 0,
): void {
  const { user, entitlement } = account.serialise();
  if (!user.disclaimerAcceptedAt) {
    throw new ProblemError('disclaimer_required', 'Accept the safety disclaimer first.');
  }
  account.assertWritable(target);
  if (
    countRemainingScans({ ...entitlement, scansUsed: entitlement.scansUsed - refundCount }) === 0
  ) {
    throw new ProblemError('allowance_exhausted', "You've used all your scans for this month.", {
      resetsOn: entitlement.resetsOn,
    });
  }
}
