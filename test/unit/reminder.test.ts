import type { Inspection } from '@treadlight/domain/inspection';
import { computeDueDate, isInspectionDue, listReminderTimes } from '@treadlight/domain/reminder';
import type { Vehicle } from '@treadlight/domain/vehicle';
import { describe, expect, it } from 'vitest';

import { createInspection, createUnfinishedInspection, VEHICLE_ID } from '../support/tyre-records';

// Timestamps without an offset are local times, as reminders are.

const UNCHECKED = { latestInspection: null, unfinishedInspection: null, standingWarning: null };

function createVehicle(inspections: Inspection[]): Vehicle {
  const positions: Vehicle['positions'] = {
    FL: UNCHECKED,
    FR: UNCHECKED,
    RL: UNCHECKED,
    RR: UNCHECKED,
  };
  for (const inspection of inspections) {
    const field = inspection.status === 'done' ? 'latestInspection' : 'unfinishedInspection';
    positions[inspection.position] = { ...UNCHECKED, [field]: inspection };
  }
  const createdAt = new Date('2025-01-10T12:00').toISOString();
  return {
    id: VEHICLE_ID,
    nickname: 'Daily',
    make: null,
    model: null,
    year: null,
    registration: null,
    createdAt,
    updatedAt: createdAt,
    isReadOnly: false,
    positions,
  };
}

const MARCH_INSPECTION = createInspection('FL', '2025-03-01T17:30');

describe('computeDueDate', () => {
  it.each([
    ['fortnightly', '2025-03-15T00:00'],
    ['monthly', '2025-04-01T00:00'],
    ['quarterly', '2025-06-01T00:00'],
  ] as const)('adds one %s interval to the last inspection', (interval, expectedDate) => {
    expect(computeDueDate(createVehicle([MARCH_INSPECTION]), interval)).toEqual(
      new Date(expectedDate),
    );
  });

  it('counts from the day of an inspection that was nine days late', () => {
    const vehicle = createVehicle([MARCH_INSPECTION, createInspection('FR', '2025-04-10T08:00')]);
    expect(computeDueDate(vehicle, 'monthly')).toEqual(new Date('2025-05-10T00:00'));
  });

  it('counts an inspection that is still uploading', () => {
    const uploading = createUnfinishedInspection('FR', '2025-04-10T08:00', 'uploading');
    expect(computeDueDate(createVehicle([MARCH_INSPECTION, uploading]), 'monthly')).toEqual(
      new Date('2025-05-10T00:00'),
    );
  });

  it('ignores a failed inspection', () => {
    const failed = createUnfinishedInspection('FR', '2025-04-10T08:00', 'failed');
    expect(computeDueDate(createVehicle([MARCH_INSPECTION, failed]), 'monthly')).toEqual(
      new Date('2025-04-01T00:00'),
    );
  });

  it('counts from the creation of a vehicle without inspections', () => {
    expect(computeDueDate(createVehicle([]), 'monthly')).toEqual(new Date('2025-02-10T00:00'));
  });

  it('clamps to the last day of a shorter month', () => {
    const vehicle = createVehicle([createInspection('FL', '2025-01-31T12:00')]);
    expect(computeDueDate(vehicle, 'monthly')).toEqual(new Date('2025-02-28T00:00'));
  });
});

describe('isInspectionDue', () => {
  const vehicle = createVehicle([MARCH_INSPECTION]);

  it.each([
    ['2025-03-31T23:59', false],
    ['2025-04-01T00:00', true],
  ])('at %s is %s', (now, expected) => {
    expect(isInspectionDue(vehicle, 'monthly', new Date(now))).toBe(expected);
  });

  it('is false for a read-only vehicle', () => {
    expect(
      isInspectionDue({ ...vehicle, isReadOnly: true }, 'monthly', new Date('2026-01-01')),
    ).toBe(false);
  });
});

describe('listReminderTimes', () => {
  const vehicle = createVehicle([MARCH_INSPECTION]);

  it('lists only future mornings for an overdue vehicle', () => {
    expect(listReminderTimes(vehicle, 'monthly', new Date('2025-05-01T09:00'))).toEqual([
      new Date('2025-06-01T09:00'),
      new Date('2025-07-01T09:00'),
      new Date('2025-08-01T09:00'),
    ]);
  });

  it('is empty for a read-only vehicle', () => {
    expect(
      listReminderTimes({ ...vehicle, isReadOnly: true }, 'monthly', new Date('2025-03-02')),
    ).toEqual([]);
  });
});
