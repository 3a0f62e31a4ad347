import { add } from 'date-fns/add';
import { max } from 'date-fns/max';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { z } from 'zod';

import type { Vehicle } from './vehicle';

// Reminders run on the phone, so these dates are in its local time zone.

export const REMINDER_INTERVALS = ['fortnightly', 'monthly', 'quarterly'] as const;
export const reminderIntervalSchema = z.enum(REMINDER_INTERVALS);
export type ReminderInterval = z.infer<typeof reminderIntervalSchema>;

const INTERVAL_DURATIONS: Record<ReminderInterval, { weeks: number; months: number }> = {
  fortnightly: { weeks: 2, months: 0 },
  monthly: { weeks: 0, months: 1 },
  quarterly: { weeks: 0, months: 3 },
};

const REMINDER_HOUR = 9;
const SCHEDULED_REMINDER_COUNT = 3;

/** Returns the time of the newest inspection that has not failed, or else the vehicle's creation. */
function getIntervalStart({ positions, createdAt }: Vehicle): Date {
  const captureTimes = Object.values(positions)
    .flatMap((status) => [status.latestInspection, status.unfinishedInspection])
    .flatMap((inspection) =>
      inspection && inspection.status !== 'failed' ? inspection.capturedAt : [],
    );
  return captureTimes.length > 0 ? max(captureTimes) : new Date(createdAt);
}

/** Returns the start of the day that is `intervalCount` intervals after the last inspection. */
export function computeDueDate(
  vehicle: Vehicle,
  interval: ReminderInterval,
  intervalCount = 1,
): Date {
  const { weeks, months } = INTERVAL_DURATIONS[interval];
  const duration = { weeks: weeks * intervalCount, months: months * intervalCount };
  return startOfDay(add(getIntervalStart(vehicle), duration));
}

/** A read-only vehicle is never due, because it takes no new inspections. */
export function isInspectionDue(vehicle: Vehicle, interval: ReminderInterval, now: Date): boolean {
  return !vehicle.isReadOnly && computeDueDate(vehicle, interval) <= now;
}

/** Returns the next reminder times after `now`. They repeat each interval until a new inspection. */
export function listReminderTimes(vehicle: Vehicle, interval: ReminderInterval, now: Date): Date[] {
  if (vehicle.isReadOnly) return [];
  const times: Date[] = [];
  for (let intervalCount = 1; times.length < SCHEDULED_REMINDER_COUNT; intervalCount++) {
    const time = setHours(computeDueDate(vehicle, interval, intervalCount), REMINDER_HOUR);
    if (time > now) times.push(time);
  }
  return times;
}
