import { POSITIONS } from '@treadlight/domain/position';
import { summariseVehicle } from '@treadlight/domain/tyres/summary/summarise-vehicle';
import { describe, expect, it } from 'vitest';

import {
  buildTyres,
  createAxleSwap,
  createChecklist,
  createDepthReading,
  createInspection,
  createUnfinishedInspection,
  getTyre,
  type VehicleHistory,
} from '@/test/support/tyre-records';

const NOW = new Date('2027-01-08T12:00:00Z');
const YESTERDAY = '2027-01-07';

function summariseHistory(history: VehicleHistory, plan = 'premium') {
  const vehicleTyres = buildTyres(history);
  const positions = Object.fromEntries(
    POSITIONS.map((position) => [position, getTyre(vehicleTyres, position)]),
  );
  return summariseVehicle({ vehicle: { positions, isReadOnly: false }, vehicleTyres, plan }, NOW);
}

function createGoodInspections(positions, date = YESTERDAY) {
  return positions.map((position) => createInspection(position, date));
}

function summariseMarkings(markingsByPosition) {
  const inspections = Object.entries(markingsByPosition).map(([position, markings]) =>
    createInspection(position, YESTERDAY, { markings }),
  );
  return summariseHistory({ inspections });
}

describe('summary coverage', () => {
  it('is unchecked for a vehicle without inspections', () => {
    expect(summariseHistory({})).toMatchObject({ status: 'unchecked', coverage: '0 of 4 checked' });
  });

  it('is incomplete with two good results', () => {
    expect(summariseHistory({ inspections: createGoodInspections(['FL', 'FR']) })).toMatchObject({
      status: 'incomplete',
      coverage: '2 of 4 checked',
      nextStep: 'Check the rear pair.',
    });
  });

  it('suggests a manual check for positions that the plan locks', () => {
    const summary = summariseHistory({ inspections: createGoodInspections(['FL', 'FR']) }, 'free');

    expect(summary.nextStep).toBe('Look over the rear pair by hand.');
  });

  it('does not ask for an inspection that is already analysing', () => {
    const inspections = [createUnfinishedInspection('FL', YESTERDAY, 'analysing')];

    expect(summariseHistory({ inspections }, 'free').nextStep).toBe('Check the front right.');
  });

  it('is clear with four recent good results', () => {
    expect(summariseHistory({ inspections: createGoodInspections(POSITIONS) })).toMatchObject({
      status: 'clear',
      items: [],
    });
  });

  it('is incomplete when results are more than 31 days old', () => {
    const inspections = [
      ...createGoodInspections(['FL', 'FR']),
      ...createGoodInspections(['RL', 'RR'], '2026-12-07'),
    ];

    expect(summariseHistory({ inspections })).toMatchObject({
      status: 'incomplete',
      items: [{ kind: 'stale_result', subject: 'Rear pair' }],
    });
  });

  it('is incomplete when one result is inconclusive', () => {
    const inspections = [
      ...createGoodInspections(['FL', 'FR', 'RL']),
      createInspection('RR', YESTERDAY, { severities: { tread: 'unknown', markings: 'unknown' } }),
    ];

    expect(summariseHistory({ inspections })).toMatchObject({
      status: 'incomplete',
      items: [{ kind: 'inconclusive_result', positions: ['RR'] }],
    });
  });
});

