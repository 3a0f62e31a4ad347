import type { Position } from '@treadlight/domain/position';
import type { VehicleFields } from '@treadlight/domain/vehicle';

import type { SampleName } from '../sample-photos';

export const DEMO_EMAIL = 'demo@example.com';

export interface DemoInspection {
  position: Position;
  sampleName: SampleName;
  ageDays: number;
}

export interface DemoVehicle {
  fields: VehicleFields;
  inspections: DemoInspection[];
  depthReadings: { position: Position; depthMm: number; ageDays: number }[];
}

export const DEMO_VEHICLES: DemoVehicle[] = [
  {
    fields: {
      nickname: 'Family car',
      make: 'Škoda',
      model: 'Octavia',
      year: 2019,
      registration: 'AB19 CDE',
    },
    inspections: [
      { position: 'FL', sampleName: 'sound', ageDays: 190 },
      { position: 'FL', sampleName: 'sound', ageDays: 2 },
      { position: 'FR', sampleName: 'sound', ageDays: 2 },
      { position: 'RL', sampleName: 'worn', ageDays: 2 },
    ],
    depthReadings: [
      { position: 'FL', depthMm: 7.6, ageDays: 370 },
      { position: 'FL', depthMm: 6.7, ageDays: 190 },
      { position: 'FL', depthMm: 5.9, ageDays: 2 },
    ],
  },
  {
    fields: { nickname: 'Runabout', make: 'Ford', model: 'Focus', year: 2016 },
    inspections: [
      { position: 'FL', sampleName: 'sound', ageDays: 45 },
      { position: 'FR', sampleName: 'sound', ageDays: 45 },
    ],
    depthReadings: [],
  },
];
