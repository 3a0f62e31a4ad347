import { PDFDocument, type PDFImage } from '@cantoo/pdf-lib';
import type { Inspection } from '@treadlight/domain/inspection';
import { POSITIONS, type Position } from '@treadlight/domain/position';

import { embedReportFonts } from './layout/fonts';
import { drawSections } from './layout/pages';
import type { ReportContent, ReportRecords, SectionContext } from './report-content';
import { createInspectionSection } from './sections/inspection-section';
import { createVehicleSection } from './sections/vehicle-section';

interface ReportedInspection {
  inspection: Inspection;
  position: Position;
}

/** A vehicle report covers each fitted tyre's latest result, under its current position. */
export function listReportedInspections(records: ReportRecords): ReportedInspection[] {
  if (records.inspection) {
    return [{ inspection: records.inspection, position: records.inspection.position }];
  }
  return POSITIONS.flatMap((position) => {
    const inspection = records.vehicle.positions[position].latestInspection;
    return inspection ? { inspection, position } : [];
  });
}

export async function renderReport(content: ReportContent): Promise<Uint8Array<ArrayBuffer>> {
  const { vehicle, vehicleTyres, inspection, now, timeZone } = content;
  const reportName = inspection ? 'Tyre report' : 'Car report';
  const document = await PDFDocument.create();
  document.setTitle(`${vehicle.nickname}: ${reportName.toLowerCase()}`);
  document.setCreator('Treadlight');
  document.setLanguage('en-GB');

  const imagesByPhotoId = new Map<string, PDFImage>();
  for (const [photoId, jpeg] of content.jpegsByPhotoId) {
    imagesByPhotoId.set(photoId, await document.embedJpg(jpeg));
  }
  const dateFormat = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeZone });
  const context: SectionContext = {
    ...content,
    imagesByPhotoId,
    formatDate: (isoTimestamp) => dateFormat.format(new Date(isoTimestamp)),
  };

  const sections = listReportedInspections(content).map((reported) =>
    createInspectionSection(reported.inspection, reported.position, context),
  );
  if (!inspection) sections.unshift(createVehicleSection(context));

  const userText = JSON.stringify([vehicle, vehicleTyres, inspection]);
  const fonts = await embedReportFonts(document, userText);
  drawSections(document, fonts, sections, `${reportName} · ${dateFormat.format(now)}`);
  return new Uint8Array(await document.save({ objectsPerTick: Infinity }));
}