describe('summary findings', () => {
  const inspections = [
    createInspection('FL', YESTERDAY, { severities: { wheel: 'minor' } }),
    createInspection('FR', YESTERDAY, { severities: { tread: 'moderate' } }),
    createInspection('RR', YESTERDAY, { severities: { sidewall: 'severe' } }),
  ];

  it('are ordered worst first', () => {
    expect(summariseHistory({ inspections }).items.map((item) => item.title)).toEqual([
      'Severe sidewall finding',
      'Moderate tread finding',
      'Minor wheel area finding',
    ]);
  });

  it('give the next step of the worst finding', () => {
    expect(summariseHistory({ inspections }).nextStep).toBe(
      'Rear right: Have this tyre checked by a professional before you drive.',
    );
  });

  it('are the same on the free plan', () => {
    expect(summariseHistory({ inspections }, 'free').items).toEqual(
      summariseHistory({ inspections }).items,
    );
  });

  it('stay urgent while a warning stands beside a good result', () => {
    const summary = summariseHistory({
      inspections: [...inspections, createInspection('RR', '2027-01-08')],
    });

    expect(summary.status).toBe('urgent');
    expect(summary.items[0]).toMatchObject({ kind: 'standing_warning', positions: ['RR'] });
  });

  it.each([
    ['2,9', 'caution', 'Tread under 3 mm'],
    ['2/32', 'urgent', 'Tread at or under 1.6 mm'],
  ])('report a latest depth of %s as %s', (depth, level, title) => {
    const depthReadings = [
      createDepthReading('FL', '4.0', '2026-03-01'),
      createDepthReading('FL', depth, '2026-09-10'),
    ];

    expect(summariseHistory({ depthReadings }).items).toMatchObject([{ level, title }]);
  });
});

describe('summary markings', () => {
  it('report different sizes on one axle', () => {
    const summary = summariseMarkings({
      FL: { sizeCode: '205/55R16' },
      FR: { sizeCode: '195/55R16' },
    });

    expect(summary.items).toMatchObject([
      {
        kind: 'size_mismatch',
        subject: 'Front pair',
        detail: '205/55R16 on the left, 195/55R16 on the right.',
      },
    ]);
  });

  it('allow different sizes on different axles', () => {
    const summary = summariseMarkings({
      FL: { sizeCode: '225/40R18' },
      RL: { sizeCode: '255/35R18' },
    });

    expect(summary.items).toEqual([]);
  });

  it.each([
    ['load_speed_mismatch', { RL: { loadSpeed: '91V' }, RR: { loadSpeed: '88H' } }],
    ['brand_mismatch', { RL: { brand: 'Michelin' }, RR: { brand: 'Avon' } }],
    ['temporary_spare', { RL: { sizeCode: 'T145/80D18' } }],
    ['inspection_age', { RL: { dotWeekYear: '0120' } }],
    ['replacement_age', { RL: { dotWeekYear: '0315' } }],
  ])('report %s', (kind, markingsByPosition) => {
    expect(summariseMarkings(markingsByPosition).items).toMatchObject([{ kind }]);
  });

  it('keep the age warning when the latest inspection could not read the date', () => {
    const inspections = [
      createInspection('FL', '2026-06-01', { markings: { dotWeekYear: '0315' } }),
      createInspection('FL', YESTERDAY),
    ];

    expect(summariseHistory({ inspections }).items).toMatchObject([{ kind: 'replacement_age' }]);
  });
});

describe('summary checklist problems', () => {
  const nailChecklist = createChecklist({ positions: { RL: { nails: 'problem' } } }, '2027-01-01');

  it('follow the tyre through a rotation', () => {
    const summary = summariseHistory({
      checklists: [nailChecklist],
      changes: [createAxleSwap(YESTERDAY)],
    });

    expect(summary.items).toMatchObject([{ level: 'urgent', positions: ['FL'] }]);
  });

  it('remain when a later checklist omits the item', () => {
    const laterChecklist = createChecklist({ positions: { RL: { pressure: 'ok' } } }, YESTERDAY);

    expect(summariseHistory({ checklists: [nailChecklist, laterChecklist] }).status).toBe('urgent');
  });

  it('are resolved by a later ok answer', () => {
    const laterChecklist = createChecklist({ positions: { RL: { nails: 'ok' } } }, YESTERDAY);

    expect(summariseHistory({ checklists: [laterChecklist, nailChecklist] }).items).toEqual([]);
  });

  it('include the spare', () => {
    const checklists = [createChecklist({ spare: 'problem' }, YESTERDAY)];

    expect(summariseHistory({ checklists }).items).toMatchObject([
      { level: 'caution', subject: 'Spare' },
    ]);
  });
});
