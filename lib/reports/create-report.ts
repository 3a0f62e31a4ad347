import type { Inspection } from '@treadlight/domain/inspection';
import type { ReportQuery } from '@treadlight/domain/report';
import { wasFittedAt, type TyreTimeline } from '@treadlight/domain/tyres/fitment';

import type { UserContext } from '../context';
import type { Transaction } from '../db/database';
import { withUserTransaction } from '../db/transaction';
import type { Download } from '../http/download-response';
import { loadInspection } from '../inspections/inspection-queries';
import { readOwnedPrintPhotos } from '../photos/read-photo';
import { loadEntitlement } from '../plans/entitlement';
import { ProblemError } from '../problem-error';
import { selectPositionStatuses } from '../tyres/position-statuses';
import { loadVehicleTyres } from '../tyres/tyre-queries';
import { loadVehicleAccess } from '../vehicles/vehicle-access';
import { serialiseVehicle } from '../vehicles/vehicle-queries';
import { listReportedInspections, renderReport } from './render-report';
import type { ReportRecords } from './report-content';

export async function createVehicleReport(
  context: UserContext,
  vehicleId: string,
  query: ReportQuery,
): Promise<Download> {
  const records = await withUserTransaction(context, (transaction) =>
    loadReportRecords(transaction, vehicleId, null),
  );
  return createReport(context, records, query, 'treadlight-car-report.pdf');
}

export async function createInspectionReport(
  context: UserContext,
  inspectionId: string,
  query: ReportQuery,
): Promise<Download> {
  const records = await withUserTransaction(context, async (transaction) => {
    const inspection = await loadInspection(transaction, inspectionId);
    if (inspection.status !== 'done') {
      throw new ProblemError('conflict', 'This check has no result yet, so it has no report.');
    }
    return loadReportRecords(transaction, inspection.vehicleId, inspection);
  });
  return createReport(context, records, query, 'treadlight-tyre-report.pdf');
}

async function loadReportRecords(
  transaction: Transaction,
  vehicleId: string,
  inspection: Inspection | null,
): Promise<ReportRecords> {
  const { plan } = await loadEntitlement(transaction);
  const vehicleAccess = await loadVehicleAccess(transaction, vehicleId, plan);
  const isInspected = (tyre: TyreTimeline) =>
    inspection !== null && wasFittedAt(tyre, inspection.position, inspection.capturedAt);
  const vehicleTyres = await loadVehicleTyres(
    transaction,
    vehicleId,
    (tyre) => tyre.position !== null || isInspected(tyre),
  );
  const positions = selectPositionStatuses(vehicleTyres.tyres);
  const vehicle = serialiseVehicle({ ...vehicleAccess, positions });
  return { vehicle, vehicleTyres, plan, inspection };
}

async function createReport(
  context: UserContext,
  records: ReportRecords,
  { timeZone }: ReportQuery,
  fileName: string,
): Promise<Download> {
  const photos = listReportedInspections(records).flatMap(({ inspection }) => inspection.photos);
  const photoIds = photos.map(({ id }) => id);
  const jpegsByPhotoId = await readOwnedPrintPhotos(context, photoIds);
  const content = { ...records, jpegsByPhotoId, now: new Date(), timeZone };
  return { fileName, contentType: 'application/pdf', body: await renderReport(content) };
}
