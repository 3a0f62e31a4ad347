import { describe, expect, it } from 'vitest';

import {
  buildTyres,
  createAxleSwap,
  createConfirmation,
  createInspection,
  createReplacement,
  createUnfinishedInspection,
  getTyre,
} from '@/test/support/tyre-records';

const SEVERE = { severities: { sidewall: 'severe' } } as const;

describe('a standing warning', () => {
  const warning = createInspection('FL', '2026-03-01', SEVERE);
  const betterResult = createInspection('FL', '2026-03-10');
  const inspections = [warning, betterResult];
  const confirmations = [createConfirmation(warning, 'seen_by_professional')];

  it('is reported beside a later, better result', () => {
    expect(getTyre(buildTyres({ inspections }), 'FL')).toMatchObject({
      latestInspection: betterResult,
      standingWarning: warning,
    });
  });

  it('is null while the warning is itself the latest result', () => {
    expect(getTyre(buildTyres({ inspections: [warning] }), 'FL').standingWarning).toBeNull();
  });

  it('is resolved by a seen_by_professional confirmation', () => {
    expect(getTyre(buildTyres({ inspections, confirmations }), 'FL').standingWarning).toBeNull();
  });

  it('is not resolved by a same_tyre confirmation', () => {
    const tyres = buildTyres({
      inspections,
      confirmations: [createConfirmation(warning, 'same_tyre')],
    });

    expect(getTyre(tyres, 'FL').standingWarning).toEqual(warning);
  });

  it('is raised again by a newer warning than the confirmed one', () => {
    const newerWarning = createInspection('FL', '2026-03-05', SEVERE);
    const tyres = buildTyres({ inspections: [...inspections, newerWarning], confirmations });

    expect(getTyre(tyres, 'FL').standingWarning).toEqual(newerWarning);
  });

  it('leaves the position with the replaced tyre', () => {
    const tyres = buildTyres({ inspections, changes: [createReplacement(['FL'], '2026-03-05')] });

    expect(getTyre(tyres, 'FL')).toMatchObject({
      latestInspection: betterResult,
      standingWarning: null,
    });
  });
});

describe('an unfinished inspection', () => {
  const doneInspection = createInspection('FL', '2026-03-05');

  it('is reported beside the latest result when it is newer', () => {
    const failedInspection = createUnfinishedInspection('FL', '2026-03-10', 'failed');

    expect(
      getTyre(buildTyres({ inspections: [doneInspection, failedInspection] }), 'FL'),
    ).toMatchObject({
      latestInspection: doneInspection,
      unfinishedInspection: failedInspection,
    });
  });

  it('is omitted when it is older than the latest result', () => {
    const inspections = [doneInspection, createUnfinishedInspection('FL', '2026-03-01', 'failed')];

    expect(getTyre(buildTyres({ inspections }), 'FL').unfinishedInspection).toBeNull();
  });
});

describe('an identity question', () => {
  const michelin = createInspection('FL', '2026-03-01', { markings: { brand: 'Michelin' } });
  const pirelli = createInspection('FL', '2026-06-01', { markings: { brand: 'Pirelli' } });
  const inspections = [michelin, pirelli];

  it('names the inspection and the markings that differ', () => {
    expect(getTyre(buildTyres({ inspections }), 'FL').identityQuestion).toMatchObject({
      inspectionId: pirelli.id,
      differences: [{ field: 'brand', previousValue: 'Michelin', currentValue: 'Pirelli' }],
    });
  });

  it.each([
    ['an unread field', { dotWeekYear: '2319' }, {}],
    ['the case of a brand', { brand: 'Roadhog' }, { brand: 'ROADHOG' }],
    ['a speed letter in the size', { sizeCode: '205/55ZR16' }, { sizeCode: '205/55R16' }],
    ['a P prefix in the size', { sizeCode: 'P215/65R15' }, { sizeCode: '215/65R15' }],
  ])('is not raised by %s', (_description, previousMarkings, currentMarkings) => {
    const tyres = buildTyres({
      inspections: [
        createInspection('FL', '2026-03-01', { markings: previousMarkings }),
        createInspection('FL', '2026-06-01', { markings: currentMarkings }),
      ],
    });

    expect(getTyre(tyres, 'FL').identityQuestion).toBeNull();
  });

  it('compares across an inspection whose markings were not read', () => {
    const tyres = buildTyres({
      inspections: [...inspections, createInspection('FL', '2026-04-01')],
    });

    expect(getTyre(tyres, 'FL').identityQuestion?.inspectionId).toBe(pirelli.id);
  });

  it('stays open when a later inspection repeats the new markings', () => {
    const laterInspection = createInspection('FL', '2026-07-01', {
      markings: { brand: 'Pirelli' },
    });
    const tyres = buildTyres({ inspections: [...inspections, laterInspection] });

    expect(getTyre(tyres, 'FL').identityQuestion?.inspectionId).toBe(pirelli.id);
  });

  it('is resolved by a same_tyre confirmation', () => {
    const confirmations = [createConfirmation(pirelli, 'same_tyre')];

    expect(getTyre(buildTyres({ inspections, confirmations }), 'FL').identityQuestion).toBeNull();
  });

  it.each([
    ['replacement', createReplacement(['FL'], pirelli.capturedAt)],
    ['rotation', createAxleSwap(pirelli.capturedAt)],
  ])('is resolved by a %s dated at the inspection', (_kind, change) => {
    expect(getTyre(buildTyres({ inspections, changes: [change] }), 'FL')).toMatchObject({
      identityQuestion: null,
      latestInspection: pirelli,
    });
  });
});
