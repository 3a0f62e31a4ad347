import type { PDFImage } from '@cantoo/pdf-lib';
import type { Inspection } from '@treadlight/domain/inspection';
import type { Plan } from '@treadlight/domain/plan';
import type { VehicleTyres } from '@treadlight/domain/tyres/tyre';
import type { Vehicle } from '@treadlight/domain/vehicle';

export interface ReportRecords {
  vehicle: Vehicle;
  vehicleTyres: VehicleTyres;
  plan: Plan;
  /** The subject of an inspection report, or null for a report on the whole vehicle. */
  inspection: Inspection | null;
}

export interface ReportContent extends ReportRecords {
  jpegsByPhotoId: ReadonlyMap<string, Uint8Array>;
  now: Date;
  /** The IANA time zone in which dates are printed. */
  timeZone: string;
}

export interface SectionContext extends ReportContent {
  imagesByPhotoId: ReadonlyMap<string, PDFImage>;
  formatDate(isoTimestamp: string): string;
}
