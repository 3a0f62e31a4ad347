import { randomUUID } from 'node:crypto';

import type { Account, User } from '@treadlight/domain/account';
import type { Inspection } from '@treadlight/domain/inspection';
import {
  getAllowancePeriod,
  isPositionUnlocked,
  PLAN_LIMITS,
  type Plan,
} from '@treadlight/domain/plan';
import type { Position } from '@treadlight/domain/position';
import type { TyreRecords } from '@treadlight/domain/tyres/build-vehicle-tyres';
import type { Vehicle } from '@treadlight/domain/vehicle';

import { createNotFoundError, ProblemError } from '../../../lib/problem-error';

export type VehicleRecord = Omit<Vehicle, 'isReadOnly' | 'positions'>;

export interface SignedInEnvironment {
  Variables: { account: FakeAccount };
}

/** One user's records. Tests may set the fields directly. */
export class FakeAccount {
  user: User;
  plan: Plan = 'free';
  scansUsed = 0;
  /** Oldest first. */
  vehicles: VehicleRecord[] = [];
  inspections: Inspection[] = [];
  tyreRecordsByVehicleId = new Map<string, TyreRecords>();
  photoFilesById = new Map<string, ArrayBuffer>();
  deletedIds = new Set<string>();

  constructor(email: string) {
    this.user = {
      id: randomUUID(),
      email,
      disclaimerAcceptedAt: null,
      createdAt: new Date().toISOString(),
    };
  }

  serialise(): Account {
    const now = new Date();
    const entitlement = {
      plan: this.plan,
      ...getAllowancePeriod(now),
      scansUsed: this.scansUsed,
      scansPending: this.inspections.filter(({ status }) => status === 'analysing').length,
      premiumExpiresAt: null,
      updatedAt: now.toISOString(),
    };
    return { user: this.user, entitlement };
  }

  getVehicle(vehicleId: string): VehicleRecord {
    const vehicle = this.vehicles.find(({ id }) => id === vehicleId);
    if (!vehicle) throw createNotFoundError('vehicle');
    return vehicle;
  }

  getInspection(inspectionId: string): Inspection {
    const inspection = this.inspections.find(({ id }) => id === inspectionId);
    if (!inspection) throw createNotFoundError('check');
    return inspection;
  }

  /** Returns matching inspections newest first. */
  listInspections(filter: { vehicleId?: string; position?: Position }): Inspection[] {
    return this.inspections
      .filter(({ vehicleId }) => !filter.vehicleId || vehicleId === filter.vehicleId)
      .filter(({ position }) => !filter.position || position === filter.position)
      .sort((left, right) => (getSortKey(left) < getSortKey(right) ? 1 : -1));
  }

  deleteInspection(inspection: Inspection): void {
    this.inspections = this.inspections.filter(({ id }) => id !== inspection.id);
    for (const photo of inspection.photos) this.photoFilesById.delete(photo.id);
    this.deletedIds.add(inspection.id);
  }

  isReadOnly(vehicleId: string): boolean {
    return this.vehicles.indexOf(this.getVehicle(vehicleId)) >= PLAN_LIMITS[this.plan].vehicleCount;
  }

  assertWritable({ vehicleId, position }: { vehicleId: string; position?: Position }): void {
    if (this.isReadOnly(vehicleId)) {
      throw new ProblemError('vehicle_read_only', 'This vehicle is read-only on the Free plan.');
    }
    if (position && !isPositionUnlocked(this.plan, position)) {
      throw new ProblemError('position_locked', 'This tyre needs Premium.');
    }
  }

  assertNotDeleted(id: string): void {
    if (this.deletedIds.has(id)) throw new ProblemError('deleted', 'That has been deleted.');
  }
}

export function getSortKey({ capturedAt, id }: Inspection): string {
  return `${capturedAt}_${id}`;
}
