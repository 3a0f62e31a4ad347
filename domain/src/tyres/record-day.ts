import { endOfDay } from 'date-fns/endOfDay';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import type { Position } from '../position';
import type { Fitment } from './fitment';
import { DATE_MESSAGES, MIN_RECORD_YEAR } from './record-time';

// Drivers enter a calendar day, `YYYY-MM-DD` in the device's time zone; records need a timestamp.

export function formatLocalDay(time: Date | string): string {
  return lightFormat(time, 'yyyy-MM-dd');
}

export const recordDaySchema = z.iso
  .date({ error: DATE_MESSAGES.invalid, abort: true })
  .refine((day) => day >= `${MIN_RECORD_YEAR}-01-01`, DATE_MESSAGES.tooEarly)
  .refine((day) => day <= formatLocalDay(new Date()), DATE_MESSAGES.future);

/** Noon keeps a past day's date unchanged when the record is shown in another time zone. */
function getDefaultTimeMs(day: string, now: Date): number {
  return (day === formatLocalDay(now) ? now : parseISO(`${day}T12:00`)).getTime();
}

/** Returns a time on `day` that is later than each of `recordTimes` on that day. */
export function resolveChangeTime(day: string, recordTimes: readonly string[], now: Date): string {
  const minimumTimesMs = recordTimes
    .filter((time) => formatLocalDay(time) === day)
    .map((time) => Date.parse(time) + 1);
  return new Date(Math.max(getDefaultTimeMs(day, now), ...minimumTimesMs)).toISOString();
}

/**
 * Returns a position and a time on `day` that resolve to the tyre with `fitments`, or null if that
 * tyre was off the vehicle for the whole day.
 */
export function resolveMeasurementTarget(
  fitments: readonly Fitment[],
  day: string,
  now: Date,
): { position: Position; measuredAt: string } | null {
  const dayStart = parseISO(day);
  for (const { position, startsAt, endsAt } of [...fitments].reverse()) {
    const earliestMs = Math.max(dayStart.getTime(), startsAt ? Date.parse(startsAt) : -Infinity);
    const latestMs = Math.min(
      endOfDay(dayStart).getTime(),
      endsAt ? Date.parse(endsAt) - 1 : Infinity,
    );
    if (earliestMs > latestMs) continue;

    const timeMs = Math.min(Math.max(getDefaultTimeMs(day, now), earliestMs), latestMs);
    return { position, measuredAt: new Date(timeMs).toISOString() };
  }
  return null;
}
