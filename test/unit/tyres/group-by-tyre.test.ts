import { replayChanges } from '@treadlight/domain/tyres/fitment';
import { groupByTyre } from '@treadlight/domain/tyres/group-by-tyre';
import { createTyreId } from '@treadlight/domain/tyres/tyre-id';
import { describe, expect, it } from 'vitest';

import { createDepthReading, createReplacement, VEHICLE_ID } from '@/test/support/tyre-records';

const INITIAL_TYRE_ID = createTyreId(VEHICLE_ID, 'FL');
const replacement = createReplacement(['FL'], '2026-03-01');

function groupReadings(timelines, readings) {
  return groupByTyre(timelines, readings, ({ measuredAt }) => measuredAt);
}

describe('groupByTyre', () => {
  it('assigns a record at the time of a change to the incoming tyre', () => {
    const { timelines } = replayChanges(VEHICLE_ID, [replacement]);
    const reading = createDepthReading('FL', '8', '2026-03-01');

    const groups = groupReadings(timelines, [reading]);

    expect(groups.get(createTyreId(replacement.id, 'FL'))).toEqual([reading]);
    expect(groups.get(INITIAL_TYRE_ID)).toEqual([]);
  });

  it('skips a tyre that was fitted and removed at the same time', () => {
    const correction = {
      ...createReplacement(['FL'], '2026-03-01'),
      createdAt: '2026-03-02T00:00:00.000Z',
      operation: { kind: 'refit', fittings: [{ tyreId: INITIAL_TYRE_ID, position: 'FL' }] },
    };
    const laterChanges = ['2026-05-01', '2026-06-01'].map((date) =>
      createReplacement(['FL'], date),
    );
    const { timelines } = replayChanges(VEHICLE_ID, [replacement, correction, ...laterChanges]);
    const reading = createDepthReading('FL', '5', '2026-04-01');

    expect(groupReadings(timelines, [reading]).get(INITIAL_TYRE_ID)).toEqual([reading]);
  });

  it('omits a record whose tyre is not in `tyres`', () => {
    const { timelines } = replayChanges(VEHICLE_ID, [replacement]);
    const removedTyres = timelines.filter(({ position }) => position === null);

    const groups = groupReadings(removedTyres, [createDepthReading('FL', '8', '2026-04-01')]);

    expect(groups).toEqual(new Map([[INITIAL_TYRE_ID, []]]));
  });
});
