import { RESULT_DISCLAIMER } from '@treadlight/domain/disclaimer';
import { getDocumentProxy } from 'unpdf';
import { describe, expect, it } from 'vitest';

import { renderReport } from '@/lib/reports/render-report';
import { extractPdfPages } from '@/test/support/pdf-text';
import { buildReportContent, createInspectionWithPhotos } from '@/test/support/report-content';
import { createAxleSwap, createChecklist, createDepthReading } from '@/test/support/tyre-records';

const RIGHT_MARGIN_X_PT = 556;
const GOOD_INSPECTION = createInspectionWithPhotos('FL', '2027-01-05');
const SEVERE_OPTIONS = { severities: { sidewall: 'severe' } } as const;

async function renderPages(content) {
  return extractPdfPages(await renderReport(content));
}

async function renderInspectionText(inspection, history = {}) {
  const content = buildReportContent({ inspections: [inspection], ...history });
  return (await renderPages({ ...content, inspection })).join(' ');
}

describe('vehicle report', () => {
  it('states how many tyres were checked', async () => {
    const [summaryPage] = await renderPages(buildReportContent({ inspections: [GOOD_INSPECTION] }));
    expect(summaryPage).toContain('1 OF 4 CHECKED');
  });

  it('prints the disclaimer on every page', async () => {
    const pages = await renderPages(buildReportContent({ inspections: [GOOD_INSPECTION] }));
    expect(pages.map((page) => page.includes(RESULT_DISCLAIMER))).toEqual([true, true]);
  });

  it('keeps a standing warning beside a later good result', async () => {
    const warning = createInspectionWithPhotos('FL', '2026-12-01', SEVERE_OPTIONS);
    const content = buildReportContent({ inspections: [warning, GOOD_INSPECTION] });
    const [, tyrePage] = await renderPages(content);
    expect(tyrePage).toContain('A warning from 1 Dec 2026 still stands');
  });

  it('titles a rotated tyre by its current position', async () => {
    const history = { inspections: [GOOD_INSPECTION], changes: [createAxleSwap('2027-01-06')] };
    const [, tyrePage] = await renderPages(buildReportContent(history));
    expect(tyrePage).toMatch(/rear left tyre/i);
  });

  it('prints dates in the requested time zone', async () => {
    const inspections = [createInspectionWithPhotos('FL', '2027-01-05T23:30:00Z')];
    const content = { ...buildReportContent({ inspections }), timeZone: 'Europe/Athens' };
    const [summaryPage] = await renderPages(content);
    expect(summaryPage).toContain('Checked on 6 Jan 2027');
  });
});

describe('inspection report', () => {
  it('prints the severity and summary of a finding', async () => {
    const inspection = createInspectionWithPhotos('FL', '2027-01-05', SEVERE_OPTIONS);
    expect(await renderInspectionText(inspection)).toContain(
      'Severe Summary of the sidewall finding.',
    );
  });

  it('marks a typed marking and keeps the detected value', async () => {
    const inspection = createInspectionWithPhotos('FL', '2027-01-05', {
      markings: { loadSpeed: '91V' },
    });
    const { typed } = inspection.markings;
    const markings = {
      ...inspection.markings,
      loadSpeed: '94W',
      typed: { ...typed, loadSpeed: '94W' },
    };
    expect(await renderInspectionText({ ...inspection, markings })).toContain(
      '94W Typed by the driver; read as 91V',
    );
  });

  it('discloses a newer, worse result for the same tyre', async () => {
    const newerInspection = createInspectionWithPhotos('FL', '2027-01-06', SEVERE_OPTIONS);
    const history = { inspections: [GOOD_INSPECTION, newerInspection] };
    expect(await renderInspectionText(GOOD_INSPECTION, history)).toContain(
      'Its result on 6 Jan 2027 was Seek professional.',
    );
  });

  it("rates the tyre by its age on the report's date", async () => {
    const inspection = createInspectionWithPhotos('FL', '2026-06-01', {
      markings: { dotWeekYear: '0121' },
    });
    expect(await renderInspectionText(inspection)).toMatch(/monitor/i);
  });

  it('prints the newest gauge reading', async () => {
    const depthReadings = [
      createDepthReading('FL', '6', '2026-06-01'),
      createDepthReading('FL', '4.5', '2027-01-06'),
    ];
    expect(await renderInspectionText(GOOD_INSPECTION, { depthReadings })).toContain(
      'Tread depth 6 Jan 2027 4.5 mm',
    );
  });

  it('prints a checklist problem', async () => {
    const checklists = [createChecklist({ positions: { FL: { nails: 'problem' } } }, '2027-01-06')];
    expect(await renderInspectionText(GOOD_INSPECTION, { checklists })).toContain(
      'Nails and screws 6 Jan 2027 Problem',
    );
  });

  it('continues a note of 100 lines on further pages', async () => {
    const notes = Array.from({ length: 100 }, (_, index) => `n${index}`).join('\n');
    const text = await renderInspectionText({ ...GOOD_INSPECTION, notes });
    expect(text.match(/\bn\d+\b/g)).toEqual(notes.split('\n'));
  });
});

describe('report text', () => {
  it.each([
    ['40 accented letters', 'ÁÉÍÓÚÀÈÌÒÙÂÊÎÔÛÄËÏÖÜÅØÇÑŁŃŚŹŻČŘŠŽŐŰȘȚĂĞŴ'],
    ['Greek', 'Το αυτοκίνητο της Μαρίας'],
    ['Cyrillic', 'Ђорђев ауто, їжак і ґанок'],
    ['Armenian', 'Իմ մեքենան և մյուսը'],
    ['Georgian', 'ჩემი მანქანა'],
    ['PDF syntax', '(Van) \\ <b> /Page %'],
  ])('prints a nickname in %s whole', async (_, nickname) => {
    const [summaryPage] = await renderPages(buildReportContent({}, { nickname }));
    expect(summaryPage.replaceAll(' ', '')).toContain(nickname.replaceAll(' ', ''));
  });

  it('replaces a character that no font has with a box', async () => {
    const [summaryPage] = await renderPages(buildReportContent({}, { nickname: 'Van 🚐 two' }));
    expect(summaryPage).toContain('Van □ two');
  });

  it('extracts a letter that an earlier report used only inside an accented letter', async () => {
    await renderPages(buildReportContent({}, { nickname: 'ώ' }));
    const [summaryPage] = await renderPages(buildReportContent({}, { nickname: 'ω' }));
    expect(summaryPage).toContain('ω');
  });

  it('omits formatting and private-use characters', async () => {
    const content = buildReportContent({}, { nickname: 'CAM\u00ADPER\u200E\uF000' });
    const [summaryPage] = await renderPages(content);
    expect(summaryPage).toContain('CAMPER ');
  });

  it('keeps the widest names inside the margin', async () => {
    const name = 'W'.repeat(40);
    const content = buildReportContent({}, { nickname: name, make: name, model: name });
    const document = await getDocumentProxy(await renderReport(content));
    const { items } = await (await document.getPage(1)).getTextContent();
    const rightEdges = items.map(({ transform, width }) => transform[4] + width);
    expect(Math.max(...rightEdges)).toBeLessThan(RIGHT_MARGIN_X_PT);
  });
});
