import { Buffer } from 'node:buffer';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { POLL_INTERVAL_MS } from '@treadlight/domain/inspection';
import { addYears } from 'date-fns/addYears';

import { fetchInspection } from '@/mobile/src/api/inspections';
import { useAccount } from '@/mobile/src/data/account';
import { useDeleteInspection, useInspection, useInspections } from '@/mobile/src/data/inspections';
import { usePhotoSource } from '@/mobile/src/data/photo-source';
import { queryClient } from '@/mobile/src/data/query-client';
import { getInspectionKey } from '@/mobile/src/data/query-keys';
import { createId } from '@/mobile/src/services/create-id';

import { emptyCacheDirectory, listFileUris, relocateContainer } from './stand-ins/device';
import { readImage } from './stand-ins/images';
import { countRequests, network } from './stand-ins/network';
import {
  advanceTime,
  goOffline,
  goOnline,
  launchApp,
  launchWithHook,
  runAction,
  signInWithVehicle,
  submitInspection,
} from './support/app';

const ANDROID_ROW_LIMIT_BYTES = 2 * 1024 * 1024;

async function cacheDoneInspection() {
  const { serverAccount, vehicleId } = await signInWithVehicle();
  const inspection = await fetchInspection(await submitInspection(vehicleId));
  await launchApp();
  return { serverAccount, inspection };
}

describe('an offline cold start', () => {
  it('shows the cached data a year later, after earlier offline starts', async () => {
    const { inspection } = await cacheDoneInspection();
    await goOffline();
    await launchApp();

    jest.setSystemTime(addYears(Date.now(), 1));
    const app = await launchApp();

    expect(app.current).toMatchObject({
      vehicles: [{ nickname: 'Family car' }],
      inspections: [inspection],
    });
  });

  it('opens a result that was only seen in a list', async () => {
    const { inspection } = await cacheDoneInspection();
    await goOffline();

    const query = await launchWithHook(() => useInspection(inspection.id));

    expect(query.current.data).toEqual(inspection);
  });

  it("lists a position's cached inspections although its history was never opened", async () => {
    const { inspection } = await cacheDoneInspection();
    await goOffline();

    const query = await launchWithHook(() =>
      useInspections({ vehicleId: inspection.vehicleId, position: 'FL' }),
    );

    expect(query.current.data).toEqual([inspection]);
  });

  it('resets the cached allowance in a new month', async () => {
    const { serverAccount } = await cacheDoneInspection();
    const { resetsOn } = serverAccount.serialise().entitlement;
    await goOffline();

    jest.setSystemTime(new Date(resetsOn));
    const app = await launchApp();

    expect(app.current.entitlement).toMatchObject({ scansUsed: 0, periodStart: resetsOn });
  });

  it('refetches when the connection returns', async () => {
    const { serverAccount } = await cacheDoneInspection();
    await goOffline();
    const app = await launchApp();
    serverAccount.vehicles[0].nickname = 'Renamed';

    await goOnline();

    expect(app.current.vehicles).toMatchObject([{ nickname: 'Renamed' }]);
  });

  it.each([
    ['the system empties the cache directory', emptyCacheDirectory],
    ['an update relocates the container', () => relocateContainer('file:///containers/second')],
  ])('shows a thumbnail after %s', async (_name, changeStorage) => {
    const { inspection } = await cacheDoneInspection();
    const useThumbnail = () => usePhotoSource(inspection, 'tread', 'thumbnail');
    await launchWithHook(useThumbnail);
    await goOffline();

    changeStorage();
    const source = await launchWithHook(useThumbnail);

    expect(readImage(source.current.uri)).toMatchObject({ format: 'jpeg' });
  });
});

describe('the persisted cache', () => {
  it("stays below Android's row limit and keeps the tabs' data", async () => {
    const { inspection } = await cacheDoneInspection();
    await runAction(async () => {
      for (let count = 0; count < 100; count++) {
        const id = createId();
        queryClient.setQueryData(getInspectionKey(id), {
          ...inspection,
          id,
          notes: 'n'.repeat(30_000),
        });
      }
    });
    await goOffline();

    const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    const app = await launchApp();

    expect(Buffer.byteLength(rows.join())).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
    expect(app.current).toMatchObject({
      vehicles: [{ nickname: 'Family car' }],
      inspections: [inspection],
    });
  });
});

describe('useInspection', () => {
  async function openAnalysingInspection() {
    const { vehicleId } = await signInWithVehicle();
    network.api.analyser.pause();
    const inspectionId = await submitInspection(vehicleId);
    const result = await launchWithHook(() => ({
      inspection: useInspection(inspectionId).data,
      entitlement: useAccount().data?.entitlement,
    }));
    return { result, route: `GET /inspections/${inspectionId}` };
  }

  it('polls every 3 s during the analysis', async () => {
    const { route } = await openAnalysingInspection();
    const initialCount = countRequests(route);

    await advanceTime(2 * POLL_INTERVAL_MS);

    expect(countRequests(route)).toBe(initialCount + 2);
  });

  it('stops polling once the analysis has finished', async () => {
    const { route } = await openAnalysingInspection();
    network.api.finishAnalyses();
    await advanceTime(POLL_INTERVAL_MS);
    const finalCount = countRequests(route);

    await advanceTime(2 * POLL_INTERVAL_MS);

    expect(countRequests(route)).toBe(finalCount);
  });

  it('updates the allowance with the result', async () => {
    const { result } = await openAnalysingInspection();

    network.api.finishAnalyses();
    await advanceTime(POLL_INTERVAL_MS);

    expect(result.current).toMatchObject({
      inspection: { status: 'done' },
      entitlement: { scansUsed: 1, scansPending: 0 },
    });
  });
});

describe('deleting an inspection', () => {
  it('deletes its downloaded photos', async () => {
    const { inspection } = await cacheDoneInspection();
    await launchWithHook(() => [
      usePhotoSource(inspection, 'tread', 'thumbnail'),
      usePhotoSource(inspection, 'tread', 'full'),
    ]);
    expect(listFileUris('/photos/')).toHaveLength(2);
    const deletion = await launchWithHook(useDeleteInspection);

    await runAction(() => deletion.current.mutateAsync(inspection));

    expect(listFileUris('/photos/')).toEqual([]);
  });
});
