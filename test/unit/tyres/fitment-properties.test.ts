import { POSITIONS } from '@treadlight/domain/position';
import { replayChanges, wasFittedAt } from '@treadlight/domain/tyres/fitment';
import { groupByTyre } from '@treadlight/domain/tyres/group-by-tyre';
import { findTyreAt } from '@treadlight/domain/tyres/tyre';
import { selectTyreInspections } from '@treadlight/domain/tyres/tyre-status';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  buildTyres,
  createChange,
  createInspection,
  getTyre,
  VEHICLE_ID,
} from '@/test/support/tyre-records';

const PARAMETERS = { seed: 20270108, numRuns: 200 };
const MAX_CHANGE_COUNT = 12;

function getTime(dayIndex: number) {
  return new Date(Date.UTC(2026, 0, 1 + dayIndex)).toISOString();
}

function createRotation(destinations) {
  const moves = Object.fromEntries(POSITIONS.map((source, index) => [source, destinations[index]]));
  return { kind: 'rotation', moves };
}

/** A refit step becomes a replacement while `changes` has removed no tyre. */
function createOperation({ kind, permutation, tyreCount }, changes) {
  if (kind === 'rotation') return createRotation(permutation);

  const fittings = replayChanges(VEHICLE_ID, changes)
    .timelines.filter((timeline) => timeline.position === null)
    .slice(0, tyreCount)
    .map((timeline, index) => ({ tyreId: timeline.id, position: permutation[index] }));
  if (kind === 'refit' && fittings.length > 0) return { kind, fittings };
  return { kind: 'replacement', positions: permutation.slice(0, tyreCount), setName: null };
}

const permutationArbitrary = fc.shuffledSubarray([...POSITIONS], { minLength: POSITIONS.length });
const positionArbitrary = fc.constantFrom(...POSITIONS);
const timeArbitrary = fc.integer({ min: -1, max: 2 * MAX_CHANGE_COUNT }).map(getTime);

const stepArbitrary = fc.record({
  kind: fc.constantFrom('rotation', 'replacement', 'refit'),
  permutation: permutationArbitrary,
  tyreCount: fc.integer({ min: 1, max: POSITIONS.length }),
});

const changeLogArbitrary = fc.array(stepArbitrary, { maxLength: MAX_CHANGE_COUNT }).map((steps) => {
  const changes = [];
  for (const [index, step] of steps.entries()) {
    changes.push(createChange(createOperation(step, changes), getTime(2 * index)));
  }
  return changes;
});

const inspectionsArbitrary = fc.array(
  fc
    .tuple(positionArbitrary, timeArbitrary, fc.constantFrom('none', 'moderate', 'severe'))
    .map(([position, time, tread]) => createInspection(position, time, { severities: { tread } })),
  { maxLength: 30, size: 'max' },
);

describe('any valid change log', () => {
  it('has exactly one tyre at each position at any time', () => {
    const property = fc.property(
      changeLogArbitrary,
      positionArbitrary,
      timeArbitrary,
      (changes, position, time) => {
        const { timelines } = replayChanges(VEHICLE_ID, changes);

        expect(timelines.filter((tyre) => wasFittedAt(tyre, position, time))).toHaveLength(1);
      },
    );
    fc.assert(property, PARAMETERS);
  });

  it('groups records by tyre as a scan of every fitment does', () => {
    const property = fc.property(
      changeLogArbitrary,
      inspectionsArbitrary,
      (changes, inspections) => {
        const { timelines } = replayChanges(VEHICLE_ID, changes);
        const expectedGroups = timelines.map((tyre) => [
          tyre.id,
          inspections.filter(({ position, capturedAt }) => wasFittedAt(tyre, position, capturedAt)),
        ]);

        const groups = groupByTyre(timelines, inspections, ({ capturedAt }) => capturedAt);

        expect([...groups]).toEqual(expectedGroups);
      },
    );
    fc.assert(property, PARAMETERS);
  });

  it('replays to the same result in any input order', () => {
    const property = fc.property(changeLogArbitrary, (changes) => {
      expect(replayChanges(VEHICLE_ID, changes.toReversed())).toEqual(
        replayChanges(VEHICLE_ID, changes),
      );
    });
    fc.assert(property, PARAMETERS);
  });

  it('assigns a record to the same tyre whatever changes follow it', () => {
    const property = fc.property(
      changeLogArbitrary,
      positionArbitrary,
      timeArbitrary,
      (changes, position, time) => {
        const earlierChanges = changes.filter((change) => change.changedAt <= time);
        const expectedTyre = getTyre(buildTyres({ changes: earlierChanges }), position);

        expect(findTyreAt(buildTyres({ changes }).tyres, position, time)?.id).toBe(expectedTyre.id);
      },
    );
    fc.assert(property, PARAMETERS);
  });

  it('moves every latest inspection and standing warning with a rotation', () => {
    const property = fc.property(
      changeLogArbitrary,
      inspectionsArbitrary,
      permutationArbitrary,
      (changes, inspections, destinations) => {
        const rotation = createChange(createRotation(destinations), getTime(100));
        const tyresBefore = buildTyres({ changes, inspections });
        const tyresAfter = buildTyres({ changes: [...changes, rotation], inspections });

        for (const [index, source] of POSITIONS.entries()) {
          const { id, latestInspection, standingWarning } = getTyre(tyresBefore, source);
          expect(getTyre(tyresAfter, destinations[index])).toMatchObject({
            id,
            latestInspection,
            standingWarning,
          });
        }
      },
    );
    fc.assert(property, PARAMETERS);
  });

  it('shows a warning for exactly the tyres with an unconfirmed seek_professional inspection', () => {
    const property = fc.property(
      changeLogArbitrary,
      inspectionsArbitrary,
      (changes, inspections) => {
        for (const tyre of buildTyres({ changes, inspections }).tyres) {
          const ratings = selectTyreInspections(tyre, inspections).map(({ overall }) => overall);
          const shownRatings = [tyre.latestInspection?.overall, tyre.standingWarning?.overall];

          expect(shownRatings.includes('seek_professional')).toBe(
            ratings.includes('seek_professional'),
          );
        }
      },
    );
    fc.assert(property, PARAMETERS);
  });
});
