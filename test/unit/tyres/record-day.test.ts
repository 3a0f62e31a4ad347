import {
  formatLocalDay,
  recordDaySchema,
  resolveChangeTime,
  resolveMeasurementTarget,
} from '@treadlight/domain/tyres/record-day';
import { findTyreAt } from '@treadlight/domain/tyres/tyre';
import { addDays } from 'date-fns/addDays';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import {
  buildTyres,
  createAxleSwap,
  createReplacement,
  getTyre,
} from '@/test/support/tyre-records';

// A date-time string without an offset is in the stubbed time zone.
const NOW = '2026-10-01T00:30';

afterAll(() => vi.unstubAllEnvs());

describe.each(['Pacific/Auckland', 'America/Los_Angeles'])('in time zone %s', (timeZone) => {
  beforeAll(() => {
    vi.stubEnv('TZ', timeZone);
  });

  it.each([
    ['accepts today', 0, true],
    ['rejects tomorrow', 1, false],
  ])('recordDaySchema %s', (_description, dayOffset, isValid) => {
    const day = formatLocalDay(addDays(new Date(), dayOffset));

    expect(recordDaySchema.safeParse(day).success).toBe(isValid);
  });

  it('a change today is dated now', () => {
    expect(resolveChangeTime('2026-10-01', [], new Date(NOW))).toBe(new Date(NOW).toISOString());
  });

  it("a change on a past day is dated just after that day's last record", () => {
    const recordTimes = ['2026-06-01T18:00', '2026-06-02T09:00'].map((time) =>
      new Date(time).toISOString(),
    );

    expect(resolveChangeTime('2026-06-01', recordTimes, new Date(NOW))).toBe(
      new Date('2026-06-01T18:00:00.001').toISOString(),
    );
  });

  it('a reading dated before a rotation gets the earlier position', () => {
    const tyre = getTyre(buildTyres({ changes: [createAxleSwap('2026-06-01T18:00')] }), 'RL');

    expect(resolveMeasurementTarget(tyre.fitments, '2026-03-01', new Date(NOW))?.position).toBe(
      'FL',
    );
  });

  it.each(['2026-06-01T08:00', '2026-06-01T18:00'])(
    'a reading on the day of a replacement at %s resolves to the measured tyre',
    (changedAt) => {
      const { tyres } = buildTyres({ changes: [createReplacement(['FL'], changedAt)] });

      for (const tyre of tyres) {
        const { position, measuredAt } = resolveMeasurementTarget(
          tyre.fitments,
          '2026-06-01',
          new Date(NOW),
        );
        expect(findTyreAt(tyres, position, measuredAt)).toBe(tyre);
      }
    },
  );

  it('a reading dated before the tyre was fitted has no target', () => {
    const tyre = getTyre(
      buildTyres({ changes: [createReplacement(['FL'], '2026-06-01T00:00')] }),
      'FL',
    );

    expect(resolveMeasurementTarget(tyre.fitments, '2026-05-31', new Date(NOW))).toBeNull();
  });
});
