import AsyncStorage from '@react-native-async-storage/async-storage';
import { inspectionSchema } from '@treadlight/domain/inspection';
import { entitlementSchema } from '@treadlight/domain/plan';
import { vehicleSchema } from '@treadlight/domain/vehicle';

import { useOutbox } from '@/mobile/src/data/outbox/outbox-store';

import storedCache from './fixtures/cache.v1.json';
import storedOutbox from './fixtures/outbox.v1.json';
import { goOffline, launchApp, signInAs } from './support/app';

// Each fixture is a row as released apps write it. Add one for a new format; never edit these.

async function launchOfflineWithRow(keySuffix: string, row: object) {
  const { user } = await signInAs();
  await goOffline();
  await AsyncStorage.setItem(`accounts/${user.id}/${keySuffix}`, JSON.stringify(row));
  return launchApp();
}

it('opens a version 1 outbox whole', async () => {
  await launchOfflineWithRow('outbox.v1', storedOutbox);

  expect(useOutbox.getState()).toMatchObject(storedOutbox);
});

it('opens a version 1 cache as data that matches the current schemas', async () => {
  const app = await launchOfflineWithRow('cache.v1', storedCache);

  expect(entitlementSchema.parse(app.current.entitlement)).toMatchObject({ plan: 'free' });
  expect(vehicleSchema.array().parse(app.current.vehicles)).toMatchObject([
    { nickname: 'Family car' },
  ]);
  expect(inspectionSchema.array().parse(app.current.inspections)).toMatchObject([
    { overall: 'good' },
  ]);
});
